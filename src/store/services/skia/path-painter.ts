import { FillType, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import type { SkCanvas, SkPaint, SkPath, SkRRect } from '@shopify/react-native-skia';

import type { Fill, PathCommand, PathNode, Stroke } from '../../../geometry/scene/scene-node';

export interface PathPainter {
  /** Keeps the path for the next node, which often strokes what this one fills. */
  readonly drawPath: (canvas: SkCanvas, node: PathNode) => void;
  /** Returns the shared fill paint, which is valid until the next call. */
  readonly getFillPaint: (fill: Fill) => SkPaint;
}

export function createPathPainter(): PathPainter {
  const fillPaint = Skia.Paint();
  const strokePaint = Skia.Paint();
  strokePaint.setStyle(PaintStyle.Stroke);
  strokePaint.setStrokeCap(StrokeCap.Round);
  strokePaint.setStrokeJoin(StrokeJoin.Round);
  // Each path starts as a copy of this one, because CanvasKit leaks a builder in every setFillType.
  const emptyPath = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd).detach();
  const setFillColor = createColorSetter(fillPaint);
  const setStrokeColor = createColorSetter(strokePaint);
  let isStrokeDashed = false;
  let lastCommands: readonly PathCommand[] = [];
  let lastPath = extendPath(emptyPath, lastCommands);

  function getFillPaint(fill: Fill): SkPaint {
    setFillColor(fill);
    return fillPaint;
  }

  function getStrokePaint(stroke: Stroke): SkPaint {
    setStrokeColor(stroke);
    strokePaint.setStrokeWidth(stroke.width);
    if (stroke.dash || isStrokeDashed) {
      const dashEffect = stroke.dash ? Skia.PathEffect.MakeDash([...stroke.dash]) : null;
      strokePaint.setPathEffect(dashEffect);
      dashEffect?.dispose();
      isStrokeDashed = dashEffect !== null;
    }
    return strokePaint;
  }

  function drawPath(canvas: SkCanvas, { commands, fill, stroke }: PathNode): void {
    if (stroke && stroke.opacity === undefined && !fill && isLineList(commands)) {
      drawLines(canvas, commands, getStrokePaint(stroke));
      return;
    }
    const [command] = commands;
    if (command?.[0] === 'R' && commands.length === 1) {
      const rectangle = toSkiaRectangle(command);
      if (fill) canvas.drawRRect(rectangle, getFillPaint(fill));
      if (stroke) canvas.drawRRect(rectangle, getStrokePaint(stroke));
      return;
    }
    if (commands !== lastCommands) {
      lastPath.dispose();
      lastPath = extendPath(emptyPath, commands);
      lastCommands = commands;
    }
    if (fill) canvas.drawPath(lastPath, getFillPaint(fill));
    if (stroke) canvas.drawPath(lastPath, getStrokePaint(stroke));
  }

  return { drawPath, getFillPaint };
}

/** Skips the native calls while the colour repeats, as it does from label to label. */
function createColorSetter(paint: SkPaint): (fill: Fill) => void {
  let currentColor = '';
  let currentOpacity = 1;
  return ({ color, opacity = 1 }) => {
    if (color === currentColor && opacity === currentOpacity) return;
    paint.setColor(Skia.Color(color));
    if (opacity !== 1) paint.setAlphaf(opacity);
    currentColor = color;
    currentOpacity = opacity;
  };
}

function isLineList(commands: readonly PathCommand[]): boolean {
  return commands.every((command, index) => command[0] === (index % 2 === 0 ? 'M' : 'L'));
}

/** The GPU draws single lines directly, but tessellates a path such as the grid on every frame. */
function drawLines(canvas: SkCanvas, commands: readonly PathCommand[], paint: SkPaint): void {
  for (let index = 0; index < commands.length; index += 2) {
    const start = commands[index];
    const end = commands[index + 1];
    if (start?.[0] === 'M' && end?.[0] === 'L') {
      canvas.drawLine(start[1], start[2], end[1], end[2], paint);
    }
  }
}

function toSkiaRectangle(command: Extract<PathCommand, { 0: 'R' }>): SkRRect {
  const [, x, y, width, height, radius] = command;
  return { rect: { x, y, width, height }, rx: radius, ry: radius };
}

function extendPath(basePath: SkPath, commands: readonly PathCommand[]): SkPath {
  const builder = Skia.PathBuilder.MakeFromPath(basePath);
  for (const command of commands) {
    switch (command[0]) {
      case 'M':
        builder.moveTo(command[1], command[2]);
        break;
      case 'L':
        builder.lineTo(command[1], command[2]);
        break;
      case 'C':
        builder.cubicTo(command[1], command[2], command[3], command[4], command[5], command[6]);
        break;
      case 'R':
        builder.addRRect(toSkiaRectangle(command));
        break;
      case 'Z':
        builder.close();
        break;
    }
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}
