import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './app-text';
import { Backdrop } from './backdrop';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

const MAX_DIALOG_WIDTH = 360;

interface DialogProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A centred card. Render it in a `Portal`. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Backdrop alignment="center" onClose={onClose}>
      <View role="dialog" aria-label={title} style={styles.card}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Backdrop>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexShrink: 1,
    width: '88%',
    maxWidth: MAX_DIALOG_WIDTH,
    marginBottom: SPACING.sm,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.surfaceEdge,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.screen },
}));
