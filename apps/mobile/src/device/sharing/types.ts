/** `copied` where nothing can share a text, so that the caller can say where it went. */
export type ShareOutcome = "shared" | "copied";
