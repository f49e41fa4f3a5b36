/** Joins the parts that are there: "Won 3–1 · 2nd of 9". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Italian and Spanish write days and months in lower case, except at the start of a heading. */
export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
