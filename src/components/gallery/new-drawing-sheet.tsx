import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FormShapeType } from '../../store/forms/shape-choices';
import { addDrawing, getTitles } from '../../store/library/library-actions';
import { createDefaultTitle, getTitleError, normalizeTitle } from '../../store/persistence/title';
import { BackgroundPicker } from '../options/background-picker';
import { useLibrary, usePreferences } from '../shell/app-context';
import { Button } from '../ui/button';
import { SectionTitle } from '../ui/list';
import { Portal } from '../ui/portal';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';
import { StartingShapePicker } from './starting-shape-picker';

interface NewDrawingSheetProps {
  readonly onClose: () => void;
}

/**
 * Open while it is mounted. It is not a modal route, because iOS drops the Parameter sheet, and
 * every later one, when it is presented while another stack's modal is being dismissed.
 */
export function NewDrawingSheet({ onClose }: NewDrawingSheetProps): ReactElement {
  return (
    <Portal>
      <NewDrawingForm onClose={onClose} />
    </Portal>
  );
}

function NewDrawingForm({ onClose }: NewDrawingSheetProps): ReactElement {
  const library = useLibrary();
  const { defaultBackground, defaultUnit } = usePreferences((preferences) => preferences);
  const [defaultTitle] = useState(() => createDefaultTitle(getTitles(library)));
  const [titleText, setTitleText] = useState(defaultTitle);
  const [background, setBackground] = useState(defaultBackground);
  const [shapeType, setShapeType] = useState<FormShapeType | null>(null);
  const title = normalizeTitle(titleText) || defaultTitle;
  const titleError = getTitleError(title);

  function createAndOpenDrawing(): void {
    onClose();
    const id = addDrawing(library, { title, background, unit: defaultUnit });
    const sheetPath = shapeType === null ? '' : `/parameters?type=${shapeType}`;
    // The anchor puts the Canvas beneath the Parameter sheet.
    router.navigate(`/drawing/${id}${sheetPath}`, { withAnchor: true });
  }

  return (
    <Sheet
      title="New drawing"
      onClose={onClose}
      footer={
        <Button label="Create" isDisabled={titleError !== null} onPress={createAndOpenDrawing} />
      }
    >
      <TextField
        label="Title"
        value={titleText}
        placeholder={defaultTitle}
        onChangeText={setTitleText}
        errorMessage={titleError}
        selectTextOnFocus
        returnKeyType="done"
      />
      <View>
        <SectionTitle>Paper</SectionTitle>
        <BackgroundPicker value={background} onChange={setBackground} />
      </View>
      <View>
        <SectionTitle>Start with</SectionTitle>
        <StartingShapePicker value={shapeType} onChange={setShapeType} />
      </View>
    </Sheet>
  );
}
