import { useState, type ReactElement } from 'react';
import { formatDecimal } from '../../geometry/format/decimal';
import { getUnitFactor } from '../../geometry/input/units';
import type { Unit } from '../../geometry/model/drawing';
import { MAX_PRECISION } from '../../geometry/model/limits';
import { setUnit } from '../../store/editor/drawing-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { UNIT_LABELS } from '../options/option-labels';
import { UnitPicker } from '../options/unit-picker';
import { useServices } from '../shell/app-context';
import { ActionMenu } from '../ui/action-menu';
import { Portal } from '../ui/portal';
import { Sheet } from '../ui/sheet';

/** Picks the drawing's unit, then asks whether to convert when both units have a size. */
export function UnitSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const store = useEditorStore();
  const { decimalSeparator } = useServices();
  const unit = useEditor((state) => state.drawing.unit);
  const hasShapes = useEditor((state) => state.drawing.shapes.length > 0);
  const [targetUnit, setTargetUnit] = useState<Unit | null>(null);

  function selectUnit(selectedUnit: Unit): void {
    if (hasShapes && selectedUnit !== unit && selectedUnit !== 'none' && unit !== 'none') {
      setTargetUnit(selectedUnit);
      return;
    }
    onClose();
    setUnit(store, selectedUnit, 'keep');
  }

  if (targetUnit === null) {
    return (
      <Portal>
        <Sheet title="Unit" onClose={onClose}>
          <UnitPicker value={unit} onChange={selectUnit} />
        </Sheet>
      </Portal>
    );
  }

  const factor = formatDecimal(getUnitFactor(unit, targetUnit, 'length'), {
    precision: MAX_PRECISION,
    decimalSeparator,
  });
  return (
    <ActionMenu
      title={`Change to ${UNIT_LABELS[targetUnit].toLowerCase()}`}
      onClose={onClose}
      actions={[
        {
          label: 'Convert the lengths',
          description: `1 ${unit} becomes ${factor.isRounded ? 'about ' : ''}${factor.text} ${targetUnit}`,
          hasChevron: true,
          onPress: () => setUnit(store, targetUnit, 'convert'),
        },
        {
          label: 'Keep the numbers',
          description: `1 ${unit} becomes 1 ${targetUnit}`,
          hasChevron: true,
          onPress: () => setUnit(store, targetUnit, 'keep'),
        },
      ]}
    />
  );
}
