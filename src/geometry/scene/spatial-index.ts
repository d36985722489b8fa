import { doRectanglesIntersect } from './rectangle';
import type { Rectangle } from './scene-node';

const CELL_SIZE = 128;

/**
 * A uniform grid over `area` that finds the items whose rectangles meet a query. Its lines lie at
 * multiples of the cell size, so the order of the results does not depend on `area`.
 */
export class SpatialIndex<Item extends { readonly rectangle: Rectangle }> {
  private readonly cells: (Item[] | undefined)[] = [];
  private readonly left: number;
  private readonly top: number;
  private readonly columnCount: number;
  private readonly rowCount: number;

  constructor(area: Rectangle, items: readonly Item[]) {
    this.left = Math.floor(area.left / CELL_SIZE) * CELL_SIZE;
    this.top = Math.floor(area.top / CELL_SIZE) * CELL_SIZE;
    this.columnCount = Math.floor((area.right - this.left) / CELL_SIZE) + 1;
    this.rowCount = Math.floor((area.bottom - this.top) / CELL_SIZE) + 1;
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
    const { columnCount, rowCount } = this;
    const firstColumn = toCellCoordinate(left - this.left, columnCount);
    const lastColumn = toCellCoordinate(right - this.left, columnCount);
    const lastRow = toCellCoordinate(bottom - this.top, rowCount);
    const indexes: number[] = [];
    for (let row = toCellCoordinate(top - this.top, rowCount); row <= lastRow; row++) {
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
