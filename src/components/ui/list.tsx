import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable } from './touchable';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

export function SectionTitle({ children }: { readonly children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionMedium"
      color="textMuted"
      style={useStyles().sectionTitle}
    >
      {children}
    </AppText>
  );
}

/** Rows with a divider between each pair. */
export function List({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface ListSectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** A titled card of rows on the screen background. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      <View style={useStyles().card}>
        <List>{children}</List>
      </View>
    </View>
  );
}

interface ControlRowProps {
  readonly label: string;
  /** The control. It wraps below the label when the row is too narrow. */
  readonly children: ReactNode;
}

export function ControlRow({ label, children }: ControlRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.controlRow]}>
      <AppText variant="bodyMedium" style={styles.controlLabel}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

export interface ActionRowProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: LucideIcon;
  /** A second line: an explanation, or the reason that the row is disabled. */
  readonly description?: string;
  /** The current value, shown before the chevron. */
  readonly valueText?: string;
  /** By default, a row has a chevron when it has a `valueText`. */
  readonly hasChevron?: boolean;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
}

export function ActionRow({
  label,
  onPress,
  icon,
  description,
  valueText,
  hasChevron = valueText !== undefined,
  isDestructive = false,
  isDisabled = false,
}: ActionRowProps): ReactElement {
  const styles = useStyles();
  const enabledColor = isDestructive ? 'danger' : 'text';
  const color = isDisabled ? 'axis' : enabledColor;
  return (
    <Touchable
      label={valueText ? `${label}, ${valueText}` : label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color={color} size={20} />}
      <View style={styles.actionLabel}>
        <AppText variant="bodyMedium" color={color}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {hasChevron && (
        <View style={styles.value}>
          <AppText color="textMuted">{valueText}</AppText>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  sectionTitle: { marginBottom: SPACING.sm },
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.xs,
  },
  controlRow: { flexWrap: 'wrap', alignContent: 'center' },
  controlLabel: { flexShrink: 1, paddingVertical: SPACING.xs },
  actionLabel: { flex: 1, paddingVertical: SPACING.xs },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
