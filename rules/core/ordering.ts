type Sorted = { id: string; sortIndex: number };

/** One place earlier or later in a list. */
export type Shift = -1 | 1;

export function nextSortIndex(rows: readonly Sorted[]): number {
  return Math.max(-1, ...rows.map((row) => row.sortIndex)) + 1;
}

/** The rows to put so that `row` changes places with its neighbour among `peers`. */
export function shifted<R extends Sorted>(
  all: readonly R[],
  peers: readonly R[],
  row: R,
  shift: Shift,
): R[] {
  const line = [...peers].sort(bySortIndex);
  const neighbour = line[line.indexOf(row) + shift];
  if (!neighbour) return [];
  return [...all]
    .sort(bySortIndex)
    .map((other) => (other === row ? neighbour : other === neighbour ? row : other))
    .flatMap((other, sortIndex) =>
      other.sortIndex === sortIndex ? [] : [{ ...other, sortIndex }],
    );
}

export function bySortIndex(a: { sortIndex: number }, b: { sortIndex: number }): number {
  return a.sortIndex - b.sortIndex;
}
