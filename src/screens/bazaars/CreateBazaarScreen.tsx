import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useCreateBazaar } from '../../api/bazaars';
import { FormScreen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useBazaarSelection } from '../../hooks/useBazaarSelection';
import { useFormatterFor } from '../../hooks/useFormatter';
import { createDefaultBazaar, buildBazaarSettings, getBazaarFormValues } from './bazaar.model';
import { BazaarFields } from './components/BazaarFields';
import { useBazaarForm } from './useBazaarForm';
import { useDeviceRegion } from './useDeviceRegion';

export function CreateBazaarScreen(): ReactElement {
  const { t } = useTranslation('bazaars');
  const { clock } = useServices();
  const { selectBazaar } = useBazaarSelection();
  const region = useDeviceRegion();
  const formatter = useFormatterFor(region);
  const creation = useCreateBazaar();
  const [id] = useState(() => createUuid());
  const [defaultValues] = useState(() =>
    getBazaarFormValues(createDefaultBazaar(region, clock.now()), formatter),
  );
  const form = useBazaarForm({
    defaultValues,
    onSubmit: (values) => creation.mutateAsync({ id, ...buildBazaarSettings(values) }),
    onSuccess: selectBazaar,
  });

  return (
    <FormScreen
      title={t('create.title')}
      subtitle={t('create.subtitle')}
      form={form}
      submitLabel={t('create.submit')}
    >
      <BazaarFields form={form} status="setup" />
    </FormScreen>
  );
}
