import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { formatTextAsSpeech } from '../../geometry/notation/speech';
import { formatImpliedValue } from '../../store/forms/field-preview';
import { clampSelection } from '../../store/forms/text-editing';
import { useDisplayOptions } from '../canvas/editor-context';
import { AppText } from '../ui/app-text';
import { FONT_FAMILIES } from '../ui/fonts';
import { createThemedStyles, useColors } from '../ui/theme';
import { MAX_FONT_SCALE, RADII, SPACING } from '../ui/tokens';
import { useMathForm, type MathFieldState } from './math-form-context';

const EN_SPACE = '\u2002';

interface MathFieldProps {
  readonly field: MathFieldState;
  readonly isInvalid: boolean;
  /** A one-letter label beside the text, instead of `field.label` above it. */
  readonly shortLabel?: string;
}

/** A text input that the math keypad, a hardware keyboard or paste fills. */
export function MathField({ field, isInvalid, shortLabel }: MathFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const options = useDisplayOptions();
  const { focus, changeText, moveToNextField } = useMathForm();
  const { name, label, text, dimension, impliedValue } = field;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const isFocused = focus.name === name;
  const requestedSelection = isFocused ? focus.requestedSelection : null;
  // A key press requests a selection, so this also takes the keyboard focus back from the key.
  useEffect(() => {
    if (isFocused) inputRef.current?.focus();
  }, [isFocused, requestedSelection]);
  const impliedText =
    text === '' && impliedValue ? formatImpliedValue(impliedValue, dimension, options) : undefined;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.field,
        shortLabel !== undefined && styles.inlineField,
        isInvalid && styles.invalid,
        isFocused && styles.focused,
      ]}
    >
      <AppText
        aria-hidden
        variant="caption"
        color={isInvalid ? 'danger' : 'textMuted'}
        style={shortLabel === undefined ? styles.label : styles.shortLabel}
      >
        {shortLabel ?? label}
      </AppText>
      <View style={shortLabel !== undefined && styles.inlineValue}>
        {impliedText !== undefined && (
          <AppText
            aria-hidden
            color="textMuted"
            numberOfLines={1}
            style={[styles.value, styles.impliedValue]}
          >
            {impliedText}
          </AppText>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={impliedText && `Works out as ${formatTextAsSpeech(impliedText)}`}
          value={isFocused ? text : widenMixedNumberSpaces(text)}
          selection={requestedSelection ? clampSelection(text, requestedSelection) : undefined}
          // iOS ignores focus() until the sheet is presented.
          autoFocus={isFocused}
          inputMode="none"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          submitBehavior="submit"
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => focus.recordFocus(name)}
          onChangeText={(newText) => changeText(name, newText, null)}
          onSelectionChange={(event) => focus.recordSelection(name, event.nativeEvent.selection)}
          onSubmitEditing={moveToNextField}
          style={[styles.value, styles.input]}
        />
      </View>
    </Pressable>
  );
}

/** With an ordinary space, 1 3/4 looks like 13/4 in the serif font. */
function widenMixedNumberSpaces(text: string): string {
  return text.replace(/(\d) (?=\d)/g, `$1${EN_SPACE}`);
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flex: 1,
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.field,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.field,
  },
  inlineField: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 44 },
  invalid: { borderColor: colors.danger },
  focused: { borderColor: colors.accent },
  label: { fontSize: 12, lineHeight: 16 },
  shortLabel: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 17, lineHeight: 22 },
  inlineValue: { flex: 1 },
  value: { fontFamily: FONT_FAMILIES.serif, fontSize: 19 },
  impliedValue: { position: 'absolute', left: 0, right: 0, lineHeight: 28, pointerEvents: 'none' },
  input: {
    width: '100%',
    minHeight: 28,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
  },
}));
