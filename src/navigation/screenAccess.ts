import type { Bazaar, Role } from '../api/generated';

export const ALL_ROLES: readonly Role[] = ['organizer', 'cashier', 'helper'];

export interface ScreenAccess {
  roles: readonly Role[];
  /** The bazaar setting that must be on. */
  module?: 'useLabels' | 'useVendorPortal';
}

/** Returns why a screen is unavailable, or `null` if it is available. The server checks too. */
export function getDenialReason(
  { roles, module }: ScreenAccess,
  bazaar: Bazaar,
): 'wrongRole' | 'moduleOff' | null {
  if (!roles.includes(bazaar.role)) {
    return 'wrongRole';
  }
  return module !== undefined && !bazaar[module] ? 'moduleOff' : null;
}
