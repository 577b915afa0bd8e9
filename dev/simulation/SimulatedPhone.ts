import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { isTransientError } from '../../src/api/apiError';
import type { Clock, KeyValueStorage, SqlDatabase } from '../../src/services/types';
import type { RootState } from '../../src/storage/store';
import { createCartActions, type CartActions } from '../../src/sync/cartActions';
import { openDevice, type Device } from '../../src/sync/device';
import { selectNextUpload } from '../../src/sync/saleUpload';
import { selectSellingBlock } from '../../src/sync/sellingBlock';
import type { SellingBlock } from '../../src/sync/types';
import type { Random } from '../demo/random';
import type { FakeHardware } from '../testing/fakeHardware';
import { countFault, type FaultCounts } from './faultCounts';

const WRITE_FAILURE_PERCENTAGE = 40;

class InjectedStorageError extends Error {}

interface PhoneOptions {
  bazaarId: string;
  /** The network, and the storage that outlasts each process of the app. */
  hardware: FakeHardware;
  clock: Clock;
  random: Random;
  faultCounts: FaultCounts;
}

/** Runs the app's own storage and sync code, in a process that can be killed at any moment. */
export class SimulatedPhone {
  device!: Device;
  clockSkewMs = 0;
  isStorageFailing = false;
  /** Errors that the app reported and that no fault explains. */
  readonly unexpectedErrors: string[] = [];
  private lastFailedSaleId: string | undefined;
  private processLifetime = new AbortController();

  constructor(private readonly options: PhoneOptions) {}

  get bazaarId(): string {
    return this.options.bazaarId;
  }

  get state(): RootState {
    return this.device.store.getState();
  }

  get cart(): CartActions {
    return createCartActions(this.device, this.bazaarId);
  }

  get sellingBlock(): SellingBlock | null {
    return selectSellingBlock(this.state, this.bazaarId, this.device.clock.now());
  }

  /** The next upload waits for a timer or for the network. */
  get isUploadStalled(): boolean {
    return (
      !this.state.syncStatus.isOnline || selectNextUpload(this.state)?.id === this.lastFailedSaleId
    );
  }

  /** The queue is empty, and the server has acknowledged that the register stopped selling. */
  get isSyncComplete(): boolean {
    const { queue, registers } = this.state;
    return (
      queue.length === 0 && registers[this.bazaarId]?.acknowledgedHeartbeat?.isSelling === false
    );
  }

  setOffline(isOffline: boolean): void {
    this.options.hardware.network.setOffline(isOffline);
  }

  async startApp(): Promise<void> {
    const { hardware, clock } = this.options;
    this.processLifetime = new AbortController();
    const { signal } = this.processLifetime;
    this.device = await openDevice({
      ...hardware,
      keyValueStorage: this.guardStorage(hardware.keyValueStorage, signal),
      openDatabase: async () => this.guardDatabase(await hardware.openDatabase(), signal),
      clock: {
        now: () => Date.now() + this.clockSkewMs,
        startTimer: clock.startTimer,
      },
      errorReporter: {
        setUserId: () => undefined,
        reportError: (error, source) => {
          this.recordError(error, source);
        },
      },
    });
  }

  /** Nothing that the process has not written by now reaches storage. */
  killApp(): void {
    this.processLifetime.abort();
    this.device.closeDevice();
  }

  async restartApp(): Promise<void> {
    this.killApp();
    await this.startApp();
  }

  private recordError(error: unknown, source: string): void {
    if (source === 'saleUpload') {
      this.lastFailedSaleId = selectNextUpload(this.state)?.id;
    }
    if (!(error instanceof InjectedStorageError) && !isTransientError(error)) {
      this.unexpectedErrors.push(`${source}: ${String(error)}`);
    }
  }

  /** A write takes one turn of the event loop, during which the process can be killed. */
  private async waitForWrite(processSignal: AbortSignal): Promise<void> {
    const { random, faultCounts } = this.options;
    await yieldToEventLoop();
    if (processSignal.aborted) {
      throw new InjectedStorageError('The process was killed');
    }
    if (this.isStorageFailing && random.drawInteger(1, 100) <= WRITE_FAILURE_PERCENTAGE) {
      countFault(faultCounts, 'failedWrite');
      throw new InjectedStorageError('The write failed');
    }
  }

  private guardStorage(storage: KeyValueStorage, processSignal: AbortSignal): KeyValueStorage {
    return {
      ...storage,
      setItem: (key, value) =>
        this.waitForWrite(processSignal).then(() => storage.setItem(key, value)),
    };
  }

  private guardDatabase(database: SqlDatabase, processSignal: AbortSignal): SqlDatabase {
    return {
      ...database,
      runStatement: (sql, parameters) =>
        this.waitForWrite(processSignal).then(() => database.runStatement(sql, parameters)),
    };
  }
}
