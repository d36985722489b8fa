import Blend from 'lucide-react-native/icons/blend';
import CircleOff from 'lucide-react-native/icons/circle-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import type { ReactElement } from 'react';

import { getPartRejectionReason, getRegionStatus } from '../../geometry/regions/region-support';
import { getResultRows } from '../../geometry/results/result-rows';
import { useDisplayOptions, useSelectedFigure } from '../canvas/editor-context';
import { ResultRowList } from '../results/result-row-list';
import { PanelMessage } from './panel-message';
import type { PartFigure } from './use-part-figures';

/** The region's area, or the reason that there is none yet. */
export function CombineStatus({ parts }: { readonly parts: readonly PartFigure[] }): ReactElement {
  const status = useMemo(() => (parts.length > 1 ? getRegionStatus(parts) : null), [parts]);
  const firstPartRefusal = parts[0] ? getPartRejectionReason(parts[0].figure) : null;
  const reason = status?.kind === 'unsupported' ? status.reason : firstPartRefusal;

  if (reason !== null) {
    return (
      <PanelMessage icon={TriangleAlert} title="Can’t combine this" message={reason} isWarning />
    );
  }
  if (status === null) {
    return (
      <PanelMessage
        icon={Blend}
        title="Pick a second shape"
        message="Tap one on the canvas or choose below, to add it, subtract it or keep the overlap."
      />
    );
  }
  if (status.kind === 'empty') {
    return (
      <PanelMessage
        icon={CircleOff}
        title="Nothing is left to shade"
        message="The area is 0. Change an operation or the order of the parts."
        isWarning
      />
    );
  }
  return <LiveArea />;
}

function LiveArea(): ReactElement {
  const figure = useSelectedFigure();
  const options = useDisplayOptions();
  const rows = figure ? getResultRows(figure, options, 'plain') : [];
  return <ResultRowList rows={rows.filter(({ key }) => key === 'area')} />;
}
