import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup, SectionHeader } from '../../../components';
import type { Dispute, Resolution } from '../conflict.model';

interface ResolutionChoiceProps {
  resolutions: Resolution[];
  disputes: Dispute[];
  selectedResolution: Resolution;
  onSelect: (resolution: Resolution) => void;
}

export function ResolutionChoice({
  resolutions,
  disputes,
  selectedResolution,
  onSelect,
}: ResolutionChoiceProps): ReactElement {
  const { t } = useTranslation('conflicts');
  const values = { count: disputes.length, vendorNumber: disputes.at(0)?.line.vendorNumber };

  return (
    <>
      <SectionHeader variant="overline" title={t('whatHappened')} />
      <RadioGroup
        label={t('whatHappened')}
        options={resolutions.map((value) => ({
          value,
          label: t(`resolution.${value}.title`, values),
          description: t(`resolution.${value}.caption`, values),
        }))}
        value={selectedResolution}
        onChange={onSelect}
      />
    </>
  );
}
