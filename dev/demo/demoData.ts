import { bicycleContent, childrenContent } from './content';
import { createSampleBazaar } from './sampleBazaar';
import { createTeam } from './team';
import { TEST_LOGINS } from './testLogins';

/** Creates the test logins and their three bazaars. */
export async function seedDemoData(apiUrl: string): Promise<void> {
  const team = await createTeam(apiUrl, TEST_LOGINS);
  const region = { locale: 'en-IE', timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };

  await createSampleBazaar({
    team,
    content: bicycleContent,
    settings: { ...region, scanMode: 'camera', useVendorPortal: true },
    status: 'setup',
    vendorCount: 42,
    itemsPerVendor: 2,
    saleCount: 0,
  });
  await createSampleBazaar({
    team,
    content: { ...childrenContent, registerNames: ['Front table'] },
    settings: {
      ...region,
      name: 'Village Hall Flea Market',
      type: 'other',
      scanMode: 'none',
      useLabels: false,
      labelFeeCents: 0,
      commissionPct: 15,
      settlementMode: 'auto',
    },
    status: 'open',
    vendorCount: 42,
    itemsPerVendor: 0,
    saleCount: 60,
  });
  await createSampleBazaar({
    team,
    content: childrenContent,
    settings: { ...region, scanMode: 'laser' },
    status: 'open',
    vendorCount: 120,
    itemsPerVendor: 50,
    saleCount: 600,
  });
}
