import { HEARTBEAT_SECONDS, type LiveChange } from "@fantamates/domain/contract/live/routes";
import { createParser } from "eventsource-parser";

import { failureOf } from "./failures";

export interface ChangeListener {
  signal: AbortSignal;
  onOpen: () => void;
  onChange: (change: LiveChange) => void;
}

// A phone that loses signal is never told that its connection died: only the silence shows it.
const LONGEST_SILENCE_MS = 2.5 * HEARTBEAT_SECONDS * 1000;

/** Reads server-sent events by `fetch`, since `EventSource` cannot send the bearer header. */
export async function readChanges(
  url: string,
  headers: Record<string, string>,
  { signal, onOpen, onChange }: ChangeListener,
): Promise<void> {
  if (signal.aborted) return;
  const connection = new AbortController();
  const close = (): void => connection.abort();
  let silence = setTimeout(close, LONGEST_SILENCE_MS);
  signal.addEventListener("abort", close);

  try {
    const response = await fetch(url, { headers, signal: connection.signal });
    if (!response.ok || !response.body) throw failureOf(response.status, await response.json());
    onOpen();

    const parser = createParser({ onEvent: ({ data }) => onChange(JSON.parse(data)) });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(silence);
      silence = setTimeout(close, LONGEST_SILENCE_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch (error) {
    if (!connection.signal.aborted) throw error;
  } finally {
    clearTimeout(silence);
    signal.removeEventListener("abort", close);
    close();
  }
}
