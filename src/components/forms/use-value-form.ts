import { useForm, useWatch } from 'react-hook-form';
import { parseStoredValue } from '../../geometry/input/stored-value';
import { createTypedValue } from '../../store/forms/field-value';
import {
  evaluateValueForm,
  type FieldValues,
  type ValueField,
  type ValueFormEvaluation,
} from '../../store/forms/value-form';
import { useDisplayOptions } from '../canvas/editor-context';
import type { KeypadFormProps } from './keypad-sheet';
import type { MathFieldState } from './math-form-context';
import { focusNextField, useFieldFocus } from './use-field-focus';

interface ValueForm extends ValueFormEvaluation {
  readonly fieldStates: readonly MathFieldState[];
  readonly sheetProps: KeypadFormProps;
}

/** The state of a form of independent fields. `fields` can change; typed text is kept by name. */
export function useValueForm(
  fields: readonly [ValueField, ...ValueField[]],
  initialValues: FieldValues,
): ValueForm {
  const options = useDisplayOptions();
  const { control, setValue, formState } = useForm({ defaultValues: { values: initialValues } });
  const values = useWatch({ control, name: 'values' });
  const storedFocus = useFieldFocus(fields[0].name);
  const focusedField = fields.find(({ name }) => name === storedFocus.name) ?? fields[0];
  const focus = { ...storedFocus, name: focusedField.name };

  function getFieldState({ name, label, rule, defaultValue }: ValueField): MathFieldState {
    return {
      name,
      label,
      dimension: rule.dimension,
      text: values[name]?.text ?? '',
      impliedValue: defaultValue === undefined ? null : parseStoredValue(defaultValue),
    };
  }
  return {
    ...evaluateValueForm(fields, values, options, focus.typingName),
    fieldStates: fields.map(getFieldState),
    sheetProps: {
      focus,
      focusedField: getFieldState(focusedField),
      isDirty: formState.isDirty,
      isLastField: focusedField === fields[fields.length - 1],
      onChangeText: (name, text) =>
        setValue('values', { ...values, [name]: createTypedValue(text) }, { shouldDirty: true }),
      onNext: () =>
        focusNextField(
          focus,
          fields.map(({ name }) => name),
        ),
    },
  };
}
