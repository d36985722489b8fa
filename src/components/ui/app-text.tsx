import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';

import { FONT_FAMILIES } from './fonts';
import { useColors } from './theme';
import type { ColorName } from './theme';
import { MAX_FONT_SCALE } from './tokens';

const variants = StyleSheet.create({
  display: {
    fontFamily: FONT_FAMILIES.sansBold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: FONT_FAMILIES.sansSemiBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  heading: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.sansSemiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.sansMedium, fontSize: 11, lineHeight: 14 },
});

type Variant = keyof typeof variants;

/** Text that is already large grows less, as it does in both systems' own type scales. */
const MAX_VARIANT_SCALES: Partial<Record<Variant, number>> = { display: 1.35, title: 1.7 };

interface AppTextProps extends TextProps {
  readonly variant?: Variant;
  readonly color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_VARIANT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[variants[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
