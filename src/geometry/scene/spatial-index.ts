import { doRectanglesIntersect } from './rectangle';
import type { Rectangle } from './scene-node';

const CELL_SIZE = 128;

/** A uniform grid over `area` that finds the items whose rectangles meet a query. */
export class SpatialIndex<Item extends { readonly rectangle: Rectangle }> {
  private readonly cells: (Item[] | undefined)[] = [];
  private readonly columnCount: number;
  private readonly rowCount: number;

  constructor(
    private readonly area: Rectangle,
    items: readonly Item[],
  ) {
    this.columnCount = Math.floor((area.right - area.left) / CELL_SIZE) + 1;
    this.rowCount = Math.floor((area.bottom - area.top) / CELL_SIZE) + 1;
    for (const item of items) {
      for (const index of this.listCellIndexes(item.rectangle))
        (this.cells[index] ??= []).push(item);
    }
  }

  /** At most `maxCount` items, each once. */
  findItems(rectangle: Rectangle, maxCount: number): Item[] {
    const items: Item[] = [];
    for (const index of this.listCellIndexes(rectangle)) {
      for (const item of this.cells[index] ?? []) {
        if (items.length === maxCount) return items;
        if (doRectanglesIntersect(item.rectangle, rectangle) && !items.includes(item))
          items.push(item);
      }
    }
    return items;
  }

  private listCellIndexes({ left, top, right, bottom }: Rectangle): number[] {
    const { area, columnCount, rowCount } = this;
    const firstColumn = toCellCoordinate(left - area.left, columnCount);
    const lastColumn = toCellCoordinate(right - area.left, columnCount);
    const lastRow = toCellCoordinate(bottom - area.top, rowCount);
    const indexes: number[] = [];
    for (let row = toCellCoordinate(top - area.top, rowCount); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        indexes.push(row * columnCount + column);
      }
    }
    return indexes;
  }
}

function toCellCoordinate(offset: number, cellCount: number): number {
  return Math.min(cellCount - 1, Math.max(0, Math.floor(offset / CELL_SIZE)));
}
