import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { useAnnouncement } from '../ui/use-announcement';

interface PanelMessageProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  readonly isWarning?: boolean;
  /** Buttons for the next step. */
  readonly children?: ReactNode;
}

/** Says why a panel has nothing to show yet, and what to do next. */
export function PanelMessage({
  icon,
  title,
  message,
  isWarning = false,
  children,
}: PanelMessageProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={[styles.card, isWarning && styles.warningCard]}>
      <View style={styles.row}>
        <Icon icon={icon} color={isWarning ? 'warning' : 'accent'} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={isWarning ? 'warning' : 'text'}>
            {title}
          </AppText>
          <AppText variant="caption" color={isWarning ? 'warning' : 'textMuted'}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.field,
  },
  warningCard: { backgroundColor: colors.warningMuted },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
}));
