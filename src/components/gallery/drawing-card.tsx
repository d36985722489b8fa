import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { IndexEntry } from '../../store/persistence/drawing-index';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { MIN_TOUCH_SIZE, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { DrawingThumbnail } from './drawing-thumbnail';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Show actions' }];

interface DrawingCardProps {
  readonly entry: IndexEntry;
  readonly timeText: string;
  readonly width: number;
  readonly onOpenMenu: (entry: IndexEntry) => void;
}

export const DrawingCard = memo(function DrawingCard({
  entry,
  timeText,
  width,
  onOpenMenu,
}: DrawingCardProps): ReactElement {
  const openMenu = (): void => onOpenMenu(entry);
  function openDrawing(): void {
    // The search field stays mounted beneath the Canvas, and would keep the keyboard open.
    Keyboard.dismiss();
    router.navigate(`/drawing/${entry.id}`);
  }
  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        label={`${entry.title}, ${timeText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openMenu}
        onLongPress={openMenu}
        onPress={openDrawing}
      >
        <DrawingThumbnail entry={entry} />
        <View style={styles.caption}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {entry.title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {timeText}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        iconSize={18}
        color="textMuted"
        label={`Actions for ${entry.title}`}
        onPress={openMenu}
        style={styles.menuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { alignSelf: 'flex-start' },
  caption: { paddingTop: SPACING.sm, paddingLeft: 2, paddingRight: MIN_TOUCH_SIZE - SPACING.lg },
  menuButton: { position: 'absolute', right: -SPACING.md, bottom: -2 },
});
