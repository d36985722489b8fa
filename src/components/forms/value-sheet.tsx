import type { ReactElement } from 'react';

import type { StoredPoint, StoredValue } from '../../geometry/model/shape';
import type { EditOutcome } from '../../store/editor/history';
import { COORDINATE_RULE, LENGTH_RULE } from '../../store/forms/field-rules';
import { EMPTY_FIELD_VALUE, loadFieldValue } from '../../store/forms/field-value';
import type { GetStoredValue, ValueField } from '../../store/forms/value-form';
import { useServices } from '../shell/app-context';
import { Portal } from '../ui/portal';
import { FieldGrid } from './field-grid';
import { FormScrollView } from './form-scroll-view';
import { KeypadSheet } from './keypad-sheet';
import { useValueForm } from './use-value-form';

interface SheetProps<Value> {
  readonly title: string;
  /** A refusal shows in the sheet, which stays open. Otherwise `onClose` follows. */
  readonly onSubmit: (value: Value) => EditOutcome | undefined;
  readonly onClose: () => void;
}

/** Asks for a point's coordinates. It is open while it is mounted. */
export function PointSheet({
  initialPoint,
  onSubmit,
  ...sheetProps
}: SheetProps<StoredPoint> & { readonly initialPoint?: StoredPoint }): ReactElement {
  return (
    <Portal>
      <ValueSheet
        {...sheetProps}
        fields={[
          { name: 'x', label: 'x', rule: COORDINATE_RULE, initialValue: initialPoint?.x },
          { name: 'y', label: 'y', rule: COORDINATE_RULE, initialValue: initialPoint?.y },
        ]}
        onSubmit={(getValue) => onSubmit({ x: getValue('x'), y: getValue('y') })}
      />
    </Portal>
  );
}

interface LengthSheetProps extends SheetProps<StoredValue> {
  readonly label: string;
  readonly initialValue?: StoredValue;
}

/** Asks for one length. It is open while it is mounted. */
export function LengthSheet({
  label,
  initialValue,
  onSubmit,
  ...sheetProps
}: LengthSheetProps): ReactElement {
  return (
    <Portal>
      <ValueSheet
        {...sheetProps}
        fields={[{ name: 'distance', label, rule: LENGTH_RULE, initialValue }]}
        onSubmit={(getValue) => onSubmit(getValue('distance'))}
      />
    </Portal>
  );
}

interface PrefilledField extends ValueField {
  readonly initialValue: StoredValue | undefined;
}

interface ValueSheetProps extends SheetProps<GetStoredValue> {
  readonly fields: readonly [PrefilledField, ...PrefilledField[]];
}

function ValueSheet({ title, fields, onSubmit, onClose }: ValueSheetProps): ReactElement {
  const { decimalSeparator } = useServices();
  const initialValues = Object.fromEntries(
    fields.map(({ name, initialValue }) => [
      name,
      initialValue === undefined
        ? EMPTY_FIELD_VALUE
        : loadFieldValue(initialValue, decimalSeparator),
    ]),
  );
  const { fieldStates, errors, getValue, sheetProps } = useValueForm(fields, initialValues);
  return (
    <KeypadSheet
      {...sheetProps}
      title={title}
      submitLabel="Apply"
      onSubmit={getValue && (() => onSubmit(getValue))}
      onClose={onClose}
    >
      <FormScrollView>
        <FieldGrid fields={fieldStates} errors={errors} />
      </FormScrollView>
    </KeypadSheet>
  );
}
