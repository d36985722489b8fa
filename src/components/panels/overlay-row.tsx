import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import { getAvailableSetups } from '../../geometry/editing/setups';
import type { Figure } from '../../geometry/figures/figure';
import type { OverlayKey } from '../../geometry/model/shape';
import {
  getOverlayAvailability,
  getOverlayTargets,
  OVERLAY_LABELS,
} from '../../geometry/overlays/availability';
import { toggleOverlay, setOverlayVertex } from '../../store/editor/overlay-actions';
import { addCircleOf } from '../../store/editor/setup-actions';
import { useEditorStore } from '../canvas/editor-context';
import { Checkbox } from '../ui/checkbox';
import { Chip } from '../ui/chip';
import { TextButton } from '../ui/text-button';
import { SPACING } from '../ui/tokens';

interface OverlayRowProps {
  readonly figure: Figure;
  readonly overlayKey: OverlayKey;
}

/** One overlay's checkbox, with its note or the reason that it is unavailable, and its options. */
export function OverlayRow({ figure, overlayKey }: OverlayRowProps): ReactElement {
  const store = useEditorStore();
  const [isTargetListOpen, setIsTargetListOpen] = useState(false);
  const availability = getOverlayAvailability(figure, overlayKey);
  const { isAvailable } = availability;
  const note = availability.isAvailable ? availability.note : availability.reason;
  const isChecked = isAvailable && figure.shape.overlays.includes(overlayKey);
  const label = OVERLAY_LABELS[overlayKey];

  const targets = isChecked ? getOverlayTargets(figure, overlayKey) : [];
  const choices = [{ vertexIndex: null, label: 'All' }, ...targets];
  const selectedIndex = figure.shape.overlayVertexIndexes[overlayKey] ?? null;
  const targetLabel =
    targets.find(({ vertexIndex }) => vertexIndex === selectedIndex)?.label ?? 'All';
  const isCircle = overlayKey === 'incircle' || overlayKey === 'circumcircle';

  return (
    <View>
      <View style={styles.row}>
        <Checkbox
          label={label}
          note={note}
          isChecked={isChecked}
          isDisabled={!isAvailable}
          onPress={() => toggleOverlay(store, overlayKey)}
        />

        {targets.length > 0 && (
          <TextButton
            style={styles.option}
            label={`${label} shown: ${targetLabel}`}
            text={targetLabel}
            icon={isTargetListOpen ? ChevronUp : ChevronDown}
            aria-expanded={isTargetListOpen}
            onPress={() => setIsTargetListOpen(!isTargetListOpen)}
          />
        )}
        {isChecked && isCircle && getAvailableSetups(figure)[overlayKey] && (
          <TextButton
            style={styles.option}
            label={`Add the ${overlayKey} as a shape`}
            text="Add as shape"
            icon={Plus}
            onPress={() => addCircleOf(store, figure.shape.id, overlayKey)}
          />
        )}
      </View>
      {isTargetListOpen && targets.length > 0 && (
        <View role="radiogroup" aria-label={`${label} shown`} style={styles.targets}>
          {choices.map((choice) => (
            <Chip
              key={choice.vertexIndex}
              label={choice.label}
              isSelected={choice.vertexIndex === selectedIndex}
              onPress={() => setOverlayVertex(store, overlayKey, choice.vertexIndex)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { justifyContent: 'flex-end', maxWidth: '45%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },

  targets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
});
