import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, type ReactElement } from 'react';
import { resolveFigure } from '../../geometry/figures/resolve-figures';
import { createExampleShape } from '../../geometry/formulas/example-shape';
import type { ShapeParameters } from '../../geometry/formulas/shape-parameters';
import type { Shape } from '../../geometry/model/shape';
import { getShapeDefinition } from '../../geometry/shapes/definitions';
import { addShape } from '../../store/editor/add-actions';
import type { EditOutcome } from '../../store/editor/history';
import { editShape } from '../../store/editor/shape-actions';
import { getParameterChanges } from '../../store/forms/parameter-form';
import { useEditorStore } from '../canvas/editor-context';
import { SegmentedControl } from '../ui/segmented-control';
import { TextButton } from '../ui/text-button';
import { FieldGrid } from './field-grid';
import { FormBody } from './form-body';
import { FormStatus } from './form-status';
import { KeypadSheet } from './keypad-sheet';
import { SolutionPreview } from './solution-preview';
import { useFormLayout } from './use-form-layout';
import { useParameterForm } from './use-parameter-form';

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
  const form = useParameterForm(baseShape, isNew, parameters);
  const { evaluation, variant, isShowingMore, sheetProps } = form;
  const { previewHeight, tallPreviewHeight } = useFormLayout();
  const hasVariants = parameters.variants.length > 0;
  const placeholderFigure = useMemo(
    () => resolveFigure(createExampleShape(baseShape.type, variant)),
    [baseShape.type, variant],
  );

  function submitShape(shape: Shape): EditOutcome {
    const changes = getParameterChanges(shape);
    return isNew
      ? addShape(store, { type: shape.type, transform: shape.transform, ...changes })
      : editShape(store, shape.id, changes);
  }
  const { chosenFigure, errors } = evaluation;

  return (
    <KeypadSheet
      {...sheetProps}
      title={getShapeDefinition(baseShape.type).title}
      isFullSize
      submitLabel={isNew ? 'Place' : 'Save'}
      onSubmit={
        evaluation.isSubmittable && chosenFigure ? () => submitShape(chosenFigure.shape) : null
      }
      onClose={onClose}
    >
      <FormBody
        preview={
          <>
            <SolutionPreview
              evaluation={evaluation}
              placeholderFigure={placeholderFigure}
              focusedKey={sheetProps.focus.name}
              height={hasVariants ? previewHeight : tallPreviewHeight}
              onChoose={form.setSolutionIndex}
            />
            <FormStatus tone={STATUS_TONES[evaluation.status]} text={evaluation.statusText} />
          </>
        }
      >
        <FieldGrid fields={form.primaryFields} errors={errors} />
        {hasVariants && (
          <SegmentedControl
            label="Kind"
            isStretched
            options={[
              { value: null, label: 'Any' },
              ...parameters.variants.map(({ key, label }) => ({ value: key, label })),
            ]}
            value={variant}
            onChange={form.setVariant}
          />
        )}

        {parameters.quantities.some(({ isPrimary }) => !isPrimary) && (
          <TextButton
            label={parameters.moreCaption}
            icon={isShowingMore ? ChevronUp : ChevronDown}
            aria-expanded={isShowingMore}
            onPress={form.toggleSecondaryFields}
          />
        )}
        <FieldGrid fields={form.secondaryFields} errors={errors} />
      </FormBody>
    </KeypadSheet>
  );
}
