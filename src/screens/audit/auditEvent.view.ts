import type { AuditDetails, AuditEvent, ParticipationFeeStatus, Role } from '../../api/generated';
import { i18n } from '../../i18n';
import type { Formatter } from '../../utils/formatter';
import { joinCaption } from '../../utils/text';

const FEE_FIELDS = [
  'commissionPct',
  'labelFeeCents',
  'participationFeeCents',
  'participationFeeStatus',
  'payoutRoundingCents',
] as const;

function formatChangedValue(
  { action, details }: AuditEvent,
  value: AuditDetails['newValue'],
  formatter: Formatter,
): string {
  if (value === undefined || value === 'null') {
    return i18n.t('audit:defaultValue');
  }
  if (action === 'role_changed') {
    return i18n.t(`roles.${value as Role}`);
  }
  if (details.field === 'participationFeeStatus') {
    return i18n.t(`vendors:feeStatus.${value as ParticipationFeeStatus}`);
  }
  return details.field === 'commissionPct'
    ? formatter.formatPercentage(Number(value))
    : formatter.formatAmount(Number(value));
}

export function getAuditEventTitle({ action, details }: AuditEvent): string {
  const feeField = FEE_FIELDS.find((field) => field === details.field);
  return feeField ? i18n.t(`audit:feeChanges.${feeField}`) : i18n.t(`audit:actions.${action}`);
}

/** The first line names the record and the change; the second names the time and the user. */
export function getAuditEventCaption(event: AuditEvent, formatter: Formatter): string {
  const {
    vendorNumber,
    deviceName,
    memberName,
    amountCents = 0,
    previousValue,
    newValue,
  } = event.details;
  const hasChangedValue = event.action === 'fee_changed' || event.action === 'role_changed';
  const changeLine = joinCaption(
    vendorNumber !== undefined && i18n.t('vendors:numbered', { number: vendorNumber }),
    deviceName,
    memberName,
    amountCents !== 0 && formatter.formatAmount(amountCents),
    hasChangedValue &&
      [previousValue, newValue]
        .map((value) => formatChangedValue(event, value, formatter))
        .join(' → '),
  );
  const timeAndActorLine = joinCaption(formatter.formatDateTime(event.createdAt), event.actorName);
  return changeLine === '' ? timeAndActorLine : `${changeLine}\n${timeAndActorLine}`;
}
