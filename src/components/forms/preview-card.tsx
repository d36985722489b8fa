import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../ui/theme';
import { RADII } from '../ui/tokens';

interface PreviewCardProps {
  readonly isSelected?: boolean;
  readonly children: ReactNode;
}

/** The background and border around a form's figure. */
export function PreviewCard({ isSelected = false, children }: PreviewCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {children}
      <View style={[styles.border, isSelected && styles.selected]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.canvasBackground },
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
}));
