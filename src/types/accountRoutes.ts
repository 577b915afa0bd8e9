import type { BazaarCopy } from '../api/generated';

export interface AccountTabRoutes {
  Overview: undefined;
  Team: undefined;
}

export interface AccountStackRoutes {
  BazaarForm: undefined;
  CopyBazaar: undefined;
  CarryOver: { copy: BazaarCopy };
  InviteMember: undefined;
}

/** The routes of a signed-in user that need no selected bazaar. */
export interface UserRoutes {
  Bazaars: undefined;
  CreateBazaar: undefined;
  JoinBazaar: { code: string } | undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  Support: undefined;
}

export interface SignedOutRoutes {
  SignIn: undefined;
  CreateAccount: { email: string };
  RequestPasswordReset: { email: string };
  ConfirmPasswordReset: { email: string };
}
