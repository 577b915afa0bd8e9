import Info from 'lucide-react-native/icons/info';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSection, SwitchField, TextField, type AppForm } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import { getCarryOverBlock, type CopyFormValues } from '../copy.model';
import { ScheduleFields } from './ScheduleFields';

export function CopyFields({ form }: { form: AppForm<CopyFormValues> }): ReactElement {
  const { t } = useTranslation('bazaars');
  const source = useBazaar();
  const { control } = form;
  const includesItems = useWatch({ control, name: 'includeUnsoldItems' });
  const carryOverBlock = getCarryOverBlock(source);

  return (
    <>
      <FormSection icon={Info} title={t('form.sections.basics')}>
        <TextField
          control={control}
          name="name"
          label={t('form.name.label')}
          hint={t('copy.nameHint')}
          kind="name"
          enterKeyHint="done"
        />
        <ScheduleFields control={control} region={source} />
        <SwitchField
          control={control}
          name="openImmediately"
          label={t('copy.openImmediately.label')}
          hint={t('copy.openImmediately.hint')}
        />
      </FormSection>
      <FormSection icon={PackageOpen} title={t('copy.section')}>
        <SwitchField
          control={control}
          name="includeTeam"
          label={t('copy.team.label')}
          hint={t('copy.team.hint')}
        />
        <SwitchField
          control={control}
          name="includeVendors"
          label={t('copy.vendors.label')}
          hint={t('copy.vendors.hint')}
          onValueChange={(isIncluded) => {
            if (!isIncluded) {
              form.setValue('includeUnsoldItems', false);
            }
          }}
        />
        <SwitchField
          control={control}
          name="includeUnsoldItems"
          label={t('copy.items.label')}
          hint={t(`copy.items.${carryOverBlock ?? 'hint'}`)}
          isDisabled={carryOverBlock !== null && !includesItems}
          onValueChange={(isIncluded) => {
            if (isIncluded) {
              form.setValue('includeVendors', true);
            }
          }}
        />
      </FormSection>
    </>
  );
}
