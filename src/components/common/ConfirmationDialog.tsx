import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../theme';
import { AppButton } from './AppButton';
import { AppText } from './AppText';

export interface Confirmation {
  /** Names the record. */
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(title);

  function cancelAction(): void {
    onAnswer(false);
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={cancelAction}
        overlayAccessibilityLabel={t('actions.dismiss')}
        contentContainerStyle={styles.container}
      >
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts}>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            <AppText color="secondary">{message}</AppText>
          </ScrollView>
          <View style={styles.buttons}>
            <AppButton
              label={cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={cancelAction}
              style={styles.button}
            />
            <AppButton
              label={confirmLabel}
              variant={isDestructive ? 'dangerFilled' : 'primary'}
              size="medium"
              onPress={() => {
                onAnswer(true);
              }}
              style={styles.button}
            />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radii }) => ({
  container: {
    maxHeight: '85%',
    marginHorizontal: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1, gap: spacing.xl, padding: spacing.xl },
  texts: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
