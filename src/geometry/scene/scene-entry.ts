import type { Figure } from '../figures/figure';
import { areListsEqual } from '../figures/equality';
import { memoizeByIdentity } from '../figures/memoize';
import { buildFigureBody, getFigureReach } from './figure-body';
import type { FigureBody } from './figure-body';
import { NO_LABELS, planLabels, positionFigureLabels } from './labels/figure-labels';
import type { FigureLabels, LabelPlan } from './labels/figure-labels';
import { buildLabelNodes } from './labels/label-layout';
import type { PositionedLabel } from './labels/label-layout';
import type { Obstacles } from './labels/obstacles';
import { getRectangleSize } from './rectangle';
import { getPage } from './scene-context';
import type { SceneContext } from './scene-context';
import type { SceneNode } from './scene-node';
import type { Viewport } from './viewport';

/** One figure as it is drawn, with its overlays and labels. */
export interface FigureScene extends FigureLabels {
  readonly figure: Figure;
  readonly body: FigureBody;
  /** The fill, overlays, marks and outline. */
  readonly shapeNodes: readonly SceneNode[];
  readonly labelNodes: readonly SceneNode[];
}

/** In overscans. A larger figure is clipped to each window, and so is built again after a pan. */
const MAX_WHOLE_FIGURE_SIZE = 2;

/** By shape id, so that each frame of a drag replaces the one before. */
const getEntries = memoizeByIdentity<Viewport, Map<string, SceneEntry>>(() => new Map());

/** The cached entry of `figure`, or null when the figure is out of reach of `context`. */
export function getSceneEntry(
  figure: Figure,
  context: SceneContext,
  isRegionPart: boolean,
): SceneEntry | null {
  const page = getPage(context);
  const entries = getEntries(context.viewport);
  const cachedEntry = entries.get(figure.shape.id);
  const isSameFigure =
    cachedEntry?.body.figure === figure && cachedEntry.isRegionPart === isRegionPart;
  if (isSameFigure && (cachedEntry.context === page || cachedEntry.context === context)) {
    return cachedEntry;
  }
  const entry =
    isSameFigure && canShareBodies(cachedEntry.context, page)
      ? new SceneEntry(cachedEntry.body, page, isRegionPart)
      : createSceneEntry(figure, context, isRegionPart);
  if (entry) entries.set(figure.shape.id, entry);
  return entry;
}

/** For two contexts of one viewport. A body has no labels, so the display options do not matter. */
function canShareBodies(first: SceneContext, second: SceneContext): boolean {
  return !first.window && first.overscan === second.overscan && first.scheme === second.scheme;
}

function createSceneEntry(
  figure: Figure,
  context: SceneContext,
  isRegionPart: boolean,
): SceneEntry | null {
  const reach = getFigureReach(figure, context.viewport);
  const isWhole = getRectangleSize(reach) <= MAX_WHOLE_FIGURE_SIZE * context.overscan;
  const entryContext = isWhole ? getPage(context) : context;
  const body = buildFigureBody(figure, entryContext, isRegionPart, reach);
  return body && new SceneEntry(body, entryContext, isRegionPart);
}

/** A figure's body with its latest scenes, which keep their identity until they look different. */
export class SceneEntry {
  private plan: LabelPlan | null = null;
  private unlabeledScene: FigureScene | null = null;
  private labeledScene: FigureScene | null = null;
  /** The lines and labels of the neighbours that `labeledScene` was laid out among. */
  private neighborObstacles: Obstacles | null = null;

  constructor(
    readonly body: FigureBody,
    readonly context: SceneContext,
    readonly isRegionPart: boolean,
  ) {}

  getUnlabeledScene(): FigureScene {
    return (this.unlabeledScene ??= this.createScene(NO_LABELS, this.listShapeNodes([])));
  }

  getLabeledScene(neighborObstacles: Obstacles): FigureScene {
    const { labeledScene: previousScene, neighborObstacles: previousObstacles } = this;
    this.neighborObstacles = neighborObstacles;
    if (
      previousScene &&
      previousObstacles &&
      areSameObstacles(previousObstacles, neighborObstacles)
    ) {
      return previousScene;
    }
    this.plan ??= planLabels(this.body, this.context);
    const labels = positionFigureLabels(this.plan, neighborObstacles, this.context);
    // Unmoved labels keep their scene, so that a change does not spread through the drawing.
    if (previousScene && areListsEqual(previousScene.labels, labels.labels, isSameLabel)) {
      return previousScene;
    }
    const shapeNodes = previousScene?.shapeNodes ?? this.listShapeNodes(this.plan.markNodes);
    return (this.labeledScene = this.createScene(labels, shapeNodes));
  }

  private listShapeNodes(markNodes: readonly SceneNode[]): readonly SceneNode[] {
    if (markNodes.length === 0 && this.unlabeledScene) return this.unlabeledScene.shapeNodes;
    return this.body.interiorNodes.concat(markNodes, this.body.outlineNodes);
  }

  private createScene(
    { labels, labelBoxes, labelObstacle }: FigureLabels,
    shapeNodes: readonly SceneNode[],
  ): FigureScene {
    const { body } = this;
    const labelNodes = buildLabelNodes(labels, this.context);
    return { figure: body.figure, body, shapeNodes, labelNodes, labels, labelBoxes, labelObstacle };
  }
}

function areSameObstacles(first: Obstacles, second: Obstacles): boolean {
  return areListsEqual(first.soft, second.soft) && areListsEqual(first.hard, second.hard);
}

function isSameLabel(first: PositionedLabel, second: PositionedLabel): boolean {
  return (
    first.request === second.request &&
    first.rectangle.left === second.rectangle.left &&
    first.rectangle.top === second.rectangle.top &&
    first.coversLine === second.coversLine
  );
}
