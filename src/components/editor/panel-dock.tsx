import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clampNumber } from '../../geometry/figures/clamp';
import type { PanelName } from '../../store/editor/editor-state';
import { useEditor } from '../canvas/editor-context';
import { CombinePanel } from '../panels/combine-panel';
import { CoordinatesPanel } from '../panels/coordinates-panel';
import { DrawPanel } from '../panels/draw-panel';
import { OverlaysPanel } from '../panels/overlays-panel';
import { StylePanel } from '../panels/style-panel';
import { createThemedStyles } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { useIsWideLayout } from '../ui/use-is-wide-layout';
import { SelectionResults } from './selection-results';

const TOOL_PANELS: Readonly<Record<Exclude<PanelName, 'results'>, ComponentType>> = {
  overlays: OverlaysPanel,
  style: StylePanel,
  coordinates: CoordinatesPanel,
  draw: DrawPanel,
  combine: CombinePanel,
};

const SIDE_PANEL_WIDTH = { min: 248, max: 380, windowFraction: 0.4 };

export interface PanelDockProps {
  readonly isToolbarCovered: boolean;
  readonly isResultsExpanded: boolean;
  readonly onResultsExpandedChange: (isExpanded: boolean) => void;
}

/** Sizes the open panel: below the figure on a phone, beside it in a wide layout. */
export function PanelDock({
  isToolbarCovered,
  isResultsExpanded,
  onResultsExpandedChange,
}: PanelDockProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const safeArea = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const panelName = useEditor((state) => state.panel);

  const ToolPanel = panelName === 'results' ? null : TOOL_PANELS[panelName];
  const sideStyle = {
    width: getSidePanelWidth(windowWidth) + safeArea.right,
    paddingRight: safeArea.right,
  };
  const resultsStyle = isResultsExpanded ? styles.expandedDock : styles.summaryDock;
  const bottomStyle = ToolPanel ? styles.toolDock : resultsStyle;
  return (
    <View style={isWide ? [styles.sideDock, sideStyle] : bottomStyle}>
      {ToolPanel ? (
        <ToolPanel />
      ) : (
        <SelectionResults
          isExpanded={isResultsExpanded}
          onExpandedChange={onResultsExpandedChange}
        />
      )}
      {(isWide || isToolbarCovered) && (
        <View style={[styles.bottomInset, { height: Math.max(safeArea.bottom, SPACING.sm) }]} />
      )}
    </View>
  );
}

function getSidePanelWidth(windowWidth: number): number {
  const { min, max, windowFraction } = SIDE_PANEL_WIDTH;
  return clampNumber(windowWidth * windowFraction, min, max);
}

const useStyles = createThemedStyles((colors) => ({
  summaryDock: { maxHeight: '50%' },
  toolDock: { maxHeight: '62%' },
  expandedDock: { maxHeight: '70%' },
  sideDock: { borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  bottomInset: { backgroundColor: colors.surface },
}));
