import Crosshair from 'lucide-react-native/icons/crosshair';
import Eraser from 'lucide-react-native/icons/eraser';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPointPairRows } from '../../geometry/coordinates/point-pair-rows';
import {
  clearCoordinatePicks,
  resolveCoordinatePick,
  setActivePickIndex,
  setCoordinatePick,
} from '../../store/editor/coordinate-actions';
import type { PickIndex } from '../../store/editor/editor-state';
import { isDrawingEmpty } from '../../store/editor/selectors';
import { useDisplayOptions, useEditor, useEditorStore } from '../canvas/editor-context';
import { PointSheet } from '../forms/value-sheet';
import { NumberFormatControl } from '../options/number-format-control';
import { ResultRowList } from '../results/result-row-list';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { IconButton } from '../ui/icon-button';
import { SPACING } from '../ui/tokens';
import { PanelMessage } from './panel-message';
import { PickSlot } from './pick-slot';
import { PointListSheet } from './point-list-sheet';
import { PanelBody, ToolPanel } from './tool-panel';

const SLOT_LABELS = ['From', 'To'] as const;
const ORDINALS = ['first', 'second'] as const;

type PickSheet = 'list' | 'keypad';

export function CoordinatesPanel(): ReactElement {
  const store = useEditorStore();
  const options = useDisplayOptions();
  const from = useEditor((state) => resolveCoordinatePick(state, 0));
  const to = useEditor((state) => resolveCoordinatePick(state, 1));
  const activeIndex = useEditor((state) => state.activePickIndex);
  const activePick = useEditor((state) => state.coordinatePicks[state.activePickIndex]);
  const isEmpty = useEditor(isDrawingEmpty);
  const [openSheet, setOpenSheet] = useState<PickSheet | null>(null);
  const rows = useMemo(
    () => from && to && getPointPairRows(from.position, to.position, options),
    [from, to, options],
  );

  function pressSlot(index: PickIndex): void {
    if (index === activeIndex) setOpenSheet(isEmpty ? 'keypad' : 'list');
    else setActivePickIndex(store, index);
  }

  const slots = (
    <View style={styles.slots}>
      {([0, 1] as const).map((index) => (
        <PickSlot
          key={index}
          label={SLOT_LABELS[index]}
          point={index === 0 ? from : to}
          isActive={index === activeIndex}
          onPress={() => pressSlot(index)}
        />
      ))}
    </View>
  );
  const clearButton = (
    <IconButton
      icon={Eraser}
      iconSize={20}
      color="textMuted"
      label="Clear the points"
      onPress={() => clearCoordinatePicks(store)}
    />
  );
  const sheetTitle = `${SLOT_LABELS[activeIndex]} point`;

  return (
    <ToolPanel title="Coordinates" headerControls={(from ?? to) && clearButton}>
      <PanelBody>
        {slots}
        {rows ? (
          <>
            <ResultRowList rows={rows} />
            <NumberFormatControl isStretched />
          </>
        ) : (
          <PickPrompt index={activeIndex} onOpenSheet={setOpenSheet} />
        )}
      </PanelBody>
      {openSheet === 'list' && (
        <PointListSheet
          title={sheetTitle}
          selectedPointId={activePick?.kind === 'shape' ? activePick.pointId : null}
          onOpenKeypad={() => setOpenSheet('keypad')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'keypad' && (
        <PointSheet
          title={sheetTitle}
          initialPoint={activePick?.kind === 'typed' ? activePick.point : undefined}
          onSubmit={(point) => {
            setCoordinatePick(store, { kind: 'typed', point });
            return undefined;
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ToolPanel>
  );
}

interface PickPromptProps {
  readonly index: PickIndex;
  readonly onOpenSheet: (sheet: PickSheet) => void;
}

function PickPrompt({ index, onOpenSheet }: PickPromptProps): ReactElement {
  const isEmpty = useEditor(isDrawingEmpty);
  return (
    <PanelMessage
      icon={Crosshair}
      title={`${isEmpty ? 'Type' : 'Tap'} the ${ORDINALS[index]} point`}
      message="Two points give their distance, midpoint, slope and line."
    >
      <ButtonRow>
        {!isEmpty && (
          <Button
            label="From a list"
            variant="secondary"
            isCompact
            onPress={() => onOpenSheet('list')}
          />
        )}
        <Button
          label="Type it"
          variant="secondary"
          isCompact
          onPress={() => onOpenSheet('keypad')}
        />
      </ButtonRow>
    </PanelMessage>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
