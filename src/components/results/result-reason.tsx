import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReasonDisplay } from '../../geometry/results/result-row';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';

/** Says why a result has no value. */
export function ResultReason({ display }: { readonly display: ReasonDisplay }): ReactElement {
  const styles = useStyles();
  if (!display.isWarning) {
    return (
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {display.reason}
      </AppText>
    );
  }
  return (
    <View style={styles.warning}>
      <View>
        <Icon icon={TriangleAlert} color="warning" size={16} />
      </View>
      <AppText variant="captionMedium" color="warning" style={styles.text}>
        {display.reason}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADII.field,
    backgroundColor: colors.warningMuted,
  },
  text: { flexShrink: 1 },
}));
