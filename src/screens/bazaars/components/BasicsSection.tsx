import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection, SelectField, TextField } from '../../../components';
import { bazaarTypes } from '../bazaar.view';
import { ScheduleFields } from './ScheduleFields';
import type { SectionProps } from './sectionProps';

export function BasicsSection({ form: { control }, region }: SectionProps): ReactElement {
  const { t } = useTranslation('bazaars');
  return (
    <FormSection icon={Info} title={t('form.sections.basics')}>
      <TextField
        control={control}
        name="name"
        label={t('form.name.label')}
        placeholder={t('form.name.placeholder')}
        kind="name"
        enterKeyHint="done"
      />
      <SelectField
        control={control}
        name="type"
        label={t('form.type.label')}
        options={bazaarTypes.map((type) => ({ value: type, label: t(`types.${type}`) }))}
      />
      <ScheduleFields control={control} region={region} />
    </FormSection>
  );
}
