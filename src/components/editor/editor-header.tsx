import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { removeLastDrawPoint } from '../../store/editor/draw-actions';
import type { HistoryEntry } from '../../store/editor/editor-state';
import { redo, undo } from '../../store/editor/history';
import { closePanel } from '../../store/editor/selection-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { createThemedStyles } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { EditorMenu, type MenuPage } from './editor-menu';
import { useOpenSheetRoute } from './use-open-sheet-route';

export function EditorHeader(): ReactElement {
  const styles = useStyles();
  const store = useEditorStore();
  const router = useRouter();
  const openSheetRoute = useOpenSheetRoute();
  const { top, left, right } = useSafeAreaInsets();
  const title = useEditor((state) => state.drawing.title);
  const hasDrawPoints = useEditor((state) => state.drawPoints.length > 0);
  const undoLabel = useEditor((state) =>
    hasDrawPoints ? 'Last point' : getLastLabel(state.undoStack),
  );
  const redoLabel = useEditor((state) => getLastLabel(state.redoStack));
  const [menuPage, setMenuPage] = useState<MenuPage | null>(null);

  function leaveDrawing(): void {
    // Closing the Draw tool keeps the points tapped so far.
    closePanel(store);
    router.dismissTo('/');
  }

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        <IconButton icon={ChevronLeft} label="Back" onPress={leaveDrawing} />
        <Touchable
          label={title}
          accessibilityHint="Renames the drawing"
          onPress={() => setMenuPage('rename')}
          style={styles.title}
        >
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </AppText>
        </Touchable>
        <IconButton
          icon={Undo2}
          label="Undo"
          accessibilityHint={undoLabel}
          isDisabled={undoLabel === undefined}
          onPress={() => (hasDrawPoints ? removeLastDrawPoint(store) : undo(store))}
        />
        <IconButton
          icon={Redo2}
          label="Redo"
          accessibilityHint={redoLabel}
          isDisabled={redoLabel === undefined}
          onPress={() => redo(store)}
        />
        <IconButton icon={Share} label="Export" onPress={() => openSheetRoute('export')} />
        <IconButton icon={Ellipsis} label="More" onPress={() => setMenuPage('actions')} />
      </View>
      {menuPage && <EditorMenu page={menuPage} onPageChange={setMenuPage} />}
    </View>
  );
}

function getLastLabel(stack: readonly HistoryEntry[]): string | undefined {
  return stack[stack.length - 1]?.label;
}

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
  },
  title: { flex: 1 },
}));
