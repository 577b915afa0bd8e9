import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Icon, OptionSheet, SegmentedChoice, Touchable } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocale } from '../../../hooks/useLocale';
import { createStylesHook } from '../../../theme';
import { formatGrid, formatLabelSize } from '../label.view';
import type { LabelJob } from '../useLabelJob';
import { StartPositionPicker } from './StartPositionPicker';

export function SheetCard({ job }: { job: LabelJob }): ReactElement {
  const { t } = useTranslation('labels');
  const styles = useStyles();
  const locale = useLocale();
  const { isOpen, onOpen, onClose } = useDisclosure();
  const { layouts, layout, startIndex, preview, selectLayout } = job;
  const gridLayouts = layouts.filter((other) => formatGrid(other) === formatGrid(layout));
  const labelSize = formatLabelSize(layout, locale);

  return (
    <Card style={styles.card}>
      <StartPositionPicker job={job} />
      <View style={styles.options}>
        <SegmentedChoice
          label={t('sheet.grid')}
          options={layouts
            .filter(({ isDefault }) => isDefault)
            .map((option) => ({ value: option.id, label: formatGrid(option) }))}
          value={gridLayouts.find(({ isDefault }) => isDefault)?.id}
          onChange={selectLayout}
        />
        <Touchable
          aria-label={`${t('sheet.size')}: ${labelSize}`}
          onPress={onOpen}
          style={styles.sizeButton}
        >
          <AppText variant="rowTitle" style={styles.size}>
            {labelSize}
          </AppText>
          <Icon icon={ChevronDown} color="secondary" />
        </Touchable>
        <AppText variant="caption" color="secondary">
          {preview.pageCount > 0 && `${t('sheet.pageCount', { count: preview.pageCount })} `}
          {t('sheet.start', { position: startIndex + 1 })}
        </AppText>
      </View>
      <OptionSheet
        isOpen={isOpen}
        onClose={onClose}
        label={t('sheet.size')}
        options={gridLayouts.map((option) => ({
          value: option.id,
          label: formatLabelSize(option, locale),
        }))}
        value={layout.id}
        onChange={selectLayout}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing, radii, sizes }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  options: { flex: 1 },
  sizeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.small,
  },
  size: { flex: 1 },
}));
