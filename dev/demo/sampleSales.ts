import type { Sale } from '../../src/api/generated';
import { sumLinePrices } from '../../src/utils/amount';
import type { LineFields, RegisterFixture } from '../fixtures/RegisterFixture';
import { createRandom } from './random';
import { RESERVED_VENDOR_NUMBER, type SampleCatalog } from './sampleCatalog';

const LINE_COUNTS = [1, 1, 2, 2, 3, 3, 4, 5, 6, 9];
const TENDER_STEPS_CENTS = [50, 500, 1000, 2000];
/** One line in this many has lost its label, and is entered by vendor number and price. */
const MANUAL_LINE_INTERVAL = 40;

interface SalesOptions extends SampleCatalog {
  registers: RegisterFixture[];
  saleCount: number;
  startsAt: Date;
}

/** The quantile function of a triangular distribution on 0..1 that peaks at `mode`. */
function getTriangularQuantile(probability: number, mode: number): number {
  return probability < mode
    ? Math.sqrt(probability * mode)
    : 1 - Math.sqrt((1 - probability) * (1 - mode));
}

/** Records sales between `startsAt` and now. Without items, all their lines are manual. */
export async function recordSampleSales(options: SalesOptions): Promise<Sale[]> {
  const { vendors, items, registers, saleCount, startsAt } = options;
  const random = createRandom(2);
  const availableItems = items.filter((item) => item.vendorNumber !== RESERVED_VENDOR_NUMBER);
  const sellingVendors = vendors.filter((vendor) => vendor.number !== RESERVED_VENDOR_NUMBER);
  const durationMs = Date.now() - startsAt.getTime();

  function drawLine(): LineFields {
    if (availableItems.length === 0 || random.drawInteger(1, MANUAL_LINE_INTERVAL) === 1) {
      const vendorNumber = random.drawElement(sellingVendors).number;
      return { vendorNumber, priceCents: random.drawInteger(1, 16) * 50 };
    }
    return availableItems.splice(random.drawInteger(0, availableItems.length - 1), 1)[0];
  }

  const sales: Sale[] = [];
  for (let index = 0; index < saleCount; index += 1) {
    const lines = Array.from({ length: random.drawElement(LINE_COUNTS) }, drawLine);
    const totalCents = sumLinePrices(lines);
    const tenderStepCents = random.drawElement(TENDER_STEPS_CENTS);
    const offsetMs = durationMs * getTriangularQuantile(index / saleCount, 0.3);
    const sale = await random.drawElement(registers).recordSale(lines, {
      createdAt: new Date(startsAt.getTime() + offsetMs).toISOString(),
      tenderedCents: Math.ceil(totalCents / tenderStepCents) * tenderStepCents,
    });
    sales.push(sale);
  }
  return sales;
}
