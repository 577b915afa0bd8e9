import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegisterList } from '../../../api/registers';
import { AppButton, AppText, RowGroup, SectionHeader, SkeletonRows } from '../../../components';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { RegisterRow } from './RegisterRow';

const MAX_ROW_COUNT = 6;

/** The registers section of the organizer's dashboard. */
export function RegisterSummaryList(): ReactElement | null {
  const { t } = useTranslation('registers');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { data: registers, dataUpdatedAt, errorUpdatedAt } = useRegisterList();

  if (registers?.length === 0) {
    return null;
  }

  function openRegisters(): void {
    navigation.navigate('Registers');
  }

  function renderRegisters(): ReactElement {
    if (!registers) {
      // `error` is null again during each poll, which would bring the skeleton back.
      return errorUpdatedAt > 0 ? (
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
            fetchedAt={dataUpdatedAt}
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
