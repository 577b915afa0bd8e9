import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, SectionHeader, type TabScreen } from '../../../components';
import { useBazaar } from '../../../hooks/useBazaar';
import type { LabelRouteName, LabelSelection } from '../../../types/catalogRoutes';
import { UnsavedItemsBanner } from '../../items/components/UnsavedItemsBanner';
import { useVendorFilter } from '../../vendors/useVendorFilter';
import { useLabelJob } from '../useLabelJob';
import { ItemSelection } from './ItemSelection';
import { LabelOutputButtons } from './LabelOutputButtons';
import { LabelPreviewCard } from './LabelPreviewCard';
import { LabelsSkeleton } from './LabelsSkeleton';
import { PrinterOptions } from './PrinterOptions';
import { SheetCard } from './SheetCard';

interface LabelsContentProps {
  Screen: typeof TabScreen;
  routeName: LabelRouteName;
  selection: LabelSelection;
  onChangeVendor?: () => void;
}

export function LabelsContent({
  Screen,
  routeName,
  selection,
  onChangeVendor,
}: LabelsContentProps): ReactElement {
  const { t } = useTranslation(['labels', 'common']);
  const bazaar = useBazaar();
  const vendor = useVendorFilter(selection.vendorId);
  const query = useLabelJob(routeName, selection);

  return (
    <Screen
      title={t('common:destinations.Labels')}
      subtitle={bazaar.name}
      onRefresh={query.refetch}
      footer={query.data && <LabelOutputButtons job={query.data} vendorNumber={vendor?.number} />}
    >
      <UnsavedItemsBanner />
      <QueryContent query={query} skeleton={<LabelsSkeleton />}>
        {(job) => (
          <>
            <ItemSelection
              job={job}
              selection={selection}
              vendor={vendor}
              onChangeVendor={onChangeVendor}
            />
            <SectionHeader variant="overline" title={t('preview.title')} />
            <LabelPreviewCard job={job} />
            <SectionHeader variant="overline" title={t('sheet.title')} />
            <SheetCard job={job} />
            <PrinterOptions />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
