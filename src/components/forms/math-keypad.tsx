import { memo, useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Dimension } from '../../geometry/results/measurement';
import type { TextCommand } from '../../store/forms/text-editing';
import { useServices } from '../shell/app-context';
import { AppText } from '../ui/app-text';
import { FONT_FAMILIES } from '../ui/fonts';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { createNumberPage, createSymbolPage } from './keypad-layout';
import type { KeyAction, KeyDefinition } from './keypad-layout';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 80;
/** Keys have a fixed size, as on the system keyboard, so their text scales only a little. */
const MAX_KEY_FONT_SCALE = 1.25;
const KEY_GAP = 5;

interface MathKeypadProps {
  /** The keypad returns to its number page when this changes. */
  readonly fieldName: string;
  /** Decides which unit keys apply. */
  readonly dimension: Dimension;
  readonly nextLabel: string;
  readonly onCommand: (command: TextCommand) => void;
  readonly onPaste: () => void;
  readonly onNext: () => void;
}

export function MathKeypad({
  fieldName,
  dimension,
  nextLabel,
  onCommand,
  onPaste,
  onNext,
}: MathKeypadProps): ReactElement {
  const styles = useStyles();
  const { decimalSeparator } = useServices();
  const [symbolPageFieldName, setSymbolPageFieldName] = useState<string | null>(null);
  const isSymbolPage = symbolPageFieldName === fieldName;
  if (!isSymbolPage && symbolPageFieldName !== null) setSymbolPageFieldName(null);
  const page = useMemo(
    () =>
      isSymbolPage
        ? createSymbolPage(dimension, nextLabel)
        : createNumberPage(decimalSeparator, nextLabel),
    [isSymbolPage, dimension, decimalSeparator, nextLabel],
  );

  function runAction(action: KeyAction): void {
    switch (action.kind) {
      case 'switchPage':
        setSymbolPageFieldName(isSymbolPage ? null : fieldName);
        return;
      case 'moveCaret':
      case 'deleteBackward':
        onCommand(action);
        return;
      // Digits usually follow the remaining keys, so they return to the number page.
      case 'next':
        onNext();
        break;
      case 'paste':
        onPaste();
        break;
      default:
        onCommand(action);
    }
    setSymbolPageFieldName(null);
  }

  // The keys get a stable handler, so that a keystroke does not render all twenty again.
  const runActionRef = useRef(runAction);
  useLayoutEffect(() => {
    runActionRef.current = runAction;
  });
  const handleAction = useCallback((action: KeyAction) => runActionRef.current(action), []);

  return (
    <View role="group" aria-label="Keypad" style={styles.keypad}>
      {page.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((definition, columnIndex) => (
            <Key key={columnIndex} definition={definition} onAction={handleAction} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface KeyProps {
  readonly definition: KeyDefinition;
  readonly onAction: (action: KeyAction) => void;
}

const Key = memo(function Key({ definition, onAction }: KeyProps): ReactElement {
  const styles = useStyles();
  const { label, face, appearance, action, isDisabled = false } = definition;
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    onAction(action);
    const intervalId = setInterval(() => onAction(action), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld, action, onAction]);
  const isRepeatable = action.kind === 'deleteBackward' || action.kind === 'moveCaret';

  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      cancelable={false}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onAction(action)}
      onLongPress={isRepeatable ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={[styles.key, appearance === 'digit' && styles.raised, isDisabled && styles.disabled]}
    >
      {typeof face === 'string' ? (
        <AppText
          variant={appearance === 'action' ? 'bodyStrong' : 'bodyMedium'}
          color={appearance === 'action' ? 'accent' : 'text'}
          selectable={false}
          maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
          style={appearance !== 'word' && appearance !== 'action' && styles[appearance]}
        >
          {face}
        </AppText>
      ) : (
        <Icon icon={face} />
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  keypad: { flexGrow: 1, gap: KEY_GAP, paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row', flexGrow: 1, gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADII.field - 2,
    backgroundColor: colors.track,
  },
  raised: { backgroundColor: colors.raised },
  disabled: { opacity: 0.35 },
  digit: { fontFamily: FONT_FAMILIES.sans, fontSize: 22, lineHeight: 28 },
  symbol: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 28 },
  variable: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 22, lineHeight: 28 },
}));
