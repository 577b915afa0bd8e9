import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../theme';
import { AppText } from '../common/AppText';

interface FieldTexts {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props of every field that is bound to react-hook-form. */
export interface FieldProps<Values extends FieldValues> extends FieldTexts {
  control: Control<Values>;
  name: Path<Values>;
}

interface FieldFrameProps extends FieldTexts {
  errorMessage?: string;
  children: ReactNode;
}

/** Puts the label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional = false,
  errorMessage,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasError = errorMessage !== undefined;
  const note = errorMessage ?? hint;
  useAnnouncement(hasError ? `${label}: ${errorMessage}` : undefined);

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        {isOptional && (
          <AppText variant="caption" color="secondary">
            {t('fields.optional')}
          </AppText>
        )}
      </View>
      {children}
      {note !== undefined && (
        <AppText
          role={hasError ? 'alert' : undefined}
          variant="caption"
          color={hasError ? 'error' : 'secondary'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  field: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
}));
