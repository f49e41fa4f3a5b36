export const IMPORT_PROBLEMS = [
  "noRows",
  "noNameColumn",
  "noDateColumn",
  "noOpponentColumn",
  "teamUnknown",
  "dayFirstAssumed",
  "monthFirstAssumed",
  "yearAssumed",
  "extraCells",
  "nameMissing",
  "nameLength",
  "notAName",
  "roleUnknown",
  "costInvalid",
  "dateMissing",
  "dateInvalid",
  "timeMissing",
  "timeInvalid",
  "timeSkipped",
  "textTooLong",
] as const;

/** How much of a file's text a message repeats. */
export const LONGEST_QUOTE = 60;

export interface Cause {
  code: (typeof IMPORT_PROBLEMS)[number];
  /** The text at fault. */
  value?: string;
}

export interface ImportProblem<Draft> extends Cause {
  /** As a spreadsheet numbers it; null when the problem is the whole file's. */
  row: number | null;
  /** What could be read of the row, for a person to complete. */
  draft?: Draft;
}

export interface Reading<Row, Draft> {
  rows: Row[];
  problems: ImportProblem<Draft>[];
}
