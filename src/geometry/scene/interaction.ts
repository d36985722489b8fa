import type { Figure, Point, RealPoint } from '../figures/figure';
import type { RegionOperation } from '../model/shape';
import type { MathNode } from '../notation/math-node';
import type { Segment } from '../overlays/overlay';
import { resolveColor } from './colors';
import type { FigureScene } from './scene-entry';
import {
  buildHandle,
  buildPickablePoint,
  buildSnapIndicator,
  buildWarningBadge,
} from './handle-nodes';
import type { InteractionHandle } from './handle-nodes';
import { GLOW_WIDTH, buildContourNodes, buildHighlight, createGlowStroke } from './highlight';
import { decimateMarkers } from './marker-decimation';
import { createDashedStroke, createDotNode } from './marks';
import { buildOutlineNodes, projectSegment } from './outline';
import { PALETTES } from './palette';
import { createRoundedRectangleCommands } from './path-commands';
import { buildReadout } from './readout';
import { expandRectangle, isPointInRectangle } from './rectangle';
import { getClipRectangle, projectPoint, projectRealPoint } from './scene-context';
import type { SceneContext } from './scene-context';
import type { LabelBox, SceneNode } from './scene-node';
import { buildDrawPreview, buildPointPair } from './tool-nodes';

/** What the canvas shows over the drawing while it is edited. Positions are world points. */
export interface Interaction {
  readonly selectedScene?: FigureScene | null;
  /** The measurement of `selectedScene` whose result is expanded. */
  readonly highlightedKey?: string | null;
  readonly selectedLabelKey?: string | null;
  readonly selectedEdge?: Segment | null;
  readonly handles?: readonly InteractionHandle[];
  readonly snapPoint?: Point | null;
  /** Coordinates or an angle, offset from the touch at `position`. */
  readonly readout?: { readonly position: Point; readonly content: MathNode } | null;
  /** The points of the canvas's width that a side panel covers. */
  readonly rightInset?: number;
  /** Where polygons cross themselves. */
  readonly warningPoints?: readonly Point[];
  /** The Draw tool's polyline. */
  readonly drawPoints?: readonly RealPoint[];
  readonly pickablePoints?: readonly Point[];
  /** The Coordinates tool's points: none, the first, or both. */
  readonly pickedPoints?: readonly RealPoint[];
  /** The labels on the canvas, which the labels of `pickedPoints` avoid. */
  readonly labelBoxes?: readonly LabelBox[];
  readonly pickedParts?: readonly PickedPart[];
}

interface PickedPart {
  readonly figure: Figure;
  readonly operation: RegionOperation;
}

/** Keeps the handles and badges whose centres are just out of view. */
const MARKER_MARGIN = 24;

/** The layer above the figures. Exports and thumbnails never contain it. */
export function buildInteractionScene(
  interaction: Interaction,
  context: SceneContext,
): SceneNode[] {
  const { readout, snapPoint, drawPoints = [], pickedPoints = [], handles = [] } = interaction;
  const markerArea = expandRectangle(getClipRectangle(context), MARKER_MARGIN);
  const pickableMarkers = (interaction.pickablePoints ?? []).map((position) => ({ position }));

  function buildMarker(
    worldPoint: Point | null | undefined,
    build: (center: Point) => SceneNode[],
  ): SceneNode[] {
    const center = worldPoint && projectPoint(context.viewport, worldPoint);
    return center && isPointInRectangle(center, markerArea) ? build(center) : [];
  }

  return [
    (interaction.pickedParts ?? []).flatMap((part) => buildPickedPart(part, context)),
    buildSelection(interaction, context),
    buildDrawPreview(drawPoints, context),
    buildMarker(snapPoint, (center) => buildSnapIndicator(center, context)),
    decimateMarkers(pickableMarkers, markerArea, context.viewport).flatMap(({ position }) =>
      buildPickablePoint(projectPoint(context.viewport, position), context),
    ),
    decimateMarkers(handles, markerArea, context.viewport).flatMap((handle) =>
      buildHandle(handle, projectPoint(context.viewport, handle.position), context),
    ),
    buildPointPair(pickedPoints, interaction.labelBoxes ?? [], context),
    (interaction.warningPoints ?? []).flatMap((point) =>
      buildMarker(point, (center) => buildWarningBadge(center, context)),
    ),
    readout
      ? buildMarker(readout.position, (center) =>
          buildReadout(readout.content, center, context, interaction.rightInset ?? 0),
        )
      : [],
  ].flat();
}

function buildSelection(interaction: Interaction, context: SceneContext): SceneNode[] {
  const { selectedScene: scene, highlightedKey, selectedLabelKey, selectedEdge } = interaction;
  if (!scene) return [];
  const { figure } = scene;
  const palette = PALETTES[context.scheme];
  const { strokeColor, strokeWidth } = figure.shape.style;
  const color = resolveColor(strokeColor, context.scheme);
  const glow = createGlowStroke(color, strokeWidth);
  const nodes: SceneNode[] = buildOutlineNodes(
    scene.body.contours,
    { stroke: glow },
    getClipRectangle(context),
  );
  const vertex = scene.body.contours.length === 0 ? figure.vertices[0] : undefined;
  if (vertex) {
    const dot = createDotNode(
      projectRealPoint(context.viewport, vertex.position),
      glow.width,
      color,
    );
    nodes.push({ ...dot, fill: { color, opacity: glow.opacity } });
  }
  if (selectedEdge) {
    const line = { color: palette.overlay, width: strokeWidth + 1.5 };
    // The band marks the edge where the line's colour is close to the shape's.
    const band = { ...line, width: strokeWidth + 3 * GLOW_WIDTH, opacity: glow.opacity };
    const contours = [projectSegment(context.viewport, selectedEdge)];
    for (const stroke of [band, line]) {
      nodes.push(...buildOutlineNodes(contours, { stroke }, getClipRectangle(context)));
    }
  }
  if (highlightedKey) nodes.push(...buildHighlight(scene, highlightedKey, context));
  const labelBox = scene.labelBoxes.find(({ key }) => key === selectedLabelKey);
  if (labelBox) {
    nodes.push({
      kind: 'path',
      commands: createRoundedRectangleCommands(expandRectangle(labelBox, 5), 6),
      fill: { color: palette.accent, opacity: 0.1 },
      stroke: { color: palette.accent, width: 1.25 },
    });
  }
  return nodes;
}

/** A part that is cut away is dashed as well as coloured differently. */
function buildPickedPart({ figure, operation }: PickedPart, context: SceneContext): SceneNode[] {
  const palette = PALETTES[context.scheme];
  const { strokeWidth } = figure.shape.style;
  const color = operation === 'subtract' ? palette.overlay : palette.accent;
  const frame = { figure, context };
  const glow = createGlowStroke(color, strokeWidth);
  const nodes = buildContourNodes(frame, { stroke: glow });
  if (operation !== 'subtract') return nodes;
  const width = strokeWidth + 0.5;
  return nodes.concat(
    buildContourNodes(frame, { stroke: { color: palette.canvasBackground, width } }),
    buildContourNodes(frame, { stroke: createDashedStroke(color, width, [2, 2.5]) }),
  );
}
