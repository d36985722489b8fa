import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MathView } from './math-view';
import type { MathViewProps } from './math-view';

/** Used until the first layout. It fits the narrowest supported screen. */
const DEFAULT_WIDTH = 220;

/** A `MathView` that breaks its lines at its parent's width. */
export function WrappingMathView(props: Omit<MathViewProps, 'maxWidth'>): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.container}>
      <MathView {...props} maxWidth={width > 0 ? width : DEFAULT_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
