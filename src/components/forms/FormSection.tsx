import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface FormSectionProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function FormSection({ icon, title, children }: FormSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.section}>
      <View style={styles.header}>
        <Icon icon={icon} color="accent" />
        <AppText role="heading" variant="section" style={styles.titles}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

interface CollapsibleSectionProps extends FormSectionProps {
  summary: string;
  /** Expands the section, so that an error never stays hidden. */
  hasError?: boolean;
}

/** Renders `children` only while expanded. It starts collapsed. */
export function CollapsibleSection({
  icon,
  title,
  summary,
  hasError = false,
  children,
}: CollapsibleSectionProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <Card style={styles.section}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => {
          setIsExpanded(!isExpanded);
        }}
        style={[styles.header, styles.toggle]}
      >
        <Icon icon={icon} color="accent" />
        <View style={styles.titles}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {summary}
          </AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondary" />
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing, radii }) => ({
  section: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  toggle: { margin: -spacing.lg, padding: spacing.lg, borderRadius: radii.card },
  titles: { flex: 1 },
}));
