import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from './choice-row';
import { List } from './list';
import { Portal } from './portal';
import { Sheet } from './sheet';

export interface Choice {
  readonly label: string;
  readonly description: string;
}

interface ChoiceSheetProps<Value extends string> {
  readonly title: string;
  readonly values: readonly Value[];
  readonly choices: Readonly<Record<Value, Choice>>;
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
  /** Called on dismissal, and before `onSelect`. */
  readonly onClose: () => void;
}

/** A sheet of exclusive choices, open while it is mounted. */
export function ChoiceSheet<Value extends string>({
  title,
  values,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Portal>
      <Sheet title={title} onClose={onClose}>
        <View role="radiogroup" aria-label={title}>
          <List>
            {values.map((value) => (
              <ChoiceRow
                key={value}
                label={choices[value].label}
                description={choices[value].description}
                isSelected={value === selectedValue}
                onPress={() => {
                  onClose();
                  onSelect(value);
                }}
              />
            ))}
          </List>
        </View>
      </Sheet>
    </Portal>
  );
}
