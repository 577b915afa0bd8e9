import type { AccountCreate, Role } from '../../src/api/generated';
import { createAccount, type Account } from '../fixtures/account';

export type Team = Record<Role, Account>;
export type TeamFields = Record<Role, Partial<AccountCreate>>;

/** Registers one account for each role. */
export async function createTeam(apiUrl: string, fields: TeamFields): Promise<Team> {
  const [organizer, cashier, helper] = await Promise.all([
    createAccount(apiUrl, fields.organizer),
    createAccount(apiUrl, fields.cashier),
    createAccount(apiUrl, fields.helper),
  ]);
  return { organizer, cashier, helper };
}
