import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { formatPathData } from '../../geometry/scene/scene-node';
import type { PathNode, Scene, TextNode } from '../../geometry/scene/scene-node';
import { FONT_FAMILIES } from '../ui/fonts';
import { createSvgMatrix } from '../ui/svg-matrix';

interface SceneViewProps {
  readonly scene: Scene;
}

/** A small decorative scene. It uses SVG views, because each Skia canvas holds a GPU surface. */
export const SceneView = memo(function SceneView({ scene }: SceneViewProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={scene.width} height={scene.height}>
        {scene.nodes.map((node, index) =>
          node.kind === 'path' ? renderPath(node, index) : renderText(node, index),
        )}
      </Svg>
    </View>
  );
});

function renderPath({ commands, fill, stroke }: PathNode, index: number): ReactElement {
  return (
    <Path
      key={index}
      d={formatPathData(commands)}
      fill={fill?.color ?? 'none'}
      fillOpacity={fill?.opacity}
      fillRule="evenodd"
      stroke={stroke?.color}
      strokeOpacity={stroke?.opacity}
      strokeWidth={stroke?.width}
      strokeDasharray={stroke?.dash}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function renderText({ text, x, y, font, fontSize, color }: TextNode, index: number): ReactElement {
  return (
    <Text
      key={index}
      transform={createSvgMatrix(x, y)}
      fontFamily={FONT_FAMILIES[font]}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
}
