import type { ErrorCode } from '../../../api/generated';
import audit from './audit.json';
import auth from './auth.json';
import bazaars from './bazaars.json';
import common from './common.json';
import conflicts from './conflicts.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import importMessages from './import.json';
import items from './items.json';
import labels from './labels.json';
import lookup from './lookup.json';
import pickup from './pickup.json';
import portal from './portal.json';
import register from './register.json';
import registers from './registers.json';
import reports from './reports.json';
import sales from './sales.json';
import settings from './settings.json';
import settlement from './settlement.json';
import support from './support.json';
import sync from './sync.json';
import team from './team.json';
import vendors from './vendors.json';

export const englishMessages = {
  audit,
  auth,
  bazaars,
  common,
  conflicts,
  dashboard,
  // `getErrorMessage` has a default value, which would hide a missing message.
  errors: errors satisfies { codes: Record<ErrorCode, string> },
  import: importMessages,
  items,
  labels,
  lookup,
  pickup,
  portal,
  register,
  registers,
  reports,
  sales,
  settings,
  settlement,
  support,
  sync,
  team,
  vendors,
};
