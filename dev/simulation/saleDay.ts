import { createRegisterActions } from '../../src/sync/registerActions';
import { pollCondition } from '../testing/waitUntil';
import { advanceUntil } from './advanceUntil';
import type { Basket } from './baskets';
import { sellBasket, type CashRecord, type KillPoint } from './cashier';
import { countFault } from './faultCounts';
import { drawFaultSchedule } from './faultSchedule';
import { retryRequest } from './organizer';
import type { SimulatedPhone } from './SimulatedPhone';
import type { SimulationContext } from './types';

/** The share of the baskets that is left when the closing phase starts. Half precede the close. */
const CLOSING_SHARE = 0.08;
const OFFLINE_COUNT_AT_CLOSE = 4;
const SKEW_AT_CLOSE_MS = 3_600_000;
const PAYMENTS_PER_KILL = 100;
/** An online register with a longer queue waits for `UPLOADS_PER_ROUND` uploads. */
const MAX_ONLINE_QUEUE_LENGTH = 4;
const UPLOADS_PER_ROUND = 3;
const UPLOAD_WAIT_TIMEOUT_MS = 1000;

function drawKillPoint({ random, faultCounts }: SimulationContext): KillPoint | undefined {
  if (random.drawInteger(1, PAYMENTS_PER_KILL) > 1) {
    return undefined;
  }
  countFault(faultCounts, 'killDuringPayment');
  return random.drawElement(['beforeWrite', 'afterWrite'] as const);
}

/** Limits the queue lengths, so that uploads are in flight when a fault starts. */
async function waitForUploadProgress(phones: SimulatedPhone[]): Promise<void> {
  const maxQueueLengths = phones.map(({ state }) =>
    Math.max(MAX_ONLINE_QUEUE_LENGTH, state.queue.length - UPLOADS_PER_ROUND),
  );
  await pollCondition(
    () =>
      phones.every(
        (phone, index) =>
          phone.isUploadStalled || phone.state.queue.length <= maxQueueLengths[index],
      ),
    UPLOAD_WAIT_TIMEOUT_MS,
  );
}

/** Takes registers offline with clock skew: they miss the close and record a wrong `createdAt`. */
async function disconnectBeforeClose({
  clock,
  phones,
  random,
}: SimulationContext): Promise<SimulatedPhone[]> {
  const offlinePhones = phones.slice(0, OFFLINE_COUNT_AT_CLOSE);
  for (const phone of offlinePhones) {
    // A restart undoes a reopening whose storage write failed.
    await createRegisterActions(phone.device, phone.bazaarId).reopenRegister();
    await advanceUntil(clock, 'a register that sells', () => phone.sellingBlock === null);
    phone.setOffline(true);
    phone.clockSkewMs = random.drawInteger(-SKEW_AT_CLOSE_MS, SKEW_AT_CLOSE_MS);
  }
  return offlinePhones;
}

interface SaleDay {
  cashRecord: CashRecord;
  /** Still offline, with sales from before and after the close. */
  offlinePhones: SimulatedPhone[];
}

/** Sells every basket, in rounds of one customer for each register, and closes the bazaar. */
export async function runSaleDay(context: SimulationContext, baskets: Basket[]): Promise<SaleDay> {
  const { bazaar, clock, phones } = context;
  const cashRecord: CashRecord = new Map();
  const waitingBaskets = [...baskets];
  const closingBasketCount = baskets.length * CLOSING_SHARE;

  async function serveCustomer(phone: SimulatedPhone): Promise<void> {
    const basket = phone.sellingBlock ? undefined : waitingBaskets.shift();
    if (basket && !(await sellBasket(phone, basket, cashRecord, drawKillPoint(context)))) {
      waitingBaskets.unshift(basket);
    }
  }

  async function sellUntil(remainingBasketCount: number): Promise<void> {
    while (waitingBaskets.length > remainingBasketCount) {
      await advanceUntil(clock, 'a register that sells', () =>
        phones.some((phone) => !phone.sellingBlock),
      );
      await Promise.all(phones.map(serveCustomer));
      await waitForUploadProgress(phones);
    }
  }

  const roundCount = Math.floor((baskets.length - closingBasketCount) / phones.length);
  for (const { round, runAction } of drawFaultSchedule(context, roundCount)) {
    await sellUntil(baskets.length - round * phones.length);
    await runAction();
  }

  const offlinePhones = await disconnectBeforeClose(context);
  await sellUntil(closingBasketCount / 2);
  await retryRequest(() => bazaar.closeSale());
  await sellUntil(0);
  return { cashRecord, offlinePhones };
}
