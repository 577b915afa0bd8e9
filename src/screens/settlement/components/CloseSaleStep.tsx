import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppButton,
  Card,
  Row,
  RowGroup,
  SectionHeader,
  StatusBadge,
  TabScreen,
} from '../../../components';
import { ConflictBanner } from '../../conflicts/components/ConflictBanner';
import { useBazaarStatusAction } from '../useBazaarStatusAction';
import { AmountHeading } from './AmountHeading';
import type { StepProps } from './stepProps';

const STEP_NAMES = ['close', 'check', 'pay'] as const;

export function CloseSaleStep({ header, list }: StepProps): ReactElement {
  const { t } = useTranslation('settlement');
  const closeAction = useBazaarStatusAction('close');

  return (
    <TabScreen {...header} footer={<AppButton icon={DoorClosed} {...closeAction} />}>
      <Card>
        <AmountHeading
          label={t('open.revenue')}
          cents={list.totals.registerRevenueCents}
          badge={<StatusBadge status="open" />}
        />
      </Card>
      <ConflictBanner conflictCount={list.conflictCount} />
      <SectionHeader variant="overline" title={t('open.heading')} />
      <RowGroup>
        {STEP_NAMES.map((stepName, index) => (
          <Row
            key={stepName}
            tileText={index + 1}
            tone={index === 0 ? 'accent' : 'neutral'}
            title={t(`open.${stepName}.title`)}
            caption={t(`open.${stepName}.caption`)}
          />
        ))}
      </RowGroup>
    </TabScreen>
  );
}
