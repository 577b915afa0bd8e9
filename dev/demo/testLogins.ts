import type { AccountCreate, Role } from '../../src/api/generated';

const password = 'tagtill-demo';

export const TEST_LOGINS: Record<Role, AccountCreate> = {
  organizer: { email: 'organizer@tagtill.test', password, displayName: 'Maria Keller' },
  cashier: { email: 'cashier@tagtill.test', password, displayName: 'Jonas Weber' },
  helper: { email: 'helper@tagtill.test', password, displayName: 'Priya Nair' },
};
