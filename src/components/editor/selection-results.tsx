import { useState, type ReactElement } from 'react';
import { useCommittedFigure } from '../canvas/editor-context';
import { ResultsPanel } from '../results/results-panel';
import { useBackAction } from '../ui/use-back-action';
import { ShapeNameDialog } from './label-dialogs';

interface SelectionResultsProps {
  readonly isExpanded: boolean;
  readonly onExpandedChange: (isExpanded: boolean) => void;
}

/** The Results panel with its Rename dialog. Android's back action collapses it. */
export function SelectionResults(props: SelectionResultsProps): ReactElement {
  const figure = useCommittedFigure();
  const [isRenaming, setIsRenaming] = useState(false);
  useBackAction(() => props.onExpandedChange(false), props.isExpanded);
  return (
    <>
      <ResultsPanel {...props} onRename={() => setIsRenaming(true)} />
      {isRenaming && figure && (
        <ShapeNameDialog figure={figure} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
