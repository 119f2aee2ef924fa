import type { WidgetsService } from '@/services/widgets';

export function createFakeWidgets(): WidgetsService {
  return { publish: jest.fn(async () => undefined), registerRedrawHandler: jest.fn() };
}
