import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Row, SegmentedChoice, SkeletonRows } from '../../../components';
import type { VendorSummary } from '../../../types/catalog';
import type { LabelSelection } from '../../../types/catalogRoutes';
import { countUnsoldItems } from '../../../utils/itemCounts';
import { getVendorName } from '../../vendors/vendor.view';
import type { LabelJob } from '../useLabelJob';

interface ItemSelectionProps {
  job: LabelJob;
  selection: LabelSelection;
  vendor: VendorSummary | undefined;
  onChangeVendor?: () => void;
}

export function ItemSelection({
  job: { counts, scope, preview, isRepeat, selectScope },
  selection: { vendorId, itemIds },
  vendor,
  onChangeVendor,
}: ItemSelectionProps): ReactElement {
  const { t } = useTranslation(['labels', 'vendors']);
  const count = countUnsoldItems(counts);

  return (
    <>
      {vendorId !== undefined && !vendor ? (
        <SkeletonRows rowCount={1} />
      ) : (
        <Row
          icon={vendor ? undefined : Users}
          tileText={vendor?.number}
          title={vendor ? getVendorName(vendor) : t('vendors:all')}
          caption={t('itemCounts', { count, unlabeledCount: counts.registered })}
          hasChevron={onChangeVendor !== undefined}
          onPress={onChangeVendor}
        />
      )}
      <SegmentedChoice
        label={t('scope.label')}
        options={[
          { value: 'new', label: t('scope.new', { labelCount: counts.registered }) },
          { value: 'all', label: t('scope.all', { labelCount: count }) },
          {
            value: 'chosen',
            label: itemIds ? t('scope.chosen', { labelCount: itemIds.length }) : t('scope.choose'),
          },
        ]}
        value={scope}
        onChange={selectScope}
      />
      {isRepeat && <Banner tone="info" title={t('repeat.title')} message={t('repeat.message')} />}
      {preview.labelCount > preview.itemIds.length && (
        <Banner
          tone="warning"
          title={t('limit.title', { limit: preview.itemIds.length })}
          message={t('limit.message')}
        />
      )}
    </>
  );
}
