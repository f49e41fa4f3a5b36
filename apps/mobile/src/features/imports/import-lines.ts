import type { PreviewProblem } from "@fantamates/domain/contract/imports/schemas";
import type { Tone } from "@fantamates/ui";
import { useState } from "react";

/** One row of a file, as the person sees it before importing. */
export interface ImportLine<Values> {
  key: string;
  row: number;
  values: Values;
  ticked: boolean;
  /** The team or an earlier row has it already, so there is nothing to tick. */
  isKnown: boolean;
  marks: { label: string; tone: Tone }[];
  problems: PreviewProblem[];
}

export interface ImportLines<Values> {
  readable: ImportLine<Values>[];
  toFix: ImportLine<Values>[];
  ticked: Values[];
  hasChanges: boolean;
  tickAll: (ticked: boolean) => void;
  change: (line: ImportLine<Values>, change: Partial<ImportLine<Values>>) => void;
}

export function linesToFix<Draft, Values>(
  problems: readonly (PreviewProblem & { draft?: Draft })[],
  valuesOf: (draft: Draft) => Values,
): ImportLine<Values>[] {
  const lines = new Map<number, ImportLine<Values>>();
  for (const problem of problems) {
    const { row, draft } = problem;
    if (row === null || !draft) continue;
    lines.set(row, {
      key: String(row),
      row,
      values: valuesOf(draft),
      ticked: false,
      isKnown: false,
      marks: [],
      problems: [...(lines.get(row)?.problems ?? []), problem],
    });
  }
  return [...lines.values()];
}

/** Ticks and corrections are kept by row, so they outlast a new reading of the file. */
export function useImportLines<Values>(read: readonly ImportLine<Values>[]): ImportLines<Values> {
  const [changes, setChanges] = useState<Record<string, Partial<ImportLine<Values>>>>({});
  const lines = read.map((line) => (changes[line.key] ? { ...line, ...changes[line.key] } : line));
  const readable = lines
    .filter(({ problems }) => problems.length === 0)
    .sort((a, b) => a.row - b.row);

  return {
    readable,
    toFix: lines.filter(({ problems }) => problems.length > 0),
    ticked: readable.filter(({ ticked }) => ticked).map(({ values }) => values),
    hasChanges: Object.values(changes).some(({ values }) => values),
    tickAll(ticked) {
      const tickable = readable.filter(({ isKnown }) => !isKnown);
      const ticks = tickable.map(({ key }) => [key, { ...changes[key], ticked }]);
      setChanges({ ...changes, ...Object.fromEntries(ticks) });
    },
    change: ({ key }, change) =>
      setChanges((earlier) => ({ ...earlier, [key]: { ...earlier[key], ...change } })),
  };
}
