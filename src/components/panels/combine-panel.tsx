import type { ReactElement } from 'react';

import { getPartRejectionReason } from '../../geometry/regions/region-support';
import { List } from '../ui/list';
import { CombinePartRow } from './combine-part-row';
import { CombineSetups } from './combine-setups';
import { CombineStatus } from './combine-status';
import { PanelBody, ToolPanel } from './tool-panel';
import { usePartFigures } from './use-part-figures';

/** Builds a region from the selected shape, or edits the selected region. */
export function CombinePanel(): ReactElement {
  const parts = usePartFigures();
  const [firstPart] = parts;
  const canAddParts = firstPart !== undefined && getPartRejectionReason(firstPart.figure) === null;
  return (
    <ToolPanel title="Combine" hasDoneButton={parts.length > 1}>
      <PanelBody>
        <CombineStatus parts={parts} />
        {parts.length > 1 && (
          <List>
            {parts.map((part, index) => (
              <CombinePartRow key={part.figure.shape.id} part={part} index={index} parts={parts} />
            ))}
          </List>
        )}
        {canAddParts && <CombineSetups parts={parts} />}
      </PanelBody>
    </ToolPanel>
  );
}
