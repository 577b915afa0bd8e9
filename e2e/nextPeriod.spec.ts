import { getSummary } from '../src/api/generated';
import { payExactAmount, scanCode } from './support/checkout';
import { expect, test } from './support/fixtures';

test('a shop starts its next period and sells a carried item by its old label', async ({
  createBazaar,
  openDevice,
}) => {
  const march = await createBazaar({ name: 'March', type: 'second_hand_shop', scanMode: 'laser' });
  const [boots, jacket] = await march.addItems(await march.addVendor({ number: 42 }), [
    { description: 'Winter boots', priceCents: 800 },
    { description: 'Rain jacket', priceCents: 450 },
  ]);
  await march.printLabels();
  await march.openSale();
  await march.recordSale([boots]);
  const cashier = await openDevice({ bazaar: march, account: await march.addMember('cashier') });
  await cashier.openDestination('Register');

  const organizer = await openDevice({ bazaar: march });
  await organizer.openDestination('NextPeriod');
  await organizer.page.getByRole('textbox', { name: 'Name' }).fill('April');
  await organizer.page.getByRole('button', { name: 'Continue' }).click();
  await organizer.page.getByRole('button', { name: 'Close sale' }).click();
  await organizer.page.getByRole('button', { name: 'Carry over and start' }).click();
  await expect(organizer.page.getByRole('button', { name: 'Switch bazaar: April' })).toBeVisible();

  await cashier.page.getByRole('button', { name: 'Continue in April' }).click();
  await cashier.page.getByRole('button', { name: 'Start selling' }).click();
  await scanCode(cashier.page, jacket.code);
  await payExactAmount(cashier.page);

  async function fetchRevenueCents(bazaarId: string) {
    const { data } = await getSummary({ client: march.organizer.client, path: { bazaarId } });
    return data.totalRevenueCents;
  }
  const aprilId = String((await march.fetchBazaar()).nextBazaarId);
  await expect.poll(() => fetchRevenueCents(aprilId)).toBe(450);
  expect(await fetchRevenueCents(march.id)).toBe(800);
});
