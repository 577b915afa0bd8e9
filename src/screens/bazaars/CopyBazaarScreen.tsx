import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useCopyBazaar } from '../../api/bazaars';
import { FormScreen, useAppForm } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useBazaar } from '../../hooks/useBazaar';
import { getDestination } from '../../navigation/destinations';
import type { StackScreenProps } from '../../types/navigation';
import { copySchema } from './bazaar.schema';
import { CopyFields } from './components/CopyFields';
import { NextBazaarBanner } from './components/NextBazaarBanner';
import { createCopyValues } from './copy.model';
import { useSwitchToCopy } from './useSwitchToCopy';

export function CopyBazaarScreen({ navigation }: StackScreenProps<'CopyBazaar'>): ReactElement {
  const { t } = useTranslation(['common', 'bazaars']);
  const { clock } = useServices();
  const source = useBazaar();
  const switchToCopy = useSwitchToCopy();
  const copyMutation = useCopyBazaar();
  const [id] = useState(() => createUuid());
  const form = useAppForm({
    schema: copySchema,
    defaultValues: createCopyValues(source, clock.now()),
    onSubmit: async (values) => {
      const copy = { id, ...values };
      if (copy.includeUnsoldItems) {
        navigation.navigate('CarryOver', { copy });
      } else {
        switchToCopy(await copyMutation.mutateAsync(copy));
      }
    },
  });
  const includesItems = useWatch({ control: form.control, name: 'includeUnsoldItems' });

  return (
    <FormScreen
      title={t(getDestination('CopyBazaar', source).labelKey)}
      subtitle={t('bazaars:copy.subtitle', { name: source.name })}
      form={form}
      submitLabel={t(includesItems ? 'bazaars:copy.continue' : 'bazaars:create.submit')}
    >
      <NextBazaarBanner />
      <CopyFields form={form} />
    </FormScreen>
  );
}
