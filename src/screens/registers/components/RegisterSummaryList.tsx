import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegisterList } from '../../../api/registers';
import { AppButton, AppText, RowGroup, SectionHeader, SkeletonRows } from '../../../components';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { getPollTime } from '../register.view';
import { RegisterRow } from './RegisterRow';

const MAX_ROW_COUNT = 6;

/** The registers section of the organizer's dashboard. */
export function RegisterSummaryList(): ReactElement | null {
  const { t } = useTranslation('registers');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const query = useRegisterList();
  const registers = query.data;

  if (registers?.length === 0) {
    return null;
  }

  function openRegisters(): void {
    navigation.navigate('Registers');
  }

  function renderRegisters(): ReactElement {
    if (!registers) {
      return query.isError ? (
        <AppText color="secondary">{t('unavailable')}</AppText>
      ) : (
        <SkeletonRows rowCount={2} />
      );
    }
    return (
      <RowGroup>
        {registers.slice(0, MAX_ROW_COUNT).map((register) => (
          <RegisterRow
            key={register.id}
            register={register}
            polledAt={getPollTime(query)}
            onPress={openRegisters}
          />
        ))}
        {registers.length > MAX_ROW_COUNT && (
          <AppButton
            label={t('showAll', { registerCount: registers.length })}
            variant="text"
            onPress={openRegisters}
          />
        )}
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('title')}
        action={{
          label: t('allSales'),
          onPress: () => {
            openTab('Sales', { scope: 'allRegisters' });
          },
        }}
      />
      {renderRegisters()}
    </>
  );
}
