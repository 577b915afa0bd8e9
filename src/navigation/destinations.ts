import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import type { Bazaar, Role } from '../api/generated';
import type { Tone } from '../theme';
import type { TabParamList } from '../types/navigation';

export type TabName = keyof TabParamList;

type StackDestinationName =
  'AuditLog' | 'BazaarForm' | 'CopyBazaar' | 'Pickup' | 'Settings' | 'Support' | 'VendorPortal';

export type DestinationName = TabName | StackDestinationName;

export interface Destination {
  name: DestinationName;
  icon: LucideIcon;
  tone?: Tone;
  labelKey: ParseKeys;
}

/** Every destination, in the order of the More sheet. */
const destinationIcons: Record<DestinationName, LucideIcon> = {
  Overview: LayoutDashboard,
  Vendors: Users,
  Items: Tag,
  Register: ScanBarcode,
  Settlement: HandCoins,
  Reports: ChartColumn,
  Team: UserPlus,
  Labels: Printer,
  Lookup: Search,
  Sales: ReceiptText,
  Pickup: PackageCheck,
  VendorPortal: Globe,
  AuditLog: ScrollText,
  BazaarForm: Pencil,
  CopyBazaar: Copy,
  Support: LifeBuoy,
  Settings,
};

const destinationTones: Partial<Record<DestinationName, Tone>> = {
  Settlement: 'success',
  Reports: 'info',
  Team: 'warning',
  Support: 'neutral',
  Settings: 'neutral',
};

export const destinationNames = Object.keys(destinationIcons) as DestinationName[];

/** The tabs in the bar. Every other destination that a role may open is under More. */
export const barTabsByRole: Record<Role, readonly TabName[]> = {
  organizer: ['Overview', 'Vendors', 'Items', 'Register'],
  cashier: ['Overview', 'Register', 'Sales', 'Lookup'],
  helper: ['Overview', 'Vendors', 'Items', 'Lookup'],
};

export function getDestination(name: DestinationName, bazaar: Bazaar): Destination {
  if (name === 'CopyBazaar' && bazaar.type === 'second_hand_shop') {
    return { name, icon: CalendarSync, labelKey: 'destinations.NextPeriod' };
  }
  return {
    name,
    icon: destinationIcons[name],
    tone: destinationTones[name],
    labelKey: `destinations.${name}`,
  };
}
