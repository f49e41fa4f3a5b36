import { NoAnswerError } from "@fantamates/client";
import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Api } from "@fantamates/domain/contract/calls";
import { withDismissal, withWrite } from "@fantamates/mobile/src/state/outbox/entries";
import { openOutbox } from "@fantamates/mobile/src/state/outbox/outbox";
import fc from "fast-check";
import { expect, test } from "vitest";

type Signal = "good" | "none" | "reply lost";

interface Save {
  matchId: string;
  body: { choice: number; saveId: string; baseVersion: number };
}

/** A device and a server that keeps one versioned value a match, with a network between them. */
async function pitchSide() {
  const disk = new Map<string, string>();
  const replies = new Map<string, { version: number }>();
  const stored = new Map<string, { choice: number; version: number }>();
  const network = { signal: "good" as Signal, refusals: new Map<string, ApiError>() };
  const applied: number[] = [];
  let seen = new Map(stored);
  let saves = 0;

  function store(matchId: string, choice: number) {
    const version = (stored.get(matchId)?.version ?? 0) + 1;
    stored.set(matchId, { choice, version });
    return { version };
  }

  async function saveLineup({ matchId, body }: Save) {
    if (network.signal === "none") throw new NoAnswerError("no signal");
    if (!replies.has(body.saveId)) {
      if (network.refusals.has(matchId)) throw network.refusals.get(matchId);
      const isStale = body.baseVersion !== (stored.get(matchId)?.version ?? 0);
      if (isStale) throw new ApiError("stale_version");
      replies.set(body.saveId, store(matchId, body.choice));
      applied.push(body.choice);
    }
    if (network.signal === "reply lost") throw new NoAnswerError("reply lost");
    return replies.get(body.saveId);
  }

  const start = () =>
    openOutbox({
      api: { saveLineup } as unknown as Api,
      storage: {
        getItem: async (key) => disk.get(key) ?? null,
        setItem: async (key, value) => void disk.set(key, value),
      },
      async refresh() {
        if (network.signal === "good") seen = new Map(stored);
        return network.signal === "good";
      },
    });
  let outbox = await start();

  return {
    network,
    stored,
    applied,
    saveElsewhere: (matchId: string) => store(matchId, 0),
    entries: () => outbox.store.getState(),
    restart: async () => void (outbox = await start()),
    drain: (signal: Signal) => ((network.signal = signal), outbox.drain()),
    /** Saves are numbered from 1, and each is based on the version that the device last read. */
    async save(matchId: string) {
      const body = { choice: ++saves, baseVersion: seen.get(matchId)?.version ?? 0 };
      const write = { id: `save ${saves}`, params: { teamId: "team", matchId }, body };
      await outbox.update((entries) =>
        withWrite(entries, { ...write, route: "saveLineup", title: "Lineup", screen: "/" }),
      );
      return body.choice;
    },
  };
}

test("whatever the network does, each match ends with its last save, applied in order", async () => {
  const step = fc.oneof(
    fc.record({ save: fc.constantFrom("first", "second") }),
    fc.record({ drain: fc.constantFrom<Signal>("good", "none", "reply lost") }),
    fc.constant("restart" as const),
  );
  const property = fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
    const device = await pitchSide();
    const lastSaves = new Map<string, number>();
    for (const next of steps) {
      if (next === "restart") await device.restart();
      else if ("drain" in next) await device.drain(next.drain);
      else lastSaves.set(next.save, await device.save(next.save));
    }
    await device.drain("good");

    const outcome = [...device.stored].map(([matchId, { choice }]) => [matchId, choice] as const);
    expect(new Map(outcome)).toEqual(lastSaves);
    expect(device.applied).toEqual([...new Set(device.applied)].sort((a, b) => a - b));
    expect(device.entries()).toEqual([]);
  });
  await fc.assert(property, { seed: 2027, numRuns: 400 });
});

test("a newer save replaces one never sent, and follows one sent without an answer", async () => {
  const device = await pitchSide();
  await device.save("match");
  await device.drain("reply lost");
  await device.save("match");
  await device.save("match");
  await device.drain("good");
  expect(device.applied).toEqual([1, 3]);
  expect(device.stored.get("match")).toEqual({ choice: 3, version: 2 });
});

test("a queued save never overwrites a newer one from another device unasked", async () => {
  const device = await pitchSide();
  await device.save("match");
  await device.drain("none");
  device.saveElsewhere("match");
  await device.save("match");
  await device.drain("good");
  expect(device.applied).toEqual([]);
  expect(device.entries()).toMatchObject([
    { state: "refused", refusal: { code: "stale_version" }, body: { choice: 2 } },
  ]);

  await device.save("match");
  await device.drain("good");
  expect(device.stored.get("match")).toEqual({ choice: 3, version: 2 });
});

test("a refusal outlives a restart with its reason, and is not sent again", async () => {
  const device = await pitchSide();
  device.network.refusals.set(
    "match",
    new ApiError("lineup_locked", { earlierLineupStands: true }),
  );
  await device.save("match");
  await device.drain("good");
  device.network.refusals.clear();
  await device.restart();
  await device.drain("good");
  expect(device.applied).toEqual([]);
  expect(device.entries()).toMatchObject([
    { refusal: { code: "lineup_locked", details: { earlierLineupStands: true } } },
  ]);
});

test.each([
  ["lineup_budget", 1],
  ["lineup_locked", 0],
  ["answer_too_late", 0],
  ["answer_to_cancelled", 0],
] as const)("dismissing %s leaves %i to mend", async (code, left) => {
  const device = await pitchSide();
  device.network.refusals.set("derby", new ApiError(code));
  await device.save("derby");
  await device.drain("good");
  expect(withDismissal(device.entries(), device.entries()[0]!)).toHaveLength(left);
});

test("a write that the server chokes on waits, without holding up the others", async () => {
  const device = await pitchSide();
  device.network.refusals.set("first", new ApiError("internal"));
  await device.save("first");
  await device.save("second");
  await device.drain("good");
  expect(device.applied).toEqual([2]);

  device.network.refusals.clear();
  await device.drain("good");
  expect(device.applied).toEqual([2, 1]);
});
