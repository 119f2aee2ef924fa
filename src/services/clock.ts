export interface ClockService {
  getNowMs(): number;
}

export const deviceClock: ClockService = { getNowMs: () => Date.now() };
