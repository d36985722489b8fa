import type { ReactElement } from 'react';
import type { Figure } from '../../geometry/figures/figure';
import { getFigureTitle } from '../../geometry/figures/figure-title';
import { getSummaryRows } from '../../geometry/results/result-rows';
import { formatRowAsText } from '../../geometry/results/result-text';
import { resolveColor } from '../../geometry/scene/colors';
import { useDisplayOptions } from '../canvas/editor-context';
import { ShapeIcon } from '../forms/shape-icon';
import { formatRowAsSpeech } from '../results/row-speech';
import { ChoiceRow } from '../ui/choice-row';
import { useThemeScheme } from '../ui/theme';

const ICON_SIZE = 32;

interface ShapeRowProps {
  readonly figure: Figure;
  readonly isSelected: boolean;
  /** Why the shape cannot be picked. It disables the row. */
  readonly refusal?: string | null;
  readonly onPress: () => void;
}

/** A shape in a list. Its colour and first result distinguish it from shapes with the same title. */
export function ShapeRow({ figure, refusal = null, ...rowProps }: ShapeRowProps): ReactElement {
  const [summaryRow] = getSummaryRows(figure, useDisplayOptions());
  const title = getFigureTitle(figure);
  const spokenResult = summaryRow && formatRowAsSpeech(summaryRow.label, summaryRow.getDisplay());
  return (
    <ChoiceRow
      label={title}
      spokenLabel={[title, refusal ?? spokenResult].filter(Boolean).join(', ')}
      description={refusal ?? (summaryRow && formatRowAsText(summaryRow))}
      isDisabled={refusal !== null}
      leadingContent={<FigureIcon figure={figure} />}
      {...rowProps}
    />
  );
}

export function FigureIcon({ figure }: { readonly figure: Figure }): ReactElement {
  const { type, style } = figure.shape;
  const color = resolveColor(style.strokeColor, useThemeScheme());
  return <ShapeIcon type={type} size={ICON_SIZE} color={color} />;
}
