import type { Client } from "@fantamates/client";

interface Follower {
  /** The stream opened, or failed to: what changed since the last one is unknown either way. */
  onGap: () => void;
  onChange: (teamId: string) => void;
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 20_000;
// An import or a publish makes many changes at once, and one refetch serves them all.
const GATHER_MS = 80;

/** Keeps the live stream open, and returns the function that closes it. */
export function followChanges(client: Client, { onGap, onChange }: Follower): () => void {
  const stopper = new AbortController();
  const changedTeams = new Set<string>();
  let gathering: ReturnType<typeof setTimeout> | undefined;
  let reopening: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function gather(teamId: string): void {
    changedTeams.add(teamId);
    gathering ??= setTimeout(() => {
      gathering = undefined;
      changedTeams.forEach((changed) => onChange(changed));
      changedTeams.clear();
    }, GATHER_MS);
  }

  function reopenLater(): void {
    if (stopper.signal.aborted) return;
    if (failures === 0) onGap();
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
    // The random share keeps a restarted server from meeting every client at once.
    reopening = setTimeout(open, wait * (0.5 + Math.random() / 2));
  }

  function open(): void {
    const onOpen = (): void => {
      failures = 0;
      onGap();
    };
    client
      .listen({ signal: stopper.signal, onOpen, onChange: ({ teamId }) => gather(teamId) })
      .then(reopenLater, reopenLater);
  }

  open();
  return () => {
    stopper.abort();
    clearTimeout(gathering);
    clearTimeout(reopening);
  };
}
