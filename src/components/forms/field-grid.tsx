import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormError } from '../../store/forms/field-value';
import { FieldError } from '../ui/field-error';
import { SPACING } from '../ui/tokens';
import { useRevealedRef } from './form-scroll-view';
import { MathField } from './math-field';
import { useMathForm, type MathFieldState } from './math-form-context';
import { useFormLayout } from './use-form-layout';

const MAX_THREE_COLUMN_LABEL_LENGTH = 13;

interface FieldGridProps {
  readonly fields: readonly MathFieldState[];
  readonly errors: readonly FormError[];
}

/** Rows of math fields, each followed by its errors. */
export function FieldGrid({ fields, errors }: FieldGridProps): ReactElement {
  const columnCount = Math.min(getColumnCount(fields), useFormLayout().maxColumnCount);
  const rows = Array.from({ length: Math.ceil(fields.length / columnCount) }, (_, rowIndex) =>
    fields.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <>
      {rows.map((rowFields, rowIndex) => (
        <FieldRow key={rowIndex} fields={rowFields} errors={errors} />
      ))}
    </>
  );
}

function getColumnCount(fields: readonly MathFieldState[]): number {
  const hasShortLabels = fields.every(({ label }) => label.length <= MAX_THREE_COLUMN_LABEL_LENGTH);
  return hasShortLabels && fields.length !== 4 ? 3 : 2;
}

function FieldRow({ fields, errors }: FieldGridProps): ReactElement {
  const { focus } = useMathForm();
  const rowErrors = errors.filter((error) =>
    fields.some(({ name }) => name === getErrorFieldName(error, focus.name)),
  );
  const focusedField = fields.find(({ name }) => name === focus.name);
  const rowRef = useRevealedRef(focusedField ? `${focusedField.name} ${focusedField.text}` : null);
  return (
    <View ref={rowRef} collapsable={false}>
      <View style={styles.row}>
        {fields.map((field) => (
          <MathField
            key={field.name}
            field={field}
            isInvalid={errors.some(({ fieldNames }) => fieldNames.includes(field.name))}
          />
        ))}
      </View>
      {rowErrors.map(({ message }, index) => (
        <FieldError key={index} message={message} />
      ))}
    </View>
  );
}

/** An error shows under the focused field if that is at fault, or if it names no field. */
function getErrorFieldName({ fieldNames }: FormError, focusedName: string): string {
  return fieldNames.includes(focusedName)
    ? focusedName
    : (fieldNames[fieldNames.length - 1] ?? focusedName);
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm } });
