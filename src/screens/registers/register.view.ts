import type { RegisterDetail } from '../../api/generated';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import type { Formatter } from '../../utils/formatter';
import { joinCaption } from '../../utils/text';

/** Three missed heartbeats, which a selling register sends every 30 seconds. */
const HEARTBEAT_TIMEOUT_MS = 90_000;

interface RegisterStatus {
  label: string;
  tone: Tone;
  isUnreachable: boolean;
}

/** `deviceName` is empty for a register whose sales arrived before its first heartbeat. */
export function getRegisterName({ deviceName }: { deviceName: string }): string {
  return deviceName || i18n.t('registers:unnamed');
}

/** Returns `164 sales · €5,212.00`, summed over `registers`. */
export function describeRevenue(registers: RegisterDetail[], formatter: Formatter): string {
  const saleCount = registers.reduce((sum, register) => sum + register.completedSaleCount, 0);
  const revenueCents = registers.reduce((sum, register) => sum + register.revenueCents, 0);
  return joinCaption(
    i18n.t('counts.sales', { count: saleCount }),
    formatter.formatAmount(revenueCents),
  );
}

/** Includes `errorUpdatedAt`, so that a cached list's heartbeats exceed `HEARTBEAT_TIMEOUT_MS`. */
export function getPollTime(query: { dataUpdatedAt: number; errorUpdatedAt: number }): number {
  return Math.max(query.dataUpdatedAt, query.errorUpdatedAt);
}

export function getRegisterStatus(
  register: Pick<
    RegisterDetail,
    'isSyncComplete' | 'lastHeartbeatAt' | 'saleCount' | 'receivedSaleCount'
  >,
  now: number,
  formatter: Formatter,
): RegisterStatus {
  const t = i18n.getFixedT(null, 'registers');
  const { isSyncComplete, lastHeartbeatAt, saleCount, receivedSaleCount } = register;
  const time = formatter.isSameDay(lastHeartbeatAt, now)
    ? formatter.formatTime(lastHeartbeatAt)
    : formatter.formatDate(lastHeartbeatAt);

  if (isSyncComplete) {
    return { label: t('status.closed'), tone: 'neutral', isUnreachable: false };
  }
  if (now - Date.parse(lastHeartbeatAt) > HEARTBEAT_TIMEOUT_MS) {
    return { label: t('status.seen', { time }), tone: 'warning', isUnreachable: true };
  }
  if (saleCount > receivedSaleCount) {
    const label = i18n.t('register:sync.unsynced', { count: saleCount - receivedSaleCount });
    return { label, tone: 'warning', isUnreachable: false };
  }
  return { label: t('status.online'), tone: 'success', isUnreachable: false };
}

export function getDifferenceBadge(
  differenceCents: number,
  { formatAmount }: Formatter,
): { label: string; tone: Tone } {
  const amount = formatAmount(Math.abs(differenceCents));
  if (differenceCents === 0) {
    return { label: i18n.t('registers:cash.balanced'), tone: 'success' };
  }
  return differenceCents > 0
    ? { label: i18n.t('registers:cash.over', { amount }), tone: 'warning' }
    : { label: i18n.t('registers:cash.short', { amount }), tone: 'error' };
}
