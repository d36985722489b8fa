import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { openPanel } from '../../store/editor/selection-actions';
import { useEditorStore } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { ButtonRow } from '../ui/button-row';
import { RADII, SPACING } from '../ui/tokens';
import { FloatingCard } from './floating-card';
import { useOpenSheetRoute } from './use-open-sheet-route';

export function EmptyCanvasCard(): ReactElement {
  const store = useEditorStore();
  const openSheetRoute = useOpenSheetRoute();
  return (
    <View style={styles.area}>
      <FloatingCard style={styles.card}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading" style={styles.text}>
            Start with a shape
          </AppText>
          <AppText color="textMuted" style={[styles.text, styles.message]}>
            {'Type its measurements,\nor tap out its corners.'}
          </AppText>
          <ButtonRow>
            <Button label="Add a shape" isCompact onPress={() => openSheetRoute('add-shape')} />
            <Button
              label="Draw one"
              variant="secondary"
              isCompact
              onPress={() => openPanel(store, 'draw')}
            />
          </ButtonRow>
        </ScrollView>
      </FloatingCard>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1, width: '100%', maxWidth: 304, borderRadius: RADII.card },
  content: { gap: SPACING.xs, padding: SPACING.screen },
  text: { textAlign: 'center' },
  message: { marginBottom: SPACING.md },
});
