import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { closePanel } from '../../store/editor/selection-actions';
import { useEditorStore } from '../canvas/editor-context';
import { Panel } from '../ui/panel';
import { TitleBar } from '../ui/title-bar';
import { SPACING } from '../ui/tokens';

interface ToolPanelProps {
  readonly title: string;
  readonly headerControls?: ReactNode;
  readonly hasDoneButton?: boolean;
  /** Replaces the default, which closes the panel. */
  readonly onClose?: () => void;
  readonly children: ReactNode;
}

/** A titled panel that its close button or a downward drag closes. */
export function ToolPanel({
  title,
  headerControls,
  hasDoneButton,
  onClose,
  children,
}: ToolPanelProps): ReactElement {
  const store = useEditorStore();
  const handleClose = onClose ?? ((): void => closePanel(store));
  return (
    <Panel
      onDragDown={handleClose}
      header={
        <TitleBar title={title} hasDoneButton={hasDoneButton} onClose={handleClose}>
          {headerControls}
        </TitleBar>
      }
    >
      {children}
    </Panel>
  );
}

/** A panel's padded content. It scrolls when the panel reaches its height limit. */
export function PanelBody({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
});
