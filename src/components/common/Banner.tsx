import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../../theme';
import { AppButton, type Action } from './AppButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { messageIcons, type MessageTone } from './messageTone';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: MessageTone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Makes the whole banner a link to the remedy. */
  onPress?: () => void;
  /** Buttons below the text. */
  actions?: readonly Action[];
  onDismiss?: () => void;
}

export function Banner({
  tone,
  title,
  message,
  icon = messageIcons[tone],
  onPress,
  actions = [],
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  useAnnouncement(message === undefined ? title : `${title}. ${message}`, { isQueued: true });

  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <View style={styles.texts}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: theme.tints[tone] }]}>
      <View style={styles.line}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.content}>
            {content}
            <Icon icon={ChevronRight} color={tone} />
          </Touchable>
        ) : (
          <View accessible style={styles.content}>
            {content}
          </View>
        )}
        {onDismiss && (
          <IconButton
            icon={X}
            label={t('actions.dismiss')}
            variant="plain"
            color={tone}
            onPress={onDismiss}
          />
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <AppButton key={action.label} variant="secondary" style={styles.action} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, radii, sizes }) => ({
  banner: { borderRadius: radii.tile, overflow: 'hidden' },
  line: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The message follows the title on the same line if both fit.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingTop: 0,
  },
  action: { flexGrow: 1, minHeight: sizes.touchTarget },
}));
