import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useColors } from './theme';
import type { ColorName } from './theme';

interface IconProps {
  /** A default import such as `lucide-react-native/icons/plus`. */
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactElement {
  return <Glyph aria-hidden color={useColors()[color]} size={size} strokeWidth={1.8} />;
}
