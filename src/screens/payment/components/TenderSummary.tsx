import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card, Columns, FittedText } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { createStylesHook, useTheme, type ForegroundColor } from '../../../theme';

interface TenderSummaryProps {
  totalCents: number;
  tenderedCents: number;
}

export function TenderSummary({ totalCents, tenderedCents }: TenderSummaryProps): ReactElement {
  const { t } = useTranslation('register');
  const { tints } = useTheme();
  const styles = useStyles();
  const { formatAmount } = useFormatter();
  const hasTender = tenderedCents > 0;
  const isInsufficient = hasTender && tenderedCents < totalCents;
  const tone = isInsufficient ? 'warning' : 'success';
  const received = formatAmount(tenderedCents);
  const balance = formatAmount(hasTender ? Math.abs(tenderedCents - totalCents) : 0);
  const balanceLabel = t(isInsufficient ? 'payment.stillDue' : 'payment.change');
  useAnnouncement(hasTender ? `${received}. ${balanceLabel} ${balance}` : undefined);

  function renderFigure(
    label: string,
    amount: string,
    color: ForegroundColor,
    style: StyleProp<ViewStyle>,
  ): ReactElement {
    return (
      <Card
        accessible
        role="summary"
        aria-label={`${label} ${amount}`}
        style={[styles.card, style]}
      >
        <FittedText variant="overline" color={color === 'text' ? 'secondary' : color}>
          {label}
        </FittedText>
        <FittedText variant="figure" color={color}>
          {amount}
        </FittedText>
      </Card>
    );
  }

  return (
    <Columns>
      {renderFigure(
        t('payment.received'),
        received,
        hasTender ? 'text' : 'secondary',
        styles.received,
      )}
      {renderFigure(
        balanceLabel,
        balance,
        hasTender ? tone : 'secondary',
        hasTender && { borderColor: tints[tone], backgroundColor: tints[tone] },
      )}
    </Columns>
  );
}

const useStyles = createStylesHook(({ colors, tints, spacing }) => ({
  card: { flexGrow: 1, gap: 0, padding: spacing.md },
  received: { borderColor: colors.accentFill, backgroundColor: tints.accent },
}));
