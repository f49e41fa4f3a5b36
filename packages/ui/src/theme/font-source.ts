type FontWeight = "medium" | "semibold" | "bold";

export interface FontSource {
  /** One family a weight, since Android cannot choose a weight within a loaded family. */
  family: Record<FontWeight, string>;
  /** Starts loading, and says whether text may be drawn yet. */
  useReady: () => boolean;
}
