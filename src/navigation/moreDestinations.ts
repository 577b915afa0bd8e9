import type { Bazaar } from '../api/generated';
import { barTabsByRole, destinationNames, getDestination } from './destinations';
import type { Destination, DestinationName, TabName } from './destinations';
import { ALL_ROLES, getDenialReason, type ScreenAccess } from './screenAccess';
import { stackScreens, tabScreens } from './screens';

const accessByDestination: Record<DestinationName, ScreenAccess> = {
  ...tabScreens,
  ...stackScreens,
  Support: { roles: ALL_ROLES },
  Settings: { roles: ALL_ROLES },
};

export function isTabName(name: DestinationName): name is TabName {
  return name in tabScreens;
}

/** Returns the destinations outside the bar that the user's role and the modules allow. */
export function getMoreDestinations(bazaar: Bazaar): Destination[] {
  const barNames: readonly DestinationName[] = barTabsByRole[bazaar.role];
  return destinationNames
    .filter((name) => !barNames.includes(name))
    .filter((name) => getDenialReason(accessByDestination[name], bazaar) === null)
    .map((name) => getDestination(name, bazaar));
}
