interface ItemLayout {
  readonly index: number;
  readonly offset: number;
  readonly length: number;
}

/**
 * Computes row offsets from measured heights for a FlatList's `getItemLayout`. The offsets that the list measures
 * itself go stale when a row changes its height, and a render window that ends in the resulting gap
 * renders all remaining rows.
 */
export class RowLayout<Row extends { readonly key: string }> {
  private readonly heights = new Map<string, number>();
  private cachedRows: ArrayLike<Row> | null = null;
  private offsets: readonly number[] = [];

  constructor(private readonly estimatedHeight: number) {}

  setHeight(key: string, height: number): void {
    this.heights.set(key, height);
    this.cachedRows = null;
  }

  readonly getItemLayout = (rows: ArrayLike<Row> | null | undefined, index: number): ItemLayout => {
    if (rows && rows !== this.cachedRows) {
      this.cachedRows = rows;
      this.offsets = this.computeOffsets(Array.from(rows));
    }
    const offset = this.offsets[index] ?? 0;
    return { index, offset, length: (this.offsets[index + 1] ?? offset) - offset };
  };

  /** The top of each row, and then the bottom of the last. */
  private computeOffsets(rows: readonly Row[]): number[] {
    const offsets = [0];
    let bottom = 0;
    for (const { key } of rows) {
      bottom += this.heights.get(key) ?? this.estimatedHeight;
      offsets.push(bottom);
    }
    return offsets;
  }
}
