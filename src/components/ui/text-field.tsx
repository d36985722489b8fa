import { useState } from 'react';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { FieldError } from './field-error';
import { FONT_FAMILIES } from './fonts';
import { SectionTitle } from './list';
import { createThemedStyles, useColors, useThemeScheme } from './theme';
import { MAX_FONT_SCALE, RADII, SPACING } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  readonly label: string;
  readonly isLabelHidden?: boolean;
  readonly errorMessage?: string | null;
}

/** A field for words, on the system keyboard. */
export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      {!isLabelHidden && <SectionTitle>{label}</SectionTitle>}
      <TextInput
        aria-label={label}
        keyboardAppearance={useThemeScheme()}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
        {...inputProps}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: colors.field,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: FONT_FAMILIES.sans,
    fontSize: 17,
  },
  multiline: { height: 104, paddingVertical: SPACING.sm, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
