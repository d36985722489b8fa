import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../shell/app-context';
import { TextButton } from '../ui/text-button';

const CONFIRMATION_DURATION_MS = 2000;

interface CopyButtonProps {
  readonly label: string;
  readonly getText: () => string;
}

/** Copies text, and shows the outcome as its label for a moment. */
export function CopyButton({ label, getText }: CopyButtonProps): ReactElement {
  const { clipboard } = useServices();
  const [outcome, setOutcome] = useState<'Copied' | 'Couldn’t copy' | null>(null);
  useEffect(() => {
    if (outcome === null) return undefined;
    AccessibilityInfo.announceForAccessibility(outcome);
    const timeoutId = setTimeout(() => setOutcome(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [outcome]);
  function copyText(): void {
    clipboard.copyText(getText()).then(
      () => setOutcome('Copied'),
      () => setOutcome('Couldn’t copy'),
    );
  }
  return (
    <TextButton
      label={outcome ?? label}
      icon={outcome === 'Copied' ? Check : Copy}
      onPress={copyText}
    />
  );
}
