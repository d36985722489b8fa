import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../ui/app-text';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';

const MAX_COLUMN_WIDTH = 320;

interface StatusMessageProps {
  readonly illustration: ReactElement;
  readonly title: string;
  readonly message: string;
  /** The buttons that say what to do next. */
  readonly children?: ReactNode;
}

/** An empty or error state that fills its parent, and scrolls when it does not fit. */
export function StatusMessage({
  illustration,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {illustration}
      <View style={styles.column}>
        <AppText role="heading" variant="title" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      </View>
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl + SPACING.lg,
  },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, gap: SPACING.sm },
  text: { textAlign: 'center' },
}));
