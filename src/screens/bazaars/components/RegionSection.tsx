import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CollapsibleSection, SelectField, type Option } from '../../../components';
import { joinCaption } from '../../../utils/text';
import { LOCALES, TIME_ZONES } from '../region.model';
import { useDeviceRegion } from '../useDeviceRegion';
import type { SectionProps } from './sectionProps';

function createTimeZoneOption(timeZone: string): Option<string> {
  return { value: timeZone, label: timeZone.replaceAll('_', ' ') };
}

export function RegionSection({ form: { control }, region }: SectionProps): ReactElement {
  const { t } = useTranslation('bazaars');
  const { errors } = useFormState({ control });
  const deviceRegion = useDeviceRegion();
  const timeZones = new Set([deviceRegion.timeZone, ...TIME_ZONES, region.timeZone]);
  const locales = new Set([deviceRegion.locale, ...LOCALES, region.locale]);
  const localeNames: Partial<Record<string, string>> = t('locales', { returnObjects: true });

  function createLocaleOption(locale: string): Option<string> {
    return { value: locale, label: localeNames[locale] ?? t('form.locale.other', { locale }) };
  }

  return (
    <CollapsibleSection
      icon={Languages}
      title={t('form.sections.region')}
      summary={joinCaption(
        createLocaleOption(region.locale).label,
        createTimeZoneOption(region.timeZone).label,
      )}
      hasError={Boolean(errors.locale ?? errors.timeZone)}
    >
      <SelectField
        control={control}
        name="locale"
        label={t('form.locale.label')}
        hint={t('form.locale.hint')}
        options={Array.from(locales, createLocaleOption)}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('form.timeZone.label')}
        hint={t('form.timeZone.hint')}
        options={Array.from(timeZones, createTimeZoneOption)}
      />
    </CollapsibleSection>
  );
}
