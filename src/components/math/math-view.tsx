import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMathAsSpeech } from '../../geometry/notation/speech';
import { MathGraphic, type MathGraphicProps } from './math-graphic';

/** Typeset notation that a screen reader speaks as words. */
export function MathView(props: MathGraphicProps): ReactElement {
  return (
    <View accessible role="img" aria-label={formatMathAsSpeech(props.node, props.unitText)}>
      <MathGraphic {...props} />
    </View>
  );
}
