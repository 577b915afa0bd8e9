import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton, FittedText } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createStylesHook } from '../../../theme';
import { countEntryItems } from '../itemEntry.model';
import type { EntryQueue } from '../useEntryUpload';

interface EntryFooterProps {
  queue: EntryQueue;
  vendorId: string;
  onSubmit: () => void;
}

/** Repeats the last result beside the button, because the keyboard can cover the whole list. */
export function EntryFooter({ queue, vendorId, onSubmit }: EntryFooterProps): ReactElement {
  const { t } = useTranslation('items');
  const styles = useStyles();
  const { entries, refusals, isPaused, lastItem } = queue;
  const lastCode = lastItem?.vendorId === vendorId ? lastItem.code : undefined;
  const hasEntries = entries.length > 0;
  const hasFailed = entries.some(({ id }) => isPaused || id in refusals);
  const pendingLabel = hasFailed ? t('entry.notSaved') : t('entry.saving');
  useAnnouncement(lastCode && t('form.section', { code: lastCode }));
  useAnnouncement(hasFailed ? t('entry.unsaved', { count: countEntryItems(entries) }) : undefined, {
    isQueued: true,
  });

  return (
    <View style={styles.footer}>
      {(hasEntries || lastCode !== undefined) && (
        <View accessible style={styles.result}>
          <FittedText variant="caption" color={hasFailed ? 'warning' : 'secondary'}>
            {hasEntries ? pendingLabel : t('entry.lastCode')}
          </FittedText>
          <FittedText variant="figureSmall" color={hasFailed ? 'warning' : 'text'}>
            {hasEntries ? countEntryItems(entries) : lastCode}
          </FittedText>
        </View>
      )}
      <AppButton label={t('entry.submit')} icon={Plus} onPress={onSubmit} style={styles.button} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  result: { width: '38%' },
  button: { flex: 1 },
}));
