import type { Bazaar, Item, Register } from '../../src/api/generated';
import { selectCartLines } from '../../src/storage/selectors';
import { isCatalogComplete } from '../../src/storage/downloadCursors';
import type { RootState } from '../../src/storage/store';
import type { CartLine, LocalItem, LocalSale } from '../../src/storage/types';
import { createCartActions, type CartActions } from '../../src/sync/cartActions';
import { openDevice, type Device } from '../../src/sync/device';
import { findCatalogItem } from '../../src/sync/itemLookup';
import { findLocalSale } from '../../src/sync/localSales';
import { selectSellingBlock } from '../../src/sync/sellingBlock';
import type { SellingBlock } from '../../src/sync/types';
import { DEFAULT_PASSWORD } from '../memory-server/inserts';
import { startMemoryServer, type MemoryServer } from '../memory-server/memoryServer';
import { createFakeClock } from './fakeClock';
import { createFakeSyncServices, type FakeSyncServices } from './fakeSyncServices';
import { storeSession } from './storeSession';
import { waitUntil } from './waitUntil';

/** The delay of the refresh interval and of a first retry. */
const SHORT_TIMER_DELAY_MS = 1000;
export const POLL_DELAY_MS = 30_000;

/** A device without screens on an in-memory server, in a bazaar with items 0042017 and 0042018. */
class TestRegister {
  readonly clock = createFakeClock();
  readonly services: FakeSyncServices;
  readonly bazaar: Bazaar;
  readonly jacket: Item;
  readonly boots: Item;
  device!: Device;

  constructor(
    readonly server: MemoryServer,
    fields: Partial<Bazaar>,
  ) {
    this.services = createFakeSyncServices({ apiUrl: server.url, clock: this.clock });
    this.bazaar = server.seedBazaar({ status: 'open', role: 'cashier', ...fields });
    const { id } = this.bazaar;
    this.jacket = server.seedItem(id, { code: '0042017', description: 'Jacket', priceCents: 450 });
    this.boots = server.seedItem(id, { code: '0042018', description: 'Boots', priceCents: 300 });
  }

  get state(): RootState {
    return this.device.store.getState();
  }

  get cart(): CartActions {
    return createCartActions(this.device, this.bazaar.id);
  }

  get cartLines(): CartLine[] {
    return selectCartLines(this.state, this.bazaar.id);
  }

  get sellingBlock(): SellingBlock | null {
    return selectSellingBlock(this.state, this.bazaar.id, this.clock.now());
  }

  get serverSaleIds(): string[] {
    return this.server.records.sales.map(({ id }) => id);
  }

  get serverRegister(): Register | undefined {
    return this.server.records.registers.find(({ bazaarId }) => bazaarId === this.bazaar.id);
  }

  findItem(code: string): Promise<LocalItem | null> {
    return findCatalogItem(this.device, this.bazaar.id, code);
  }

  findSale(saleId: string): Promise<LocalSale | null> {
    return findLocalSale(this.device, saleId);
  }

  /** Sells the items, or without codes one manual line. Returns the sale's id. */
  async sellItems(...codes: string[]): Promise<string> {
    await Promise.all(codes.map((code) => this.cart.addItem(code)));
    if (codes.length === 0) {
      await this.cart.addManualLine({ vendorNumber: 42, priceCents: 100 });
    }
    const result = await this.cart.completeSale(100_000);
    if (result.outcome !== 'completed') {
      throw new Error(`completeSale returned ${JSON.stringify(result)}`);
    }
    return result.saleId;
  }

  signIn(email = this.server.seedUser().user.email): Promise<void> {
    return this.device.session.signIn({ email, password: DEFAULT_PASSWORD });
  }

  async restartApp(): Promise<void> {
    this.device.closeDevice();
    this.device = await openDevice(this.services);
  }

  /** Runs the timers up to `maxDelayMs` meanwhile. By default that leaves out the poll. */
  waitUntil(condition: () => unknown, maxDelayMs = SHORT_TIMER_DELAY_MS): Promise<void> {
    return waitUntil(String(condition), async () => {
      const result = await condition();
      if (!result) {
        this.clock.runTimers(maxDelayMs);
      }
      return result;
    });
  }

  waitUntilSynced(maxDelayMs?: number): Promise<void> {
    return this.waitUntil(() => this.state.queue.length === 0, maxDelayMs);
  }

  waitUntilReady(): Promise<void> {
    return this.waitUntil(() => isCatalogComplete(this.device.database, this.bazaar.id));
  }
}

/** Call it at the top of a test file. Every register that a test starts is stopped after it. */
export function setUpTestRegisters(): (fields?: Partial<Bazaar>) => Promise<TestRegister> {
  const registers: TestRegister[] = [];
  afterEach(async () => {
    for (const { device, server } of registers.splice(0)) {
      device.closeDevice();
      await server.stop();
    }
  });

  return async (fields = {}) => {
    const register = new TestRegister(await startMemoryServer(), fields);
    const { server, services, bazaar } = register;
    await storeSession(services, { ...server.seedUser(), bazaar });
    register.device = await openDevice(services);
    registers.push(register);
    await register.waitUntilReady();
    return register;
  };
}
