import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';

interface StepperProps {
  /** What is counted, in lower case: the buttons read "Fewer …" and "More …". */
  readonly noun: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly onChange: (value: number) => void;
}

export function Stepper({ noun, value, min, max, onChange }: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        iconSize={18}
        label={`Fewer ${noun}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="bodyStrong"
        aria-label={`${value} ${noun}`}
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        iconSize={18}
        label={`More ${noun}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  value: { minWidth: 14, textAlign: 'center' },
}));
