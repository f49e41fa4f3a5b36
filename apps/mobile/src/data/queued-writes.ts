import { ApiError } from "@fantamates/domain/contract/api-error";
import type { BodyInput, Params } from "@fantamates/domain/contract/calls";
import { useToast } from "@fantamates/ui";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { newId } from "../device/ids";
import {
  isUnsent,
  latestFor,
  withDismissal,
  withWrite,
  type Entry,
  type QueuedBody,
} from "../state/outbox/entries";
import { useAccount } from "../state/runtime";
import { useMembership } from "./membership";
import { waitBriefly } from "./patience";
import type { TeamRouteName } from "./team-queries";

type BodyOf<Name extends TeamRouteName> = BodyInput<Name> & object;
type Outcome = "sent" | "queued" | "refused" | "failed";

interface Kind<Name extends TeamRouteName> {
  /** What to call the write, and where to mend it, if it is refused. */
  title: string;
  screen: string;
  /** For a write that changes only what it names. Otherwise the newer body replaces the older. */
  merge?: (older: BodyOf<Name>, newer: BodyOf<Name>) => BodyOf<Name>;
}

export interface QueuedWrite<Name extends TeamRouteName> {
  /** This device's latest save, which the stored queries may not show yet. */
  body: BodyOf<Name> | undefined;
  isUnsent: boolean;
  /** Why the server refused it, until that is dismissed. */
  refusal: ApiError | undefined;
  /** What was refused, until it is discarded or another save is made. */
  refusedBody: BodyOf<Name> | undefined;
  /**
   * `failed` means that the device could not store it, which the person has been told.
   * `onStored` is the moment to drop its draft: changes made after that are still to be saved.
   */
  send: (body: BodyOf<Name>, onStored?: () => void) => Promise<Outcome>;
  dismiss: () => void;
  discard: () => void;
}

function outcomeOf(entry: Entry | undefined): Outcome {
  if (entry?.state === "refused") return "refused";
  return entry && isUnsent(entry) ? "queued" : "sent";
}

/** A write that is stored first, and sent when there is signal. */
export function useQueuedWrite<Name extends TeamRouteName>(
  route: Name,
  params: Omit<Params<Name>, "teamId">,
  { title, screen, merge }: Kind<Name>,
): QueuedWrite<Name> {
  const { t } = useTranslation();
  const toast = useToast();
  const { store, update, drain } = useAccount().outbox;
  const subject = { route, params: { ...params, teamId: useMembership().team.id } };
  const entry = useStore(store, (entries) => latestFor(entries, subject));
  const isRefused = entry?.state === "refused";
  const entryBody = entry?.body as BodyOf<Name> | undefined;

  function queue(entries: Entry[], newer: BodyOf<Name>): Entry[] {
    const older = latestFor(entries, subject);
    const body: QueuedBody =
      merge && older && older.state !== "refused"
        ? merge(older.body as BodyOf<Name>, newer)
        : newer;
    return withWrite(entries, { ...subject, id: newId(), body, title, screen });
  }

  return {
    body: isRefused ? undefined : entryBody,
    isUnsent: entry !== undefined && isUnsent(entry),
    refusal: useMemo(() => entry && refusalOf(entry), [entry]),
    refusedBody: isRefused ? entryBody : undefined,
    async send(body, onStored) {
      try {
        await update((entries) => queue(entries, body));
      } catch {
        toast(t("offline.storageFull"), "bad");
        return "failed";
      }
      onStored?.();
      await waitBriefly(drain());
      return outcomeOf(latestFor(store.getState(), subject));
    },
    dismiss() {
      if (entry) void update((entries) => withDismissal(entries, entry));
    },
    discard() {
      if (isRefused) void update((entries) => entries.filter(({ id }) => id !== entry.id));
    },
  };
}

export function refusalOf({ refusal }: Entry): ApiError | undefined {
  return refusal && new ApiError(refusal.code, refusal.details);
}

interface ListedWrite<Name extends TeamRouteName> {
  params: Params<Name>;
  body: BodyOf<Name>;
  isUnsent: boolean;
}

/** For a list: this device's latest save of each subject, where the queries may not show it yet. */
export function useQueuedWrites<Name extends TeamRouteName>(route: Name): ListedWrite<Name>[] {
  const teamId = useMembership().team.id;
  const entries = useStore(useAccount().outbox.store);
  return useMemo(
    () =>
      entries
        .filter((entry) => entry.route === route && entry.params.teamId === teamId)
        .filter((entry) => entry.state !== "refused" && latestFor(entries, entry) === entry)
        .map((entry) => ({
          params: entry.params as Params<Name>,
          body: entry.body as BodyOf<Name>,
          isUnsent: isUnsent(entry),
        })),
    [entries, route, teamId],
  );
}
