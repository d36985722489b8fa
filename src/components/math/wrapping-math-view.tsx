import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutWidth } from '../ui/use-layout-width';
import type { MathGraphicProps } from './math-graphic';
import { MathView } from './math-view';

/** Used until the first layout. It fits the narrowest supported screen. */
const DEFAULT_WIDTH = 220;

/** A `MathView` that breaks its lines at its parent's width. */
export function WrappingMathView(props: Omit<MathGraphicProps, 'maxWidth'>): ReactElement {
  const [width, handleLayout] = useLayoutWidth(DEFAULT_WIDTH);
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <MathView {...props} maxWidth={width} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
