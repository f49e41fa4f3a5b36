export const ANSWERS = ["in", "out"] as const;
export type Answer = (typeof ANSWERS)[number];
