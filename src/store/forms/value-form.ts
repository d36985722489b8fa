import type { StoredValue } from '../../geometry/model/shape';
import { validateField } from './field-rules';
import type { FieldRule } from './field-rules';
import { EMPTY_FIELD_VALUE, isHalfTyped } from './field-value';
import type { FieldValue, FormError, InputOptions } from './field-value';

export interface ValueField {
  readonly name: string;
  readonly label: string;
  readonly rule: FieldRule;
  /** The value of the field while it is empty. A field without one is required. */
  readonly defaultValue?: StoredValue;
}

export type FieldValues = Record<string, FieldValue>;

/** Returns the value of one of the form's fields. */
export type GetStoredValue = (name: string) => StoredValue;

export interface ValueFormEvaluation {
  readonly errors: readonly FormError[];
  /** Null until every field has a valid value. */
  readonly getValue: GetStoredValue | null;
}

/** Validates a form of independent fields. `typingName` is the field that is being typed in. */
export function evaluateValueForm(
  fields: readonly ValueField[],
  values: FieldValues,
  options: InputOptions,
  typingName: string | null,
): ValueFormEvaluation {
  const errors: FormError[] = [];
  const storedValues = new Map<string, StoredValue>();
  for (const { name, rule, defaultValue } of fields) {
    const field = values[name] ?? EMPTY_FIELD_VALUE;
    const reading = validateField(field, rule, options);
    if (reading.status === 'valid') storedValues.set(name, reading.storedValue);
    if (reading.status === 'empty' && defaultValue !== undefined) {
      storedValues.set(name, defaultValue);
    }
    if (reading.status !== 'invalid') continue;
    if (name === typingName && isHalfTyped(field.text, rule.dimension, options)) continue;
    errors.push({ message: reading.message, fieldNames: [name] });
  }
  function getValue(name: string): StoredValue {
    const value = storedValues.get(name);
    if (value === undefined) throw new Error(`The form has no field with name "${name}".`);
    return value;
  }
  return { errors, getValue: storedValues.size === fields.length ? getValue : null };
}
