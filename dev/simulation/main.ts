import { parseArgs } from 'node:util';

import { parseInteger } from '../stack/arguments';
import { buildGoServer } from '../stack/goServer';
import { runMain } from '../stack/processes';
import { runSimulation } from './simulation';

const MIN_BASKET_COUNT = 200;

runMain(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      baskets: { type: 'string', default: '10000' },
      'restore-backup': { type: 'boolean', default: false },
      'break-idempotency': { type: 'boolean', default: false },
    },
  });
  const options = {
    seed: parseInteger('seed', values.seed, 0),
    basketCount: parseInteger('baskets', values.baskets, MIN_BASKET_COUNT),
    shouldRestoreBackup: values['restore-backup'],
    isIdempotencyBroken: values['break-idempotency'],
  };

  await buildGoServer();
  console.log(`Selling ${options.basketCount} baskets with seed ${options.seed}`);
  const result = await runSimulation(options);
  const { saleCount, lostSaleCount, doubledSaleCount, differenceCents, unexpectedErrors } = result;
  for (const kind of Object.keys(result.faultCounts).sort()) {
    console.log(`${String(result.faultCounts[kind]).padStart(7)} ${kind}`);
  }
  console.log(
    `${saleCount} sales: ${lostSaleCount} lost, ${doubledSaleCount} doubled, ${differenceCents} cents of difference`,
  );

  if (lostSaleCount + doubledSaleCount + differenceCents + unexpectedErrors.length > 0) {
    throw new Error([`Seed ${options.seed} failed`, ...new Set(unexpectedErrors)].join('\n'));
  }
});
