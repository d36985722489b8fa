import { useMemo, useState, type ReactElement } from 'react';
import { getAnchor } from '../../geometry/editing/typed-transform';
import type { Figure } from '../../geometry/figures/figure';
import { toStoredPoint } from '../../geometry/figures/real-vector';
import { getMovableFigures, getSelectedFigure } from '../../store/editor/selectors';
import { transformShape } from '../../store/editor/transform-actions';
import {
  createTransform,
  getTransformFields,
  previewTransform,
  type TransformChoice,
} from '../../store/forms/transform-form';
import { useEditorStore } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { SegmentedControl, type Option } from '../ui/segmented-control';
import { ToggleRow } from '../ui/toggle';
import { FieldGrid } from './field-grid';
import { FormBody } from './form-body';
import { KeypadSheet } from './keypad-sheet';
import { MissingShapeSheet } from './missing-shape-sheet';
import { TransformKindPicker } from './transform-kind-picker';
import { TransformPreviewCard } from './transform-preview-card';
import { useValueForm } from './use-value-form';

const AXIS_OPTIONS: readonly Option<TransformChoice['axisKind']>[] = [
  { value: 'vertical', label: 'Vertical' },
  { value: 'horizontal', label: 'Horizontal' },
  { value: 'line', label: 'Any line' },
];

const HINTS: Readonly<Record<TransformChoice['kind'], string | null>> = {
  translate: 'A negative value moves it left or down.',
  rotate: 'Anticlockwise. A negative angle turns it clockwise.',
  reflect: null,
  scale: 'A factor between 0 and 1 makes it smaller.',
  position: 'Where its centre goes, or its first point if it has no centre.',
};

/** Moves, rotates, reflects or scales the selected shape by typed values. */
export function TransformSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const store = useEditorStore();
  // Read once, so that the preview does not transform its own result while the sheet closes.
  const [state] = useState(store.getState);
  const figure = getSelectedFigure(state);
  if (figure === null) return <MissingShapeSheet onClose={onClose} />;
  return (
    <TransformForm figure={figure} originals={getMovableFigures(state, figure)} onClose={onClose} />
  );
}

interface TransformFormProps {
  readonly figure: Figure;
  readonly originals: readonly Figure[];
  readonly onClose: () => void;
}

function TransformForm({ figure, originals, onClose }: TransformFormProps): ReactElement {
  const store = useEditorStore();
  const [choice, setChoice] = useState<TransformChoice>({
    kind: 'translate',
    axisKind: 'vertical',
  });
  const [keepOriginal, setKeepOriginal] = useState(false);
  const anchor = useMemo(() => toStoredPoint(getAnchor(figure)), [figure]);
  const form = useValueForm(getTransformFields(choice, anchor), {});
  const transform = form.getValue && createTransform(choice, anchor, form.getValue);
  const preview = transform && previewTransform(figure, originals, transform);
  const errors =
    preview?.status === 'invalid' ? [{ message: preview.message, fieldNames: [] }] : form.errors;
  const hint = HINTS[choice.kind];
  // With only their defaults, these two would leave the shape where it is.
  const isUnmoved =
    (choice.kind === 'translate' || choice.kind === 'position') &&
    form.fieldStates.every(({ text }) => text.trim() === '');

  return (
    <KeypadSheet
      {...form.sheetProps}
      title="Transform"
      isFullSize
      submitLabel="Apply"
      onSubmit={
        transform && preview?.status === 'valid' && !isUnmoved
          ? () => transformShape(store, figure.shape.id, transform, { keepOriginal })
          : null
      }
      onClose={onClose}
    >
      <FormBody
        preview={
          <TransformPreviewCard
            originals={originals}
            images={preview?.status === 'valid' && !isUnmoved ? preview.images : []}
          />
        }
      >
        <TransformKindPicker
          value={choice.kind}
          onChange={(kind) => setChoice({ ...choice, kind })}
        />
        {choice.kind === 'reflect' && (
          <SegmentedControl
            label="Mirror line"
            isStretched
            options={AXIS_OPTIONS}
            value={choice.axisKind}
            onChange={(axisKind) => setChoice({ ...choice, axisKind })}
          />
        )}
        <FieldGrid fields={form.fieldStates} errors={errors} />
        {hint !== null && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )}
        <ToggleRow label="Keep the original" isOn={keepOriginal} onChange={setKeepOriginal} />
      </FormBody>
    </KeypadSheet>
  );
}
