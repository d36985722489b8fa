import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ShapeParameters } from '../../geometry/formulas/shape-parameters';
import { getQuantityLabel } from '../../geometry/formulas/symbols';
import type { Shape } from '../../geometry/model/shape';
import {
  evaluateParameterForm,
  loadParameterValues,
  replaceGiven,
  type ParameterEvaluation,
} from '../../store/forms/parameter-form';
import { useDisplayOptions } from '../canvas/editor-context';
import type { KeypadFormProps } from './keypad-sheet';
import type { MathFieldState } from './math-form-context';
import { focusNextField, useFieldFocus } from './use-field-focus';

interface ParameterForm {
  readonly evaluation: ParameterEvaluation;
  readonly variant: string | null;
  readonly primaryFields: readonly MathFieldState[];
  /** Those of the other fields that are visible. */
  readonly secondaryFields: readonly MathFieldState[];
  readonly isShowingMore: boolean;
  readonly sheetProps: KeypadFormProps;
  readonly toggleSecondaryFields: () => void;
  readonly setVariant: (variant: string | null) => void;
  readonly setSolutionIndex: (solutionIndex: number) => void;
}

/** The state of a form of givens. `baseShape` is the edited shape, or a blank one when `isNew`. */
export function useParameterForm(
  baseShape: Shape,
  isNew: boolean,
  parameters: ShapeParameters,
): ParameterForm {
  const options = useDisplayOptions();
  const { quantities } = parameters;
  const { control, setValue, formState } = useForm({
    defaultValues: loadParameterValues(baseShape, options.decimalSeparator),
  });
  const [givens, variant, solutionIndex] = useWatch({
    control,
    name: ['givens', 'variant', 'solutionIndex'],
  });
  const firstQuantity = quantities.find(({ key }) => key in baseShape.givens) ?? quantities[0];
  const focus = useFieldFocus(firstQuantity?.key ?? '');
  const [isShowingMore, setIsShowingMore] = useState(false);

  const evaluation = useMemo(
    () =>
      evaluateParameterForm(
        { givens, variant, solutionIndex },
        { baseShape, isNew, quantities, options },
        focus.typingName,
      ),
    [givens, variant, solutionIndex, baseShape, isNew, quantities, options, focus.typingName],
  );

  const fields = quantities.map((quantity): MathFieldState & { isPrimary: boolean } => ({
    name: quantity.key,
    label: getQuantityLabel(parameters, quantity, baseShape.vertexNames),
    dimension: quantity.dimension,
    text: givens.find(({ key }) => key === quantity.key)?.text ?? '',
    impliedValue: evaluation.getImpliedValue(quantity.key),
    isPrimary: quantity.isPrimary,
  }));
  const primaryFields = fields.filter((field) => field.isPrimary);
  const secondaryFields = fields.filter((field) => !field.isPrimary);
  // A field that has text or the focus is never hidden.
  const visibleSecondaryFields = secondaryFields.filter(
    ({ name, text }) => isShowingMore || text !== '' || name === focus.name,
  );
  const visibleNames = [...primaryFields, ...visibleSecondaryFields].map(({ name }) => name);
  const focusedField = fields.find(({ name }) => name === focus.name);
  if (!focusedField) throw new Error(`${baseShape.type} has no quantity "${focus.name}".`);

  function toggleSecondaryFields(): void {
    const target = (isShowingMore ? primaryFields : secondaryFields).find(
      ({ text }) => text === '',
    );
    if (target) focus.moveFocus(target.name);
    setIsShowingMore(!isShowingMore);
  }

  return {
    evaluation,
    variant,
    primaryFields,
    secondaryFields: visibleSecondaryFields,
    isShowingMore,
    toggleSecondaryFields,
    setVariant: (value) => setValue('variant', value, { shouldDirty: true }),
    setSolutionIndex: (value) => setValue('solutionIndex', value, { shouldDirty: true }),
    sheetProps: {
      focus,
      focusedField,
      isDirty: formState.isDirty,
      onChangeText: (key, text) =>
        setValue('givens', replaceGiven(givens, key, text), { shouldDirty: true }),
      onNext: () => focusNextField(focus, visibleNames),
    },
  };
}
