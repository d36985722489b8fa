import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Pencil from 'lucide-react-native/icons/pencil';
import Pi from 'lucide-react-native/icons/pi';
import Ruler from 'lucide-react-native/icons/ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { renameDrawing } from '../../store/editor/drawing-actions';
import { clearShapes } from '../../store/editor/shape-actions';
import { useEditor, useEditorStore } from '../canvas/editor-context';
import { RenameDrawingDialog } from '../gallery/rename-drawing-dialog';
import { BACKGROUND_LABELS, UNIT_LABELS, formatPiValue } from '../options/option-labels';
import { useServices } from '../shell/app-context';
import { ActionMenu } from '../ui/action-menu';
import { ConfirmDialog } from '../ui/confirm-dialog';
import {
  LABEL_VISIBILITY_CHOICES,
  LabelVisibilitySheet,
  BackgroundSheet,
  PiValueSheet,
} from './drawing-option-sheets';
import { ShapesSheet } from './shapes-sheet';
import { UnitSheet } from './unit-sheet';

export type MenuPage =
  'actions' | 'rename' | 'background' | 'unit' | 'piValue' | 'labelVisibility' | 'shapes' | 'clear';

interface EditorMenuProps {
  readonly page: MenuPage;
  /** Null closes the menu. */
  readonly onPageChange: (page: MenuPage | null) => void;
}

/** The header's menu, and the sheet or dialog that each of its rows opens. */
export function EditorMenu({ page, onPageChange }: EditorMenuProps): ReactElement {
  const store = useEditorStore();
  const title = useEditor((state) => state.drawing.title);
  const closeMenu = (): void => onPageChange(null);
  switch (page) {
    case 'actions':
      return <MenuActions onPageChange={onPageChange} />;
    case 'rename':
      return (
        <RenameDrawingDialog
          title={title}
          onSubmit={(text) => renameDrawing(store, text)}
          onClose={closeMenu}
        />
      );
    case 'background':
      return <BackgroundSheet onClose={closeMenu} />;
    case 'unit':
      return <UnitSheet onClose={closeMenu} />;
    case 'piValue':
      return <PiValueSheet onClose={closeMenu} />;
    case 'labelVisibility':
      return <LabelVisibilitySheet onClose={closeMenu} />;
    case 'shapes':
      return <ShapesSheet onClose={closeMenu} />;
    case 'clear':
      return (
        <ConfirmDialog
          title="Clear the canvas?"
          message="This removes every shape. Undo brings them back."
          confirmLabel="Clear canvas"
          onConfirm={() => clearShapes(store)}
          onClose={closeMenu}
        />
      );
  }
}

function MenuActions({ onPageChange }: Pick<EditorMenuProps, 'onPageChange'>): ReactElement {
  const drawing = useEditor((state) => state.drawing);
  const { decimalSeparator } = useServices();
  const rows = [
    { page: 'shapes', label: 'Shapes', icon: Shapes, valueText: String(drawing.shapes.length) },
    {
      page: 'background',
      label: 'Paper',
      icon: Grid3x3,
      valueText: BACKGROUND_LABELS[drawing.background],
    },
    { page: 'unit', label: 'Unit', icon: Ruler, valueText: UNIT_LABELS[drawing.unit] },
    {
      page: 'piValue',
      label: 'Use π as',
      icon: Pi,
      valueText: formatPiValue(drawing.piValue, decimalSeparator),
    },
    {
      page: 'labelVisibility',
      label: 'Values on the figure',
      icon: Eye,
      valueText: LABEL_VISIBILITY_CHOICES[drawing.labelVisibility].label,
    },
    { page: 'rename', label: 'Rename', icon: Pencil },
    {
      page: 'clear',
      label: 'Clear',
      icon: Eraser,
      isDestructive: true,
      isDisabled: drawing.shapes.length === 0,
    },
  ] as const;
  return (
    <ActionMenu
      title={drawing.title}
      actions={rows.map(({ page, ...row }) => ({ ...row, onPress: () => onPageChange(page) }))}
      onClose={() => onPageChange(null)}
    />
  );
}
