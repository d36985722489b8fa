import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useColors } from './theme';
import type { ColorName } from './theme';
import { MAX_BAR_FONT_SCALE } from './tokens';
import { useFontScale } from './use-font-scale';

interface IconProps {
  /** A default import such as `lucide-react-native/icons/plus`. */
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactElement {
  const scaledSize = size * Math.max(1, useFontScale(MAX_BAR_FONT_SCALE));
  return <Glyph aria-hidden color={useColors()[color]} size={scaledSize} strokeWidth={1.8} />;
}
