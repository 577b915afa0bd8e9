import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegisterDetail } from '../../../api/generated';
import { Banner, OptionRow } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import { getIncompleteRegisters } from '../../registers/register.model';
import { getRegisterName } from '../../registers/register.view';

interface IncompleteRegisterListProps {
  registers: readonly RegisterDetail[];
  ignoredRegisterIds: readonly string[];
  onChange: (ignoredRegisterIds: string[]) => void;
}

/** Lets the organizer ignore, one by one, those of `registers` that may still hold sales. */
export function IncompleteRegisterList({
  registers,
  ignoredRegisterIds,
  onChange,
}: IncompleteRegisterListProps): ReactElement | null {
  const { t } = useTranslation('settlement');
  const { formatAmount, formatDateTime } = useFormatter();
  const incompleteRegisters = getIncompleteRegisters(registers);
  const firstRegister = incompleteRegisters.at(0);
  if (!firstRegister) {
    return null;
  }

  function describeRegister(register: RegisterDetail): string {
    const missingSaleCount = register.saleCount - register.receivedSaleCount;
    const lines: string[] = [
      t('ignore.lastHeartbeat', { time: formatDateTime(register.lastHeartbeatAt) }),
      t('ignore.received', {
        count: register.receivedSaleCount,
        amount: formatAmount(register.revenueCents),
      }),
    ];
    if (missingSaleCount > 0) {
      lines.push(t('ignore.missing', { count: missingSaleCount }));
    }
    return lines.join('\n');
  }

  return (
    <>
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t('checks.registers', {
          count: incompleteRegisters.length,
          name: getRegisterName(firstRegister),
        })}
        message={t('ignore.remedy', { count: incompleteRegisters.length })}
      />
      {incompleteRegisters.map((register) => {
        const isIgnored = ignoredRegisterIds.includes(register.id);
        const otherIds = ignoredRegisterIds.filter((id) => id !== register.id);
        return (
          <OptionRow
            key={register.id}
            role="checkbox"
            title={t('ignore.title', { name: getRegisterName(register) })}
            caption={describeRegister(register)}
            isSelected={isIgnored}
            onPress={() => {
              onChange(isIgnored ? otherIds : [...otherIds, register.id]);
            }}
          />
        );
      })}
    </>
  );
}
