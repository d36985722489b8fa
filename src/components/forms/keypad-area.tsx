import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyTextCommand, clampSelection, type TextCommand } from '../../store/forms/text-editing';
import { useServices } from '../shell/app-context';
import { createThemedStyles } from '../ui/theme';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../ui/tokens';
import { FieldPreviewBar } from './field-preview-bar';
import { useMathForm, type MathFieldState } from './math-form-context';
import { MathKeypad } from './math-keypad';
import { useFormLayout } from './use-form-layout';

/** Five keys of the minimum touch size, with their gaps and padding. */
const MIN_KEYPAD_WIDTH = 256;

interface KeypadAreaProps {
  readonly field: MathFieldState;
  readonly nextLabel: string;
  readonly onPasteError: () => void;
}

/** The keypad and its preview bar. It types into `field`. */
export function KeypadArea({ field, nextLabel, onPasteError }: KeypadAreaProps): ReactElement {
  const { focus, changeText, moveToNextField } = useMathForm();
  const styles = useStyles();
  const { clipboard } = useServices();
  const { isKeypadBeside } = useFormLayout();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);

  function runCommand(command: TextCommand): void {
    const selection = clampSelection(field.text, focus.selections[field.name]);
    const result = applyTextCommand({ text: field.text, selection }, command);
    if (result.text === field.text) focus.moveFocus(field.name, result.selection);
    else changeText(field.name, result.text, result.selection);
  }
  function pasteText(): void {
    clipboard.readText().then((text) => runCommand({ kind: 'insert', text }), onPasteError);
  }
  return (
    <View style={[styles.keypadArea, isKeypadBeside && styles.keypadColumn, { paddingBottom }]}>
      <View style={styles.keypadContent}>
        <FieldPreviewBar field={field} />
        <MathKeypad
          fieldName={field.name}
          dimension={field.dimension}
          nextLabel={nextLabel}
          onCommand={runCommand}
          onPaste={pasteText}
          onNext={moveToNextField}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypadArea: { alignItems: 'center', backgroundColor: colors.surfaceMuted },
  keypadColumn: {
    width: '42%',
    minWidth: MIN_KEYPAD_WIDTH,
    borderTopLeftRadius: RADII.card,
  },
  keypadContent: { flexGrow: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
