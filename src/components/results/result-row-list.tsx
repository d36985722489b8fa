import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ResultRow } from '../../geometry/results/result-row';
import { List } from '../ui/list';
import { useLayoutWidth } from '../ui/use-layout-width';
import { MIN_ROW_WIDTH, ResultRowView } from './result-row-view';

/** A few result rows, of which one at a time shows its steps. The parent scrolls them. */
export function ResultRowList({ rows }: { readonly rows: readonly ResultRow[] }): ReactElement {
  const [width, handleLayout] = useLayoutWidth(MIN_ROW_WIDTH);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  return (
    <View onLayout={handleLayout}>
      <List>
        {rows.map((row) => (
          <ResultRowView
            key={row.key}
            row={row}
            width={width}
            isExpanded={row.key === expandedKey}
            onExpandedKeyChange={setExpandedKey}
          />
        ))}
      </List>
    </View>
  );
}
