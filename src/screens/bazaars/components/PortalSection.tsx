import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CollapsibleSection, DateTimeField, SwitchField, TextField } from '../../../components';
import type { SectionProps } from './sectionProps';

export function PortalSection({ form: { control }, region }: SectionProps): ReactElement {
  const { t } = useTranslation('bazaars');
  const { errors } = useFormState({ control });
  const [isPortalOn, isSignUpOn, startsAt] = useWatch({
    control,
    name: ['useVendorPortal', 'allowVendorSignUp', 'startsAt'],
  });
  // A field with an error blocks saving, so it stays visible even when its switch is off.
  const hasError = Boolean(errors.itemEntryEndsAt ?? errors.vendorNotes ?? errors.maxVendorCount);

  return (
    <CollapsibleSection
      icon={Globe}
      title={t('form.sections.portal')}
      summary={t(isPortalOn ? 'form.sections.portalOn' : 'form.sections.portalOff')}
      hasError={hasError}
    >
      <SwitchField
        control={control}
        name="useVendorPortal"
        label={t('form.useVendorPortal.label')}
        hint={t('form.useVendorPortal.hint')}
      />
      {(isPortalOn || hasError) && (
        <>
          <DateTimeField
            control={control}
            name="itemEntryEndsAt"
            label={t('form.itemEntryEndsAt.label')}
            placeholder={t('form.itemEntryEndsAt.placeholder')}
            isOptional
            region={region}
            suggestedValue={startsAt}
          />
          <TextField
            control={control}
            name="vendorNotes"
            label={t('form.vendorNotes.label')}
            placeholder={t('form.vendorNotes.placeholder')}
            isOptional
            multiline
          />
          <SwitchField
            control={control}
            name="allowVendorSignUp"
            label={t('form.allowVendorSignUp.label')}
            hint={t('form.allowVendorSignUp.hint')}
          />
          {(isSignUpOn || hasError) && (
            <TextField
              control={control}
              name="maxVendorCount"
              label={t('form.maxVendorCount.label')}
              hint={t('form.maxVendorCount.hint')}
              kind="integer"
              placeholder={t('form.noLimit')}
            />
          )}
        </>
      )}
    </CollapsibleSection>
  );
}
