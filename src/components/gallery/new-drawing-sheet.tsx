import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FormShapeType } from '../../store/forms/shape-choices';
import { addDrawing, getTitles } from '../../store/library/library-actions';
import { createDefaultTitle, getTitleError, normalizeTitle } from '../../store/persistence/title';
import { PaperPicker } from '../settings/paper-picker';
import { useLibrary, usePreferences } from '../shell/app-context';
import { Button } from '../ui/button';
import { SectionTitle } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';
import { StartingShapePicker } from './starting-shape-picker';

export function NewDrawingSheet(): ReactElement {
  const library = useLibrary();
  const { defaultBackground, defaultUnit } = usePreferences((preferences) => preferences);
  const [defaultTitle] = useState(() => createDefaultTitle(getTitles(library)));
  const [titleText, setTitleText] = useState(defaultTitle);
  const [background, setBackground] = useState(defaultBackground);
  const [shapeType, setShapeType] = useState<FormShapeType | null>(null);
  const [isCreated, setIsCreated] = useState(false);
  const title = normalizeTitle(titleText) || defaultTitle;
  const titleError = getTitleError(title);

  function createAndOpenDrawing(): void {
    setIsCreated(true);
    const id = addDrawing(library, { title, background, unit: defaultUnit });
    const sheetPath = shapeType === null ? '' : `/parameters?type=${shapeType}`;
    // The anchor puts the Canvas beneath the Parameter sheet.
    router.replace(`/drawing/${id}${sheetPath}`, { withAnchor: true });
  }

  return (
    <Sheet
      title="New drawing"
      onClose={() => router.dismissTo('/')}
      footer={
        <Button
          label="Create"
          isDisabled={titleError !== null}
          isBusy={isCreated}
          onPress={createAndOpenDrawing}
        />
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
        <PaperPicker value={background} onChange={setBackground} />
      </View>
      <View>
        <SectionTitle>Start with</SectionTitle>
        <StartingShapePicker value={shapeType} onChange={setShapeType} />
      </View>
    </Sheet>
  );
}
