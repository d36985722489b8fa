import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { OVERLAY_KEYS } from '../../geometry/model/shape';
import { isDrawingEmpty } from '../../store/editor/selectors';
import { useEditor, useCommittedFigure } from '../canvas/editor-context';
import { ShapesSheet } from '../editor/shapes-sheet';
import { useOpenSheetRoute } from '../editor/use-open-sheet-route';
import { Button } from '../ui/button';
import { List } from '../ui/list';
import { OverlayRow } from './overlay-row';
import { PanelMessage } from './panel-message';
import { PanelBody, ToolPanel } from './tool-panel';

export function OverlaysPanel(): ReactElement {
  const figure = useCommittedFigure();
  return (
    <ToolPanel title="Overlays">
      <PanelBody>
        {figure === null ? (
          <NoSelectionMessage />
        ) : (
          <List>
            {OVERLAY_KEYS.map((key) => (
              <OverlayRow key={key} figure={figure} overlayKey={key} />
            ))}
          </List>
        )}
      </PanelBody>
    </ToolPanel>
  );
}

function NoSelectionMessage(): ReactElement {
  const openSheetRoute = useOpenSheetRoute();
  const isEmpty = useEditor(isDrawingEmpty);
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <PanelMessage
      icon={Layers}
      title={isEmpty ? 'No shapes yet' : 'Tap a shape'}
      message="Overlays show a shape’s altitudes, medians, bisectors, circles and axes of symmetry."
    >
      <Button
        label={isEmpty ? 'Add a shape' : 'Choose from a list'}
        variant="secondary"
        isCompact
        onPress={() => (isEmpty ? openSheetRoute('add-shape') : setIsListOpen(true))}
      />
      {isListOpen && <ShapesSheet onClose={() => setIsListOpen(false)} />}
    </PanelMessage>
  );
}
