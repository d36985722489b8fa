import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Button } from './button';
import { IconButton } from './icon-button';
import { createThemedStyles } from './theme';
import { SPACING } from './tokens';

export function Grabber(): ReactElement {
  return <View style={useStyles().grabber} />;
}

interface TitleBarProps {
  readonly title: string;
  readonly onClose: () => void;
  /** Shows "Done" instead of the cross, where a cross would suggest that changes are discarded. */
  readonly hasDoneButton?: boolean;
  /** Controls between the title and the close button. */
  readonly children?: ReactNode;
}

/** The header of a sheet or panel. */
export function TitleBar({ title, onClose, hasDoneButton, children }: TitleBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <AppText role="heading" variant="title" numberOfLines={children ? 1 : 2} style={styles.title}>
        {title}
      </AppText>
      {children}
      {hasDoneButton ? (
        <Button label="Done" variant="plain" isCompact onPress={onClose} />
      ) : (
        <IconButton icon={X} color="textMuted" label="Close" onPress={onClose} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: 3,
    backgroundColor: colors.track,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
}));
