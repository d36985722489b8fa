import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../ui/theme';
import { RADII, SHADOWS } from '../ui/tokens';

/** The surface of a control that floats over the canvas. */
export function FloatingCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
