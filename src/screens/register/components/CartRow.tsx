import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, IconButton } from '../../../components';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CartLine } from '../../../storage/types';
import { createStylesHook } from '../../../theme';
import { getLineCaption, getLineTitle } from '../line.view';
import { LineRow } from './LineRow';

interface CartRowProps {
  line: CartLine;
  onRemove: (line: CartLine) => void;
  /** Absent unless the bazaar has `allowPriceOverride`. */
  onChangePrice?: (line: CartLine) => void;
}

export const CartRow = memo(function CartRow({
  isHighlighted,
  ...props
}: CartRowProps & { isHighlighted?: boolean }): ReactElement {
  return (
    <LineRow
      line={props.line}
      isHighlighted={isHighlighted}
      accessory={<LineButtons {...props} />}
    />
  );
});

/** Renders the most recently added `line` at a larger size. */
export function NewestLineCard(props: CartRowProps): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const formatter = useFormatter();
  const { line } = props;

  return (
    <Card isHighlighted style={styles.card}>
      <View accessible style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="overline" color="secondary">
            {t('line.justAdded')}
          </AppText>
          <AppText variant="section">{getLineTitle(line)}</AppText>
          <AppText variant="caption" color="secondary">
            {getLineCaption(line, formatter)}
          </AppText>
        </View>
        <AppText variant="figure">{formatter.formatAmount(line.priceCents)}</AppText>
      </View>
      <LineButtons {...props} />
    </Card>
  );
}

function LineButtons({ line, onRemove, onChangePrice }: CartRowProps): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const title = getLineTitle(line);
  return (
    <View style={styles.buttons}>
      {onChangePrice && (
        <IconButton
          icon={Pencil}
          label={t('line.changePrice', { title })}
          variant="plain"
          color="accent"
          onPress={() => {
            onChangePrice(line);
          }}
        />
      )}
      <IconButton
        icon={X}
        label={t('line.remove', { title })}
        variant="plain"
        onPress={() => {
          onRemove(line);
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: spacing.xs },
  // A wide amount wraps below the texts.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: '48%' },
  buttons: { flexDirection: 'row' },
}));
