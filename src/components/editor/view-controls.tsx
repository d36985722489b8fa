import Magnet from 'lucide-react-native/icons/magnet';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getActiveMode, getDisplayedView, getSelectedShape } from '../../store/editor/selectors';
import { setMode } from '../../store/editor/shape-actions';
import { fitView, resetView } from '../../store/editor/view-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { usePreferences, useUpdatePreferences } from '../shell/app-context';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { SegmentedControl } from '../ui/segmented-control';
import { createThemedStyles } from '../ui/theme';
import { SHADOWS, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { FloatingCard } from './floating-card';

const MODE_OPTIONS = [
  { value: 'parameter', label: 'Parameter' },
  { value: 'free', label: 'Free' },
] as const;

/** The mode toggle, snap, Fit and the zoom percentage, along the top of the canvas. */
export function ViewControls(): ReactElement {
  const styles = useStyles();
  const store = useEditorStore();
  const mode = useEditor(getActiveMode);
  const hasModes = useEditor((state) => getSelectedShape(state)?.type !== 'region');
  const isEmpty = useEditor((state) => state.drawing.shapes.length === 0);
  return (
    <View style={styles.row}>
      {hasModes && (
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(value) => setMode(store, value)}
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
        <ZoomButton />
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
      <AppText variant="captionMedium">{zoomText}</AppText>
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
  modeToggle: { boxShadow: SHADOWS.floating },
  card: { flexDirection: 'row', marginLeft: 'auto' },
  snapIndicator: { alignSelf: 'center', padding: SPACING.sm, borderRadius: 10 },
  activeSnapIndicator: { backgroundColor: colors.accentMuted },
  zoomButton: { alignItems: 'center', minWidth: 46, paddingRight: SPACING.sm },
}));
