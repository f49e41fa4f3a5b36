import { onTestFinished } from "vitest";

/** Follows `GET /me/stream` until the test ends. */
export async function openStream(url: string, { sessionToken }: { sessionToken: string }) {
  const leaving = new AbortController();
  onTestFinished(() => leaving.abort());
  const response = await fetch(`${url}/me/stream`, {
    headers: { authorization: `Bearer ${sessionToken}` },
    signal: leaving.signal,
  });

  let text = "";
  const ended = response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (chunk) => void (text += chunk) }))
    .catch(() => {});
  const changes = () =>
    [...text.matchAll(/^data: (.*)\n\n/gm)].map((event) => JSON.parse(event[1]!));
  return { changes, ended, headers: response.headers };
}
