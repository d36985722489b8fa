import Keyboard from 'lucide-react-native/icons/keyboard';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseStoredPoint } from '../../geometry/figures/real-vector';
import { formatPoint } from '../../geometry/results/value-format';
import {
  addDrawPoint,
  discardDrawPoints,
  commitDrawPoints,
  removeLastDrawPoint,
} from '../../store/editor/draw-actions';
import { useDisplayOptions, useEditor, useEditorStore } from '../canvas/editor-context';
import { PointSheet } from '../forms/value-sheet';
import { MathView } from '../math/math-view';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { IconButton } from '../ui/icon-button';
import { ControlRow, List } from '../ui/list';
import { useAnnouncement } from '../ui/use-announcement';
import { useIsWideLayout } from '../ui/use-is-wide-layout';
import { PanelBody, ToolPanel } from './tool-panel';

/** The texts after zero, one and two points. */
const FIRST_STAGES = [
  { instruction: 'Tap where the first vertex goes.', finishLabel: 'Finish' },
  { instruction: 'Tap the next vertex, or finish here.', finishLabel: 'Finish point' },
  { instruction: 'Tap the next vertex, or finish here.', finishLabel: 'Finish line' },
];
const POLYGON_STAGE = {
  instruction: 'Tap the first vertex to close the shape.',
  finishLabel: 'Finish shape',
};

const MAX_LISTED_POINT_COUNT = 12;

export function DrawPanel(): ReactElement {
  const store = useEditorStore();
  const pointCount = useEditor((state) => state.drawPoints.length);
  const isWide = useIsWideLayout();
  const [isTyping, setIsTyping] = useState(false);
  const { instruction, finishLabel } = FIRST_STAGES[pointCount] ?? POLYGON_STAGE;
  useAnnouncement(instruction);

  const headerControls = (
    <View style={styles.headerControls}>
      <IconButton icon={Keyboard} label="Type the next point" onPress={() => setIsTyping(true)} />
      <IconButton
        icon={Undo2}
        label="Undo last point"
        isDisabled={pointCount === 0}
        onPress={() => removeLastDrawPoint(store)}
      />
    </View>
  );
  return (
    <ToolPanel title="Draw" headerControls={headerControls}>
      <PanelBody>
        <AppText color="textMuted">{instruction}</AppText>
        <ButtonRow>
          <Button
            label="Cancel"
            variant="neutral"
            isCompact
            onPress={() => discardDrawPoints(store)}
          />
          <Button
            label={finishLabel}
            isCompact
            isDisabled={pointCount === 0}
            onPress={() => commitDrawPoints(store)}
          />
        </ButtonRow>
        {isWide && <DrawnPointList />}
      </PanelBody>
      {isTyping && (
        <PointSheet
          title={`Point ${pointCount + 1}`}
          onSubmit={(point) => addDrawPoint(store, point)}
          onClose={() => setIsTyping(false)}
        />
      )}
    </ToolPanel>
  );
}

/** The coordinates of the most recent points. */
function DrawnPointList(): ReactElement {
  const options = useDisplayOptions();
  const points = useEditor((state) => state.drawPoints);
  const firstIndex = Math.max(0, points.length - MAX_LISTED_POINT_COUNT);
  return (
    <List>
      {points.slice(firstIndex).map((point, offset) => (
        <ControlRow key={firstIndex + offset} label={`Point ${firstIndex + offset + 1}`}>
          <MathView node={formatPoint(parseStoredPoint(point), options)} fontSize={19} />
        </ControlRow>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({ headerControls: { flexDirection: 'row' } });
