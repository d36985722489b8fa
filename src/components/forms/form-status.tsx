import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StatusLine } from '../ui/status-line';

const TONES = {
  prompt: { icon: Info, color: 'textMuted' },
  success: { icon: CircleCheck, color: 'accent' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

export interface FormStatusProps {
  readonly tone: keyof typeof TONES;
  readonly text: string;
}

/** The line under a form's preview that says whether the typed values give a figure. */
export function FormStatus({ tone, text }: FormStatusProps): ReactElement {
  return <StatusLine {...TONES[tone]} text={text} />;
}
