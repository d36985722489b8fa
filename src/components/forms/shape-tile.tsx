import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getShapeDefinition } from '../../geometry/shapes/definitions';
import type { FormShapeType } from '../../store/forms/shape-choices';
import { AppText } from '../ui/app-text';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { ShapeIcon } from './shape-icon';

interface TileControlProps {
  readonly onPress: () => void;
  /** When defined, the tile is one option of a radio group; otherwise it is a button. */
  readonly isSelected?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

interface TileProps extends TileControlProps {
  readonly label: string;
  /** The icon above the label. */
  readonly children: ReactNode;
}

export function Tile({ label, onPress, isSelected, style, children }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      <View style={styles.icon}>{children}</View>
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ShapeTile({
  type,
  ...controlProps
}: TileControlProps & { readonly type: FormShapeType }): ReactElement {
  return (
    <Tile label={getShapeDefinition(type).title} {...controlProps}>
      <ShapeIcon type={type} />
    </Tile>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent },
  icon: { height: 44, justifyContent: 'center' },
  label: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
}));
