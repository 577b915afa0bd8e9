import { buildGoServer } from '../stack/goServer';
import { runSimulation } from './simulation';

const shortRun = {
  seed: 1,
  basketCount: 600,
  isIdempotencyBroken: false,
  shouldRestoreBackup: false,
};
const exactResult = {
  saleCount: 600,
  lostSaleCount: 0,
  doubledSaleCount: 0,
  differenceCents: 0,
  unexpectedErrors: [],
};

jest.setTimeout(600_000);
beforeAll(buildGoServer);

it('credits every cent once on a sale day with faults', async () => {
  expect(await runSimulation(shortRun)).toMatchObject(exactResult);
});

it('recovers the sales that a restored backup lacks', async () => {
  const actual = await runSimulation({ ...shortRun, seed: 2, shouldRestoreBackup: true });

  expect(actual.faultCounts.saleMissingFromBackup).toBeGreaterThan(0);
  expect(actual).toMatchObject(exactResult);
});

it('finds doubled sales when uploads are not idempotent', async () => {
  const actual = await runSimulation({ ...shortRun, isIdempotencyBroken: true });

  expect(actual.doubledSaleCount).toBeGreaterThan(0);
  expect(actual.differenceCents).toBeGreaterThan(0);
});
