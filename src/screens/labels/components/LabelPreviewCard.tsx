import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';

import type { LabelBar, LabelText } from '../../../api/generated';
import { AppText, Card } from '../../../components';
import { createStylesHook, useTheme } from '../../../theme';
import { fontFamilies } from '../../../theme/typography';
import { countUnsoldItems } from '../../../utils/itemCounts';
import type { LabelJob } from '../useLabelJob';

/** Keeps font sizes near 60 units: a text renderer may round glyph advances to whole units. */
const UNITS_PER_MM = 20;

function getTranslateTransform({ xMm, yMm }: LabelBar | LabelText): string {
  return `translate(${[xMm * UNITS_PER_MM, yMm * UNITS_PER_MM].join(' ')})`;
}

/** Draws the first label from the server's geometry, which the PDF uses too. */
export function LabelPreviewCard({ job }: { job: LabelJob }): ReactElement {
  const { t } = useTranslation('labels');
  const { colors } = useTheme();
  const styles = useStyles();
  const { firstLabel } = job.preview;
  const width = job.layout.labelWidthMm * UNITS_PER_MM;
  const height = job.layout.labelHeightMm * UNITS_PER_MM;

  if (!firstLabel) {
    const cause =
      job.scope === 'new' && countUnsoldItems(job.counts) > 0 ? 'allLabeled' : 'noItems';
    return (
      <Card style={styles.emptyCard}>
        <AppText variant="section" align="center">
          {t(`preview.${cause}.title`)}
        </AppText>
        <AppText color="secondary" align="center">
          {t(`preview.${cause}.message`)}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('preview.label', { code: firstLabel.code })}
        style={[styles.label, { aspectRatio: width / height }]}
      >
        <Svg width="100%" height="100%" viewBox={[0, 0, width, height].join(' ')}>
          {firstLabel.bars.map((bar) => (
            <Rect
              key={bar.xMm}
              transform={getTranslateTransform(bar)}
              width={bar.widthMm * UNITS_PER_MM}
              height={bar.heightMm * UNITS_PER_MM}
              fill={colors.ink}
            />
          ))}
          {firstLabel.texts.map((text, index) => (
            <Text
              key={index}
              transform={getTranslateTransform(text)}
              fontSize={text.fontSizeMm * UNITS_PER_MM}
              fontFamily={text.isBold ? fontFamilies.bold : fontFamilies.regular}
              fill={colors.ink}
            >
              {text.text}
            </Text>
          ))}
        </Svg>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii }) => ({
  card: { backgroundColor: colors.raised },
  emptyCard: { gap: spacing.xs, paddingVertical: spacing.xxxl },
  label: { overflow: 'hidden', borderRadius: radii.small, backgroundColor: colors.paper },
}));
