export const ANSWERS = ["in", "out"] as const;
export type Answer = (typeof ANSWERS)[number];

/** Staff may answer, but nobody waits for them to. */
export function byAnswer<Person extends { answer: Answer | null; isStaff: boolean }>(
  people: readonly Person[],
): Record<Answer | "silent", Person[]> {
  return {
    in: people.filter(({ answer }) => answer === "in"),
    out: people.filter(({ answer }) => answer === "out"),
    silent: people.filter(({ answer, isStaff }) => answer === null && !isStaff),
  };
}
