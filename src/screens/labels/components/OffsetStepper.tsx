import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText, IconButton } from '../../../components';
import { createStylesHook } from '../../../theme';
import { formatOffset, getOffsetDirection, type OffsetAxis } from '../label.view';
import { useLabelPreferences } from '../useLabelPreferences';

const MAX_OFFSET_MM = 10;
const STEPS_MM = [-0.5, 0.5];
const ICONS = { left: ArrowLeft, right: ArrowRight, up: ArrowUp, down: ArrowDown };

export function OffsetStepper({ axis }: { axis: OffsetAxis }): ReactElement {
  const { t } = useTranslation('labels');
  const styles = useStyles();
  const { [axis]: offsetMm, updatePreferences } = useLabelPreferences();

  function describeOffset(valueMm: number): string {
    return valueMm === 0 ? t('printer.noOffset') : formatOffset(axis, valueMm);
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="rowTitle">{t(`printer.${axis}`)}</AppText>
        <AppText variant="caption" color="secondary">
          {describeOffset(offsetMm)}
        </AppText>
      </View>
      {STEPS_MM.map((stepMm) => {
        const direction = getOffsetDirection(axis, stepMm);
        return (
          <IconButton
            key={direction}
            icon={ICONS[direction]}
            label={t(`printer.move.${direction}`)}
            isDisabled={Math.abs(offsetMm + stepMm) > MAX_OFFSET_MM}
            onPress={() => {
              updatePreferences({ [axis]: offsetMm + stepMm });
              AccessibilityInfo.announceForAccessibility(describeOffset(offsetMm + stepMm));
            }}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
