import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNITS, type Unit } from '../../geometry/model/drawing';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { List } from '../ui/list';
import { SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { UNIT_LABELS } from './option-labels';

interface UnitPickerProps {
  readonly value: Unit;
  readonly onChange: (unit: Unit) => void;
}

export function UnitPicker({ value, onChange }: UnitPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Unit">
      <List>
        {UNITS.map((unit) => (
          <Touchable
            key={unit}
            role="radio"
            label={UNIT_LABELS[unit]}
            aria-checked={unit === value}
            onPress={() => onChange(unit)}
            style={styles.row}
          >
            <AppText variant="bodyMedium" style={styles.label}>
              {UNIT_LABELS[unit]}
              {unit !== 'none' && <AppText color="textMuted">{` (${unit})`}</AppText>}
            </AppText>
            {unit === value && <Icon icon={Check} color="accent" />}
          </Touchable>
        ))}
      </List>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 48 },
  label: { flex: 1 },
});
