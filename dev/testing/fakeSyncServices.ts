import { systemClock } from '../../src/services/systemClock';
import type { Clock, ErrorReporter } from '../../src/services/types';
import { createFakeHardware, type FakeHardware } from './fakeHardware';

export interface FakeSyncServices extends FakeHardware {
  clock: Clock;
  errorReporter: jest.Mocked<ErrorReporter>;
}

export function createFakeSyncServices(options: {
  apiUrl: string;
  clock?: Clock;
}): FakeSyncServices {
  return {
    ...createFakeHardware(options.apiUrl),
    clock: options.clock ?? systemClock,
    errorReporter: { reportError: jest.fn(), setUserId: jest.fn() },
  };
}
