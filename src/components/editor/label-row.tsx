import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../geometry/figures/figure';
import type { FigureLabel } from '../../store/editor/figure-labels';
import { setLabelOverride } from '../../store/editor/label-actions';
import { useEditorStore } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Toggle } from '../ui/toggle';
import { SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

interface LabelRowProps {
  readonly figure: Figure;
  readonly label: FigureLabel;
  readonly onEdit: (label: FigureLabel) => void;
}

export function LabelRow({ figure, label, onEdit }: LabelRowProps): ReactElement {
  const store = useEditorStore();
  const { isHidden = false, text } = figure.shape.labelOverrides[label.key] ?? {};
  return (
    <View style={styles.row}>
      <Touchable
        label={text === undefined ? label.title : `${label.title}, shown as ${text}`}
        accessibilityHint="Changes the label’s text"
        onPress={() => onEdit(label)}
        style={[styles.row, styles.title]}
      >
        <AppText variant="bodyMedium" color={isHidden ? 'textMuted' : 'text'} style={styles.title}>
          {label.title}
        </AppText>
        {text !== undefined && (
          <AppText color="accent" numberOfLines={1} style={styles.text}>
            {text}
          </AppText>
        )}
        <Icon icon={Pencil} color="textMuted" size={16} />
      </Touchable>
      <Toggle
        label={`Show ${label.title}`}
        isOn={!isHidden}
        onChange={(isOn) => setLabelOverride(store, label.key, { isHidden: !isOn })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: 48 },
  title: { flexGrow: 1, flexShrink: 1 },
  text: { flexShrink: 1 },
});
