import { isTemporary } from "@fantamates/client";
import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Api } from "@fantamates/domain/contract/calls";
import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";

import { callRoute } from "../../data/call-route";
import type { AccountStorage } from "../../device/account-storage";
import { createStorageLock } from "../../device/storage-lock";
import { isUnsent, sameSubject, withAnswer, withChange, type Answer, type Entry } from "./entries";

export interface Outbox {
  store: StoreApi<Entry[]>;
  /** Changes the entries on disk, and only then on screen. */
  update: (change: (entries: Entry[]) => Entry[]) => Promise<Entry[]>;
  /** Sends what is unsent, in order, for as long as the server answers. */
  drain: () => Promise<void>;
}

interface OutboxTools {
  storage: Pick<AccountStorage, "getItem" | "setItem">;
  api: Api;
  /** Refetches a team's queries, and tells whether that worked. */
  refresh: (teamId: string) => Promise<boolean>;
}

const KEY = "outbox";

async function deliver(api: Api, entry: Entry): Promise<Answer | "unreachable" | "fault"> {
  const { id, route, params, body } = entry;
  try {
    const saved = body.baseVersion === undefined ? body : { ...body, saveId: id };
    const reply: unknown = await callRoute(api, route, { ...params, body: saved });
    return { state: "accepted", version: (reply as Pick<Entry, "version"> | undefined)?.version };
  } catch (error) {
    if (!(error instanceof ApiError)) return "unreachable";
    if (isTemporary(error)) return error.code === "internal" ? "fault" : "unreachable";
    return { state: "refused", refusal: { code: error.code, details: error.details } };
  }
}

export async function openOutbox({ storage, api, refresh }: OutboxTools): Promise<Outbox> {
  const store = createStore<Entry[]>(() => []);
  const whileWriting = createStorageLock(`${KEY}/write`);
  const whileSending = createStorageLock(`${KEY}/send`);
  let nextDrain: Promise<void> | undefined;

  // Storage is read afresh each time, since another browser tab may have changed it.
  const update: Outbox["update"] = (change) =>
    whileWriting(async () => {
      const before = (await storage.getItem(KEY)) ?? "[]";
      const after = JSON.stringify(change(JSON.parse(before)));
      if (after !== before) await storage.setItem(KEY, after);
      store.setState((shown) => replaceEqualDeep(shown, JSON.parse(after)), true);
      return store.getState();
    });

  async function sendInOrder(): Promise<void> {
    // A write that the server chokes on holds up its own subject, and no other.
    const heldUp: Entry[] = [];
    const isDue = (entry: Entry): boolean =>
      isUnsent(entry) && !heldUp.some((held) => sameSubject(held, entry));
    const markNextAsSent = (entries: Entry[]): Entry[] =>
      withChange(entries, entries.find(isDue)?.id ?? "", { state: "unanswered" });

    for (;;) {
      const entry = (await update(markNextAsSent)).find(isDue);
      if (!entry) return;
      const answer = await deliver(api, entry);
      if (answer === "unreachable") return;
      if (answer === "fault") heldUp.push(entry);
      else await update((entries) => withAnswer(entries, entry, answer));
      if (answer !== "fault" && answer.refusal) void refresh(entry.params.teamId);
    }
  }

  async function retireAccepted(): Promise<void> {
    const accepted = store.getState().filter(({ state }) => state === "accepted");
    for (const teamId of new Set(accepted.map(({ params }) => params.teamId))) {
      if (!(await refresh(teamId))) return;
      const shown = accepted.filter(({ params }) => params.teamId === teamId).map(({ id }) => id);
      await update((entries) => entries.filter(({ id }) => !shown.includes(id)));
    }
  }

  // Calls made while one drain runs share the next, so a dead server cannot pile them up.
  const drain: Outbox["drain"] = () =>
    (nextDrain ??= whileSending(async () => {
      nextDrain = undefined;
      await sendInOrder();
    }).then(retireAccepted));

  await update((entries) => entries);
  return { store, update, drain };
}
