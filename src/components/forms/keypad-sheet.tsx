import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EditOutcome } from '../../store/editor/history';
import { dismissNotice } from '../../store/editor/selection-actions';
import type { TextSelection } from '../../store/forms/text-editing';
import { useEditorStore } from '../canvas/editor-context';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { SheetFrame } from '../ui/sheet';
import { SPACING } from '../ui/tokens';
import { KeypadArea } from './keypad-area';
import { MathFormContext, type MathFieldState } from './math-form-context';
import type { FieldFocus } from './use-field-focus';
import { useFormLayout } from './use-form-layout';

/** The state and handlers that a form's hook provides. */
export interface KeypadFormProps {
  readonly focus: FieldFocus;
  readonly focusedField: MathFieldState;
  /** Closing then asks before the typed values are discarded. */
  readonly isDirty: boolean;
  /** Turns the Next key into a Done key that submits the valid form. */
  readonly isLastField?: boolean;
  readonly onChangeText: (name: string, text: string) => void;
  readonly onNext: () => void;
}

interface KeypadSheetProps extends KeypadFormProps {
  readonly title: string;
  readonly isFullSize?: boolean;
  readonly submitLabel: string;
  /** Null while the form is invalid. Unless it returns a refusal, the sheet closes. */
  readonly onSubmit: (() => EditOutcome | undefined) | null;
  readonly onClose: () => void;
  /** The fields. They do their own scrolling and padding. */
  readonly children: ReactNode;
}

/** A modal form of math fields, with its submit button and the keypad below or beside it. */
export function KeypadSheet(props: KeypadSheetProps): ReactElement {
  const { title, isFullSize = false, focus, focusedField, onSubmit, onClose } = props;
  const store = useEditorStore();
  const { isCompact, isKeypadBeside } = useFormLayout();
  const { bottom } = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const isSubmitted = useRef(false);

  function changeText(name: string, text: string, selection: TextSelection | null): void {
    setFailureMessage(null);
    focus.recordEdit(name, selection);
    props.onChangeText(name, text);
  }
  function submitForm(): void {
    // A second tap can arrive while the sheet is closing.
    if (isSubmitted.current) return;
    const outcome = onSubmit?.();
    if (outcome?.status !== 'refused') {
      isSubmitted.current = true;
      onClose();
      return;
    }
    setFailureMessage(outcome.message);
    dismissNotice(store);
  }
  const isDone = props.isLastField === true && onSubmit !== null;
  const moveToNextField = isDone ? submitForm : props.onNext;
  const submitButton = (
    <Button
      label={props.submitLabel}
      isCompact={isCompact}
      isDisabled={onSubmit === null}
      onPress={submitForm}
      style={!isCompact && styles.footerItem}
    />
  );

  return (
    <SheetFrame
      title={title}
      isFullSize={isFullSize}
      headerControls={isCompact && submitButton}
      onClose={props.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <MathFormContext value={{ focus, changeText, moveToNextField }}>
        <View style={[styles.body, isKeypadBeside && styles.columns]}>
          <View style={[styles.body, isKeypadBeside && { flexBasis: 0, paddingBottom: bottom }]}>
            {props.children}
            {failureMessage !== null && (
              <Banner tone="danger" message={failureMessage} style={styles.footerItem} />
            )}
            {!isCompact && submitButton}
          </View>
          <KeypadArea
            field={focusedField}
            nextLabel={isDone ? 'Done' : 'Next'}
            onPasteError={() => setFailureMessage('Couldn’t read the clipboard')}
          />
        </View>
      </MathFormContext>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard what you typed?"
          message="These values haven’t been added to the drawing."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row' },

  footerItem: { marginHorizontal: SPACING.screen, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
