import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatWorkedSolution } from '../../geometry/results/result-text';
import { showNotice } from '../../store/editor/selection-actions';
import { getSelectedFigure } from '../../store/editor/selectors';
import { useDisplayOptions, useEditorStore } from '../canvas/editor-context';
import { PrecisionStepper } from '../options/precision-stepper';
import { useServices } from '../shell/app-context';
import { ActionMenu } from '../ui/action-menu';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { createThemedStyles } from '../ui/theme';
import { MAX_BAR_FONT_SCALE, SPACING } from '../ui/tokens';

interface ResultsToolbarProps {
  /** Absent where the panel cannot collapse. */
  readonly onCollapse?: () => void;
}

/** The controls below the expanded results: precision, the worked solution and collapse. */
export function ResultsToolbar({ onCollapse }: ResultsToolbarProps): ReactElement {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={styles.toolbar}>
      <View style={styles.precision}>
        <AppText
          aria-hidden
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          Decimal places
        </AppText>
        <PrecisionStepper />
      </View>
      <IconButton
        icon={Copy}
        iconSize={20}
        label="Copy or share the worked solution"
        onPress={() => setIsMenuOpen(true)}
      />
      {onCollapse && (
        <IconButton icon={ChevronDown} color="accent" label="Hide steps" onPress={onCollapse} />
      )}
      {isMenuOpen && <SolutionMenu onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

function SolutionMenu({ onClose }: { readonly onClose: () => void }): ReactElement {
  const store = useEditorStore();
  const options = useDisplayOptions();
  const { clipboard, sharing } = useServices();

  function getSolutionText(): string {
    const state = store.getState();
    const figure = getSelectedFigure(state);
    return figure ? formatWorkedSolution(figure, options, state.drawing.background) : '';
  }
  function copySolution(): void {
    clipboard.copyText(getSolutionText()).then(
      () => showNotice(store, 'Worked solution copied'),
      () => showNotice(store, 'Couldn’t copy. Try again.'),
    );
  }
  function shareSolution(): void {
    sharing
      .shareText(getSolutionText())
      .catch(() => showNotice(store, 'Couldn’t share. Try copying instead.'));
  }
  return (
    <ActionMenu
      title="Worked solution"
      actions={[
        { label: 'Copy as text', icon: Copy, onPress: copySolution },
        { label: 'Share as text', icon: Share, onPress: shareSolution },
      ]}
      onClose={onClose}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  precision: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flexShrink: 1 },
}));
