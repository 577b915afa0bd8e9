import { randomUUID } from 'node:crypto';

import type {
  AccountCreate,
  Bazaar,
  Item,
  Role,
  Sale,
  SaleCreate,
  SaleLineCreate,
  Session,
  User,
  Vendor,
} from '../../src/api/generated';
import { sumLinePrices } from '../../src/utils/amount';
import { changeBazaar } from './bazaarRoutes';
import { insertAccount, insertBazaar, insertItem, insertVendor, setMemberRole } from './inserts';
import { commitChange, findRecord, type Records } from './records';
import { insertSale, voidSale } from './saleRecords';

/** Each function returns a copy of the record. A `user` is the default user unless given. */
export interface Seeds {
  /** Without `fields`, returns the default user, who is the first one seeded. */
  seedUser: (fields?: Partial<AccountCreate>) => Session;
  /** `fields.role` is the default user's role. */
  seedBazaar: (fields?: Partial<Bazaar>) => Bazaar;
  seedVendor: (bazaarId: string, fields?: Partial<Vendor>) => Vendor;
  seedItem: (bazaarId: string, fields?: Partial<Item>) => Item;
  /** Sells the items on another register. */
  seedSale: (bazaarId: string, items: Item[], fields?: Partial<SaleCreate>) => Sale;
  voidSale: (saleId: string, replacementLines?: SaleLineCreate[]) => Sale;
  updateBazaar: (bazaarId: string, changes: Partial<Bazaar>) => void;
  updateItem: (itemId: string, changes: Partial<Item>) => void;
  /** `null` removes the user from the bazaar. */
  setRole: (bazaarId: string, role: Role | null, user?: User) => void;
}

export function createSeeds(records: Records): Seeds {
  let defaultSession: Session | undefined;

  function seedUser(fields?: Partial<AccountCreate>): Session {
    const session =
      fields || !defaultSession ? insertAccount(records, fields ?? {}) : defaultSession;
    defaultSession ??= session;
    return { token: session.token, user: { ...session.user } };
  }

  function seedSale(bazaarId: string, items: Item[], fields?: Partial<SaleCreate>): Sale {
    const totalCents = sumLinePrices(items);
    const sale = insertSale(records, {
      id: randomUUID(),
      bazaarId,
      registerId: randomUUID(),
      cashierId: seedUser().user.id,
      createdAt: new Date().toISOString(),
      totalCents,
      tenderedCents: totalCents,
      changeCents: 0,
      lines: items.map(({ id, vendorNumber, priceCents }) => ({
        id: randomUUID(),
        itemId: id,
        vendorNumber,
        priceCents,
      })),
      ...fields,
    });
    return { ...sale };
  }

  return {
    seedUser,
    seedBazaar: (fields = {}) => ({ ...insertBazaar(records, seedUser().user, fields) }),
    seedVendor: (bazaarId, fields = {}) => ({ ...insertVendor(records, bazaarId, fields) }),
    seedItem: (bazaarId, fields = {}) => ({ ...insertItem(records, bazaarId, fields) }),
    seedSale,
    voidSale: (saleId, replacementLines) => ({ ...voidSale(records, saleId, replacementLines) }),
    updateBazaar: (bazaarId, changes): void => {
      changeBazaar(records, bazaarId, changes);
    },
    updateItem: (itemId, changes): void => {
      const item = Object.assign(findRecord(records, records.items, itemId), changes);
      commitChange(records, item.bazaarId, [itemId]);
    },
    setRole: (bazaarId, role, user = seedUser().user): void => {
      setMemberRole(records, bazaarId, user, role);
    },
  };
}
