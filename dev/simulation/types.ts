import type { Random } from '../demo/random';
import type { BazaarFixture } from '../fixtures/BazaarFixture';
import type { FakeClock } from '../testing/fakeClock';
import type { FaultCounts } from './faultCounts';
import type { ServerCluster } from './serverCluster';
import type { SimulatedPhone } from './SimulatedPhone';

export interface SimulationOptions {
  seed: number;
  basketCount: number;
  isIdempotencyBroken: boolean;
  /** Takes a backup during selling, and later restores it. */
  shouldRestoreBackup: boolean;
}

export interface SimulationContext {
  options: SimulationOptions;
  /** Runs the app's timers. It advances with the simulation, and not with real time. */
  clock: FakeClock;
  cluster: ServerCluster;
  bazaar: BazaarFixture;
  phones: SimulatedPhone[];
  random: Random;
  faultCounts: FaultCounts;
}
