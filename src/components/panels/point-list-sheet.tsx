import Keyboard from 'lucide-react-native/icons/keyboard';
import { useMemo } from 'react';
import type { ReactElement } from 'react';

import { getPickablePoints } from '../../geometry/coordinates/pickable-points';
import { formatMathAsText } from '../../geometry/notation/plain-text';
import { formatMathAsSpeech } from '../../geometry/notation/speech';
import { formatPoint } from '../../geometry/results/value-format';
import { setCoordinatePick } from '../../store/editor/coordinate-actions';
import { getFigures } from '../../store/editor/selectors';
import { useDisplayOptions, useEditor, useEditorStore } from '../canvas/editor-context';
import { Button } from '../ui/button';
import { ChoiceRow } from '../ui/choice-row';
import { ListSheet } from '../ui/list-sheet';

interface PointListSheetProps {
  readonly title: string;
  readonly selectedPointId: string | null;
  readonly onOpenKeypad: () => void;
  readonly onClose: () => void;
}

/** Lists every vertex and centre, and puts the chosen one in the active Coordinates slot. */
export function PointListSheet({
  title,
  selectedPointId,
  onOpenKeypad,
  onClose,
}: PointListSheetProps): ReactElement {
  const store = useEditorStore();
  const options = useDisplayOptions();
  const figures = useEditor(getFigures);
  const points = useMemo(() => figures.flatMap((figure) => getPickablePoints(figure)), [figures]);
  return (
    <ListSheet
      title={title}
      items={points}
      getKey={(point) => point.id}
      header={
        <Button
          label="Type coordinates"
          icon={Keyboard}
          variant="secondary"
          isCompact
          onPress={onOpenKeypad}
        />
      }
      renderRow={(point) => {
        const coordinates = formatPoint(point.position, options);
        return (
          <ChoiceRow
            label={`${point.name} ${formatMathAsText(coordinates)}`}
            spokenLabel={`${point.name} ${formatMathAsSpeech(coordinates)}, ${point.description}`}
            description={point.description}
            isSelected={point.id === selectedPointId}
            onPress={() => {
              onClose();
              setCoordinatePick(store, { kind: 'shape', pointId: point.id });
            }}
          />
        );
      }}
      emptyMessage="An example figure has no fixed points. Give it more measurements, or type the coordinates."
      onClose={onClose}
    />
  );
}
