import type { SweepVertex } from './sweep-ring';

/** An edge is identified by the vertex at which it starts in ring order. */
export type SweepEdge = SweepVertex;

/** The edges that the sweep line cuts, from bottom to top. A typed array shifts them in one copy. */
export class ActiveEdges {
  count = 0;
  private readonly indexes: Uint32Array;

  constructor(private readonly edges: readonly SweepEdge[]) {
    this.indexes = new Uint32Array(edges.length);
  }

  get(position: number): SweepEdge | undefined {
    if (position < 0 || position >= this.count) return undefined;
    return this.edges[this.indexes[position] ?? 0];
  }

  /** `edge` must be active. */
  findPosition(edge: SweepEdge): number {
    return this.indexes.indexOf(edge.index);
  }

  replace(position: number, edge: SweepEdge): void {
    this.indexes[position] = edge.index;
  }

  insertPair(position: number, lower: SweepEdge, upper: SweepEdge): void {
    this.indexes.copyWithin(position + 2, position, this.count);
    this.indexes[position] = lower.index;
    this.indexes[position + 1] = upper.index;
    this.count += 2;
  }

  removePair(position: number): void {
    this.indexes.copyWithin(position, position + 2, this.count);
    this.count -= 2;
  }
}
