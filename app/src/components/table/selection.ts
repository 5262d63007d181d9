import { useRef } from 'react';

/** Which rows are ticked. The owner keeps the keys, so that it can act on them. */
export interface Selection<Row> {
  keys: ReadonlySet<string>;
  onChange: (keys: Set<string>) => void;
  allows: (row: Row) => boolean;
  /** What a screen reader calls a row's tick. */
  nameOf: (row: Row) => string;
}

interface Ticking {
  all: boolean | 'mixed';
  toggleAll: () => void;
  /** With `through`, every row from the last one toggled to this one follows it. */
  toggle: (index: number, through: boolean) => void;
}

export function useTicking<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
  selection: Selection<Row> | undefined,
): Ticking {
  const anchor = useRef<string>(null);
  const keysIn = (some: readonly Row[]): string[] =>
    selection ? some.filter(selection.allows).map(keyOf) : [];
  const offered = keysIn(rows);
  const ticked = offered.filter((key) => selection?.keys.has(key));

  function set(keys: string[], on: boolean): void {
    selection?.onChange(
      new Set(on ? [...ticked, ...keys] : ticked.filter((key) => !keys.includes(key))),
    );
  }
  return {
    all: ticked.length > 0 && (ticked.length === offered.length || 'mixed'),
    toggleAll: () => set(offered, ticked.length < offered.length),
    toggle(index, through) {
      const [key] = keysIn(rows.slice(index, index + 1));
      if (!key) return;
      const last = through ? rows.findIndex((row) => keyOf(row) === anchor.current) : -1;
      const from = last < 0 ? index : last;
      set(
        keysIn(rows.slice(Math.min(from, index), Math.max(from, index) + 1)),
        !ticked.includes(key),
      );
      anchor.current = key;
    },
  };
}
