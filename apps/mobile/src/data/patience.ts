const PATIENCE_MS = 3000;

/** Waits for work that goes on by itself, but no longer than a person would. */
export async function waitBriefly(work: Promise<unknown>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const patience = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
  await Promise.race([work, patience]).finally(() => clearTimeout(timer));
}
