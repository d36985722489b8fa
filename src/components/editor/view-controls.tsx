import Magnet from 'lucide-react-native/icons/magnet';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isRegion } from '../../geometry/model/shape';
import {
  getActiveMode,
  getDisplayedView,
  getSelectedShape,
  isDrawingEmpty,
} from '../../store/editor/selectors';
import { setMode } from '../../store/editor/shape-actions';
import { fitView, resetView } from '../../store/editor/view-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { usePreferences, useUpdatePreferences } from '../shell/app-context';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { SegmentedControl } from '../ui/segmented-control';
import { createThemedStyles } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, SHADOWS, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useFontScale } from '../ui/use-font-scale';
import { useLayoutWidth } from '../ui/use-layout-width';
import { FloatingCard } from './floating-card';

const MODE_OPTIONS = [
  { value: 'parameter', label: 'Parameter' },
  { value: 'free', label: 'Free' },
] as const;

/** To stay in one row, the controls lose padding below the first width and the zoom below the second. */
const MIN_PADDED_WIDTH = 320;
const MIN_ZOOM_WIDTH = 292;

/** The mode toggle, snap, Fit and the zoom percentage, along the top of the canvas. */
export function ViewControls(): ReactElement {
  const styles = useStyles();
  const store = useEditorStore();
  const mode = useEditor(getActiveMode);
  const hasModes = useEditor((state) => {
    const shape = getSelectedShape(state);
    return shape === null || !isRegion(shape);
  });
  const isEmpty = useEditor(isDrawingEmpty);
  const [width, handleLayout] = useLayoutWidth(MIN_PADDED_WIDTH);
  const scaledWidth = width / useFontScale(MAX_BAR_FONT_SCALE);
  const isZoomVisible = width >= MIN_ZOOM_WIDTH || !hasModes;
  return (
    <View onLayout={handleLayout} style={[styles.row, !isZoomVisible && styles.narrowRow]}>
      {hasModes && (
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(value) => setMode(store, value)}
          isDense={scaledWidth < MIN_PADDED_WIDTH}
          maxFontScale={MAX_BAR_FONT_SCALE}
          style={styles.modeToggle}
        />
      )}
      <FloatingCard style={styles.card}>
        <SnapToggle />
        <IconButton
          icon={Scan}
          iconSize={18}
          label="Fit"
          accessibilityHint="Shows every shape"
          isDisabled={isEmpty}
          onPress={() => fitView(store)}
        />
        {isZoomVisible && <ZoomButton />}
      </FloatingCard>
    </View>
  );
}

function SnapToggle(): ReactElement {
  const styles = useStyles();
  const isOn = usePreferences((preferences) => preferences.snap);
  const updatePreferences = useUpdatePreferences();
  return (
    <Touchable
      role="switch"
      label="Snap"
      aria-checked={isOn}
      onPress={() => updatePreferences({ snap: !isOn })}
    >
      <View style={[styles.snapIndicator, isOn && styles.activeSnapIndicator]}>
        <Icon icon={Magnet} size={18} color={isOn ? 'accent' : 'textMuted'} />
      </View>
    </Touchable>
  );
}

function ZoomButton(): ReactElement {
  const styles = useStyles();
  const store = useEditorStore();
  const zoomText = useEditor((state) => `${Math.round(getDisplayedView(state).zoom * 100)}%`);
  return (
    <Touchable
      label="Reset view"
      aria-valuetext={zoomText}
      onPress={() => resetView(store)}
      style={styles.zoomButton}
    >
      <AppText variant="captionMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {zoomText}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  narrowRow: { paddingHorizontal: 2 },
  modeToggle: { boxShadow: SHADOWS.floating },
  card: { flexDirection: 'row', marginLeft: 'auto' },
  snapIndicator: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: 10,
  },
  activeSnapIndicator: { backgroundColor: colors.accentMuted },
  zoomButton: { alignItems: 'center', minWidth: 46, paddingRight: SPACING.sm },
}));
