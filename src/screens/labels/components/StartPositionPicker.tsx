import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Sheet, Touchable } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { createStylesHook } from '../../../theme';
import { getSheetRows } from '../label.model';
import type { LabelJob } from '../useLabelJob';

/** A thumbnail of the first page. Its cells are too small to tap, so it opens a large copy. */
export function StartPositionPicker({ job }: { job: LabelJob }): ReactElement {
  const { t } = useTranslation('labels');
  const styles = useStyles();
  const { isOpen, onOpen, onClose } = useDisclosure();
  const { layout, startIndex, preview, setStartIndex } = job;
  const rows = getSheetRows(layout);

  function isPrinted(index: number): boolean {
    return index >= startIndex && index < startIndex + preview.labelCount;
  }

  return (
    <>
      <Touchable
        aria-label={t('start.open', { position: startIndex + 1 })}
        onPress={onOpen}
        style={[styles.thumbnail, { aspectRatio: layout.pageWidthMm / layout.pageHeightMm }]}
      >
        {rows.map((row) => (
          <View key={row[0]} style={styles.thumbnailRow}>
            {row.map((index) => (
              <View key={index} style={[styles.cell, isPrinted(index) && styles.printedCell]} />
            ))}
          </View>
        ))}
      </Touchable>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('start.title')} subtitle={t('start.hint')}>
        <View role="radiogroup" aria-label={t('start.title')} style={styles.grid}>
          {rows.map((row) => (
            <View key={row[0]} style={styles.gridRow}>
              {row.map((index) => (
                <Touchable
                  key={index}
                  role="radio"
                  aria-checked={index === startIndex}
                  aria-label={t('start.position', { position: index + 1 })}
                  onPress={() => {
                    setStartIndex(index);
                    onClose();
                  }}
                  style={[styles.cell, styles.gridCell, isPrinted(index) && styles.printedCell]}
                >
                  <AppText variant="label" color={isPrinted(index) ? 'onFill' : 'secondary'}>
                    {index + 1}
                  </AppText>
                </Touchable>
              ))}
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii, sizes }) => ({
  thumbnail: { width: '33%', gap: spacing.xs / 2 },
  thumbnailRow: { flex: 1, flexDirection: 'row', gap: spacing.xs / 2 },
  cell: { flex: 1, borderRadius: radii.small / 2, backgroundColor: colors.raised },
  printedCell: { backgroundColor: colors.accentFill },
  grid: { gap: spacing.xs },
  gridRow: { flexDirection: 'row', gap: spacing.xs },
  gridCell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.small,
  },
}));
