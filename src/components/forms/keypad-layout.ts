import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Delete from 'lucide-react-native/icons/delete';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Radical from 'lucide-react-native/icons/radical';
import type { DecimalSeparator } from '../../geometry/model/display-options';
import type { Unit } from '../../geometry/model/drawing';
import type { Dimension } from '../../geometry/results/measurement';
import type { TextCommand } from '../../store/forms/text-editing';
import { UNIT_LABELS } from '../options/option-labels';

export type KeyAction = TextCommand | { readonly kind: 'next' | 'paste' | 'switchPage' };

export interface KeyDefinition {
  /** The accessible name. */
  readonly label: string;
  readonly face: string | LucideIcon;
  readonly appearance: 'digit' | 'symbol' | 'variable' | 'word' | 'action';
  readonly action: KeyAction;
  readonly isDisabled?: boolean;
}

export type KeypadPage = readonly (readonly KeyDefinition[])[];

function createInsertKey(
  appearance: KeyDefinition['appearance'],
  text: string,
  label = text,
  face: KeyDefinition['face'] = text.trim(),
): KeyDefinition {
  return { label, face, appearance, action: { kind: 'insert', text } };
}

function createDigitKeys(digits: string): KeyDefinition[] {
  return Array.from(digits, (digit) => createInsertKey('digit', digit));
}

function createCommandKey(
  label: string,
  face: KeyDefinition['face'],
  action: KeyAction,
  appearance: KeyDefinition['appearance'] = 'word',
): KeyDefinition {
  return { label, face, appearance, action };
}

function createNextKey(label: string): KeyDefinition {
  return createCommandKey(label, label, { kind: 'next' }, 'action');
}

function createUnitKey(unit: Unit, dimension: Dimension): KeyDefinition {
  const label = UNIT_LABELS[unit];
  if (dimension === 'area') {
    return createInsertKey('word', ` ${unit}²`, `Square ${label.toLowerCase()}`);
  }
  return { ...createInsertKey('word', ` ${unit}`, label), isDisabled: dimension !== 'length' };
}

const DELETE_KEY = createCommandKey('Backspace', Delete, { kind: 'deleteBackward' });
const PARENTHESIS_KEY = createCommandKey('Bracket', '( )', { kind: 'parenthesis' }, 'symbol');

export function createNumberPage(separator: DecimalSeparator, nextLabel: string): KeypadPage {
  return [
    [...createDigitKeys('789'), createInsertKey('symbol', '/', 'Fraction bar'), DELETE_KEY],
    [
      ...createDigitKeys('456'),
      createInsertKey('symbol', '√', 'Square root', Radical),
      PARENTHESIS_KEY,
    ],
    [
      ...createDigitKeys('123'),
      createInsertKey('variable', 'π', 'Pi'),
      createCommandKey('More symbols and units', Ellipsis, { kind: 'switchPage' }),
    ],
    [
      ...createDigitKeys('0'),
      createInsertKey('digit', separator, separator === '.' ? 'Decimal point' : 'Decimal comma'),
      createInsertKey('digit', '−', 'Minus'),
      createCommandKey('Mixed number', '1½', { kind: 'mixedNumber' }, 'symbol'),
      createNextKey(nextLabel),
    ],
  ];
}

export function createSymbolPage(dimension: Dimension, nextLabel: string): KeypadPage {
  const createUnitKeys = (units: readonly Unit[]): KeyDefinition[] =>
    units.map((unit) => createUnitKey(unit, dimension));
  const isDisabled = dimension !== 'angle';
  return [
    [...createUnitKeys(['mm', 'cm', 'm']), createInsertKey('digit', '+', 'Plus'), DELETE_KEY],
    [
      ...createUnitKeys(['in', 'ft', 'yd']),
      createInsertKey('digit', '×', 'Times'),
      createCommandKey('Clear field', 'Clear', { kind: 'clear' }),
    ],
    [
      ...createUnitKeys(['km']),
      { ...createInsertKey('word', '°', 'Degrees', 'deg'), isDisabled },
      { ...createInsertKey('word', ' rad', 'Radians'), isDisabled },
      createInsertKey('digit', '²', 'Squared', 'x²'),
      createCommandKey('Numbers', '123', { kind: 'switchPage' }),
    ],
    [
      createCommandKey('Move cursor left', ChevronLeft, { kind: 'moveCaret', offset: -1 }),
      createCommandKey('Move cursor right', ChevronRight, { kind: 'moveCaret', offset: 1 }),
      createCommandKey('Paste', ClipboardPaste, { kind: 'paste' }),
      PARENTHESIS_KEY,
      createNextKey(nextLabel),
    ],
  ];
}
