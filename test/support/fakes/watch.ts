import type { WatchService } from '@/services/watch';

export function createFakeWatch(): WatchService {
  return { publish: jest.fn(async () => undefined) };
}
