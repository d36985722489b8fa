import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { createExampleShape } from '../../geometry/formulas/example-shape';
import type { ShapeParameters } from '../../geometry/formulas/shape-parameters';
import { getQuantityLabel } from '../../geometry/formulas/symbols';
import type { Shape } from '../../geometry/model/shape';
import { getShapeDefinition } from '../../geometry/shapes/definitions';
import { addShape } from '../../store/editor/add-actions';
import type { EditOutcome } from '../../store/editor/history';
import { editShape } from '../../store/editor/shape-actions';
import {
  evaluateParameterForm,
  getParameterChanges,
  loadParameterValues,
  replaceGiven,
} from '../../store/forms/parameter-form';
import { useDisplayOptions, useEditorStore } from '../canvas/editor-context';
import { SegmentedControl } from '../ui/segmented-control';
import { TextButton } from '../ui/text-button';
import { FieldGrid } from './field-grid';
import { FormBody } from './form-body';
import { FormStatus } from './form-status';
import { KeypadSheet } from './keypad-sheet';
import type { MathFieldState } from './math-field';
import { SolutionPreview } from './solution-preview';
import { focusNextField, useFieldFocus } from './use-field-focus';

const STATUS_TONES = {
  empty: 'prompt',
  underdetermined: 'prompt',
  solved: 'success',
  invalid: 'prompt',
} as const;

interface ParameterSheetProps {
  /** The shape being edited, or a blank one of the chosen type. */
  readonly baseShape: Shape;
  readonly isNew: boolean;
  readonly parameters: ShapeParameters;
  readonly onClose: () => void;
}

/** The form of a shape that is solved from any of its measurements. */
export function ParameterSheet({
  baseShape,
  isNew,
  parameters,
  onClose,
}: ParameterSheetProps): ReactElement {
  const store = useEditorStore();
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
  const placeholderFigure = useMemo(
    () => resolveFigure(createExampleShape(baseShape.type, variant)),
    [baseShape.type, variant],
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
  const furtherFields = fields.filter((field) => !field.isPrimary);
  // A field that has text or the focus is never hidden.
  const visibleFurtherFields = furtherFields.filter(
    ({ name, text }) => isShowingMore || text !== '' || name === focus.name,
  );
  const visibleNames = [...primaryFields, ...visibleFurtherFields].map(({ name }) => name);
  const focusedField = fields.find(({ name }) => name === focus.name);
  if (!focusedField) throw new Error(`${baseShape.type} has no quantity "${focus.name}".`);

  function toggleFurtherFields(): void {
    const target = (isShowingMore ? primaryFields : furtherFields).find(({ text }) => text === '');
    if (target) focus.moveFocus(target.name);
    setIsShowingMore(!isShowingMore);
  }
  function submitShape(shape: Shape): EditOutcome {
    const changes = getParameterChanges(shape);
    return isNew
      ? addShape(store, { type: shape.type, transform: shape.transform, ...changes })
      : editShape(store, shape.id, changes);
  }
  const { chosenFigure, errors } = evaluation;

  return (
    <KeypadSheet
      title={getShapeDefinition(baseShape.type).title}
      isFullSize
      focus={focus}
      focusedField={focusedField}
      isDirty={formState.isDirty}
      submitLabel={isNew ? 'Place' : 'Save'}
      onSubmit={
        evaluation.isSubmittable && chosenFigure ? () => submitShape(chosenFigure.shape) : null
      }
      onChangeText={(key, text) =>
        setValue('givens', replaceGiven(givens, key, text), { shouldDirty: true })
      }
      onNext={() => focusNextField(focus, visibleNames)}
      onClose={onClose}
    >
      <FormBody
        preview={
          <>
            <SolutionPreview
              evaluation={evaluation}
              placeholderFigure={placeholderFigure}
              focusedKey={focus.name}
              onChoose={(index) => setValue('solutionIndex', index, { shouldDirty: true })}
            />
            <FormStatus tone={STATUS_TONES[evaluation.status]} text={evaluation.statusText} />
          </>
        }
      >
        <FieldGrid fields={primaryFields} errors={errors} />
        {parameters.variants.length > 0 && (
          <SegmentedControl
            label="Kind"
            isStretched
            options={[
              { value: null, label: 'Any' },
              ...parameters.variants.map(({ key, label }) => ({ value: key, label })),
            ]}
            value={variant}
            onChange={(value) => setValue('variant', value, { shouldDirty: true })}
          />
        )}

        {furtherFields.length > 0 && (
          <TextButton
            label={parameters.moreCaption}
            icon={isShowingMore ? ChevronUp : ChevronDown}
            aria-expanded={isShowingMore}
            onPress={toggleFurtherFields}
          />
        )}
        <FieldGrid fields={visibleFurtherFields} errors={errors} />
      </FormBody>
    </KeypadSheet>
  );
}
