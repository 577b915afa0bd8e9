import { findLocalSale } from '../../src/sync/localSales';
import { sumLinePrices } from '../../src/utils/amount';
import { createDeferred } from '../testing/deferred';
import type { Basket } from './baskets';
import type { SimulatedPhone } from './SimulatedPhone';

/** The simulation's own record of the cash taken: the paid lines, by sale id. */
export type CashRecord = Map<string, Basket>;

/** When the app is killed, relative to the storage write that completes a sale. */
export type KillPoint = 'beforeWrite' | 'afterWrite';

/** Returns the lines that the register accepted, or `null` when it does not sell. */
async function enterBasket({ cart }: SimulatedPhone, basket: Basket): Promise<Basket | null> {
  await cart.clearCart();
  const acceptedLines: Basket = [];
  for (const line of basket) {
    const { outcome } = await (line.code
      ? cart.addItem(line.code)
      : cart.addManualLine({ ...line, isVendorConfirmed: true }));
    if (outcome === 'blocked') {
      return null;
    }
    if (outcome === 'added') {
      acceptedLines.push(line);
    } else if (outcome !== 'sold' && outcome !== 'alreadyInCart') {
      throw new Error(`Adding ${JSON.stringify(line)} returned ${outcome}`);
    }
  }
  return acceptedLines;
}

/** Returns the sale's id if the sales history shows it after the restart. */
async function killDuringPayment(
  phone: SimulatedPhone,
  totalCents: number,
  killPoint: KillPoint,
): Promise<string | undefined> {
  let saleId = '';
  const writeStart = createDeferred();
  phone.device.store.subscribe(() => {
    const { unconfirmedSale } = phone.state.syncStatus;
    if (unconfirmedSale) {
      saleId = unconfirmedSale.id;
      writeStart.resolve();
    }
  });
  const completion = phone.cart.completeSale(totalCents);
  await (killPoint === 'afterWrite' ? completion : Promise.race([writeStart.promise, completion]));
  await phone.restartApp();
  return (await findLocalSale(phone.device, saleId))?.id;
}

/** Returns the sale's id, unless the register stopped selling. */
async function completeSaleWithRetry(
  phone: SimulatedPhone,
  totalCents: number,
): Promise<string | undefined> {
  const result = await phone.cart.completeSale(totalCents);
  switch (result.outcome) {
    case 'completed':
      return result.saleId;
    case 'storageFailed':
      return completeSaleWithRetry(phone, totalCents);
    case 'blocked':
      return undefined;
    default:
      throw new Error(`completeSale(${totalCents}) returned ${result.outcome}`);
  }
}

/** Takes the cash only when the phone shows a completed sale. Returns whether it did. */
export async function sellBasket(
  phone: SimulatedPhone,
  basket: Basket,
  cashRecord: CashRecord,
  killPoint?: KillPoint,
): Promise<boolean> {
  let lines = await enterBasket(phone, basket);
  if (lines?.length === 0) {
    // Every label was refused as sold, so the goods are sold as manual lines.
    lines = await enterBasket(
      phone,
      basket.map((line) => ({ ...line, code: undefined })),
    );
  }
  if (!lines) {
    return false;
  }
  const totalCents = sumLinePrices(lines);
  const saleId = killPoint
    ? await killDuringPayment(phone, totalCents, killPoint)
    : await completeSaleWithRetry(phone, totalCents);
  if (saleId) {
    cashRecord.set(saleId, lines);
  }
  return saleId !== undefined;
}
