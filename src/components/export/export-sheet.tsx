import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  buildExportScene,
  type ExportLayout,
  type ExportScene,
} from '../../geometry/scene/export/export-scene';
import { setExportOptions } from '../../store/export/export-actions';
import type { ExportOptions } from '../../store/export/export-options';
import { describeExportSize } from '../../store/export/size-text';
import { useDisplayOptions, useEditor, useEditorStore } from '../canvas/editor-context';
import { useCloseSheetRoute } from '../editor/use-close-sheet-route';
import { usePainter } from '../shell/app-context';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { Sheet } from '../ui/sheet';
import { SPACING } from '../ui/tokens';
import { ExportControls } from './export-controls';
import { ExportPreview } from './export-preview';
import { OutcomeBanner } from './outcome-banner';
import { useExport } from './use-export';

export function ExportSheet(): ReactElement {
  const closeSheet = useCloseSheetRoute();
  const painter = usePainter();
  const drawing = useEditor((state) => state.drawing);
  const displayOptions = useDisplayOptions();
  const store = useEditorStore();
  const options = useEditor((state) => state.exportOptions);
  const scene = useExportScene(options);
  const { destination, outcome, startExport, clearOutcome } = useExport();
  const job = { drawing, scene, options, painter };

  function changeOptions(changes: Partial<ExportOptions>): void {
    setExportOptions(store, changes);
    clearOutcome();
  }

  const footer = (
    <View style={styles.group}>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <ButtonRow>
        {options.format === 'png' && (
          <Button
            label="Save to Photos"
            variant="secondary"
            isBusy={destination === 'photos'}
            onPress={() => startExport('photos', job)}
          />
        )}
        <Button
          label="Share"
          icon={Share}
          isBusy={destination === 'share'}
          onPress={() => startExport('share', job)}
        />
      </ButtonRow>
    </View>
  );
  return (
    <Sheet title="Export" onClose={closeSheet} footer={footer}>
      <View style={styles.group}>
        <ExportPreview scene={scene} isTransparent={options.background === 'transparent'} />
        <AppText variant="caption" color="textMuted" aria-live="polite" style={styles.size}>
          {describeExportSize(scene, options, displayOptions)}
        </AppText>
        <ExportControls
          options={options}
          hasShapes={drawing.shapes.length > 0}
          onChange={changeOptions}
        />
      </View>
    </Sheet>
  );
}

function useExportScene({ area, background, hasCaption }: ExportLayout): ExportScene {
  const { measureText } = usePainter();
  const drawing = useEditor((state) => state.drawing);
  const canvasSize = useEditor((state) => state.canvasSize);
  const selectedShapeId = useEditor((state) => state.selectedShapeId);
  const displayOptions = useDisplayOptions();
  return useMemo(
    () =>
      buildExportScene(
        { drawing, canvasSize, selectedShapeId, displayOptions, measureText },
        { area, background, hasCaption },
      ),
    [
      drawing,
      canvasSize,
      selectedShapeId,
      displayOptions,
      measureText,
      area,
      background,
      hasCaption,
    ],
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  size: { textAlign: 'center' },
});
