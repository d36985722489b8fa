import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { closePanel, openPanel } from '../../store/editor/selection-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useIsWideLayout } from '../ui/use-is-wide-layout';
import { useOpenSheetRoute } from './use-open-sheet-route';

const TOOLS = [
  { panel: 'draw', label: 'Draw', icon: PenTool },
  { panel: 'overlays', label: 'Overlays', icon: Layers },
  { panel: 'style', label: 'Style', icon: Palette },
  { panel: 'coordinates', label: 'Coordinates', icon: Ruler },
] as const;

/** A bar below the canvas, or a rail beside it in a wide layout. It scrolls if it does not fit. */
export function Toolbar(): ReactElement {
  const styles = useStyles();
  const store = useEditorStore();
  const isWide = useIsWideLayout();
  const safeArea = useSafeAreaInsets();
  const openSheetRoute = useOpenSheetRoute();
  const activePanel = useEditor((state) => state.panel);

  function openAddShape(): void {
    if (activePanel !== 'combine') closePanel(store);
    openSheetRoute('add-shape');
  }

  const insets = {
    paddingLeft: safeArea.left,
    paddingBottom: Math.max(safeArea.bottom, SPACING.xs),
  };
  return (
    <View role="toolbar" style={[isWide ? styles.rail : styles.bar, insets]}>
      <ScrollView
        horizontal={!isWide}
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={isWide ? styles.railContent : styles.barContent}
      >
        <ToolButton label="Add shape" icon={Plus} isPrimary onPress={openAddShape} />
        {TOOLS.map(({ panel, label, icon }) => (
          <ToolButton
            key={panel}
            label={label}
            icon={icon}
            isActive={panel === activePanel}
            onPress={() => (panel === activePanel ? closePanel(store) : openPanel(store, panel))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface ToolButtonProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly isPrimary?: boolean;
  /** Whether the button's panel is open. */
  readonly isActive?: boolean;
  readonly onPress: () => void;
}

function ToolButton({ label, icon, isPrimary, isActive, onPress }: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const iconColor = isActive ? 'accent' : 'text';
  return (
    <Touchable
      label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-expanded={isActive}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.pill, isPrimary && styles.primaryPill, isActive && styles.activePill]}>
        <Icon icon={icon} color={isPrimary ? 'onAccent' : iconColor} />
      </View>
      <AppText
        variant="small"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        color={isActive ? 'accent' : 'textMuted'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border },
  rail: { flex: 1, borderRightWidth: 1, borderColor: colors.border },
  barContent: { flexGrow: 1, paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  railContent: { gap: 2, padding: SPACING.xs },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 2,
  },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    minHeight: 30,
    paddingVertical: 2,
    borderRadius: 18,
  },
  primaryPill: { backgroundColor: colors.accent },
  activePill: { backgroundColor: colors.accentMuted },
}));
