import { useState, type ReactElement } from 'react';
import { getSides, type EdgeSide } from '../../geometry/editing/setups';
import type { Figure, LineEdge } from '../../geometry/figures/figure';
import { getRealDistance } from '../../geometry/figures/real-vector';
import type { DisplayOptions } from '../../geometry/model/display-options';
import { isRegion } from '../../geometry/model/shape';
import { formatMathAsText } from '../../geometry/notation/plain-text';
import { getPartRejectionReason } from '../../geometry/regions/region-support';
import { createValueContent } from '../../geometry/scene/labels/label-text';
import { toggleRegionPart } from '../../store/editor/combine-actions';
import { getSideTitle } from '../../store/editor/figure-labels';
import { getFigures } from '../../store/editor/selectors';
import { addSemicircle } from '../../store/editor/setup-actions';
import { useDisplayOptions, useEditor, useEditorStore } from '../canvas/editor-context';
import { ShapeRow } from '../editor/shape-row';
import { ActionRow } from '../ui/list';
import { ListSheet } from '../ui/list-sheet';
import { SegmentedControl } from '../ui/segmented-control';
import type { PartFigure } from './use-part-figures';

const SIDE_OPTIONS = [
  { value: 'outside', label: 'Outside' },
  { value: 'inside', label: 'Inside' },
] as const;

interface PartListSheetProps {
  readonly parts: readonly PartFigure[];
  readonly onClose: () => void;
}

/** Lists the shapes that are not parts yet. One that cannot be a part shows the reason. */
export function PartListSheet({ parts, onClose }: PartListSheetProps): ReactElement {
  const store = useEditorStore();
  const candidates = useEditor(getFigures).filter(
    ({ shape }) => !isRegion(shape) && !parts.some(({ figure }) => figure.shape === shape),
  );
  return (
    <ListSheet
      title="Pick a shape"
      items={candidates}
      getKey={(figure) => figure.shape.id}
      renderRow={(figure) => (
        <ShapeRow
          figure={figure}
          isSelected={false}
          refusal={getPartRejectionReason(figure)}
          onPress={() => {
            onClose();
            toggleRegionPart(store, figure.shape.id);
          }}
        />
      )}
      emptyMessage="Every shape is already a part."
      onClose={onClose}
    />
  );
}

interface SemicircleSheetProps {
  readonly figure: Figure;
  readonly onClose: () => void;
}

export function SemicircleSheet({ figure, onClose }: SemicircleSheetProps): ReactElement {
  const store = useEditorStore();
  const options = useDisplayOptions();
  const [side, setSide] = useState<EdgeSide>('outside');
  return (
    <ListSheet
      title="Semicircle on a side"
      items={getSides(figure).map((edge, index) => ({ edge, index }))}
      getKey={({ index }) => String(index)}
      header={
        <SegmentedControl
          label="Direction"
          isStretched
          options={SIDE_OPTIONS}
          value={side}
          onChange={setSide}
        />
      }
      renderRow={({ edge, index }) => (
        <ActionRow
          label={getSideTitle(figure, index)}
          description={formatEdgeLength(edge, options)}
          hasChevron
          onPress={() => {
            onClose();
            addSemicircle(store, figure.shape.id, index, side);
          }}
        />
      )}
      emptyMessage="This shape has no straight sides."
      onClose={onClose}
    />
  );
}

function formatEdgeLength({ start, end }: LineEdge, options: DisplayOptions): string {
  const content = createValueContent(getRealDistance(start, end), 'length', options);
  return `Length ${formatMathAsText(content)}`;
}
