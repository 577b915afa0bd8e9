import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { BazaarStatus } from '../../../api/generated';
import type { AppForm } from '../../../components';
import type { BazaarFormValues } from '../bazaar.model';
import { BasicsSection } from './BasicsSection';
import { FeesSection } from './FeesSection';
import { ModulesSection } from './ModulesSection';
import { PortalSection } from './PortalSection';
import { RegionSection } from './RegionSection';
import { RulesSection } from './RulesSection';

interface BazaarFieldsProps {
  form: AppForm<BazaarFormValues>;
  status: BazaarStatus;
}

export function BazaarFields({ form, status }: BazaarFieldsProps): ReactElement {
  const [currency, timeZone, locale] = useWatch({
    control: form.control,
    name: ['currency', 'timeZone', 'locale'],
  });
  const sectionProps = { form, status, region: { currency, timeZone, locale } };

  return (
    <>
      <BasicsSection {...sectionProps} />
      <FeesSection {...sectionProps} />
      <ModulesSection {...sectionProps} />
      <RulesSection {...sectionProps} />
      <PortalSection {...sectionProps} />
      <RegionSection {...sectionProps} />
    </>
  );
}
