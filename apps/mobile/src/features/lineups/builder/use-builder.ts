import type { Reply } from "@fantamates/domain/contract/calls";
import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import type { Lineup } from "@fantamates/domain/rules/lineup";
import { useToast } from "@fantamates/ui";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCloseScreen } from "../../../shell/navigation";
import { useDraftOr } from "../../../state/drafts";
import type { Watchable } from "../../../state/watchable";
import { useLineupDraft } from "../lineup-state";
import { lineupOf, useLineupWrite } from "../lineup-write";
import { EMPTY_LINEUP, isSameLineup, limitedTo } from "./lineup-edits";

export type BuilderData = Reply<"getLineupBuilder">;

export interface Builder extends BuilderData {
  /** The draft, or else the latest save. `useLineup` gives what of it is on the pitch. */
  chosen: Watchable<Lineup>;
  pickable: BuilderPlayer[];
  wasRefused: boolean;
  /** What another device saved, when that got a save from this one refused. */
  rival: Lineup | null;
  isSaving: boolean;
  edit: (change: (lineup: Lineup) => Lineup) => void;
  discardChanges: () => void;
  save: () => Promise<void>;
}

export function useBuilder(data: BuilderData): Builder {
  const { match, players, settings, myLineup } = data;
  const { t } = useTranslation();
  const toast = useToast();
  const closeScreen = useCloseScreen(`/match/${match.id}`);
  const write = useLineupWrite(match);
  const draft = useLineupDraft(match.id);
  const [isSaving, setSaving] = useState(false);

  const latestSave = write.refusedBody ?? write.body ?? myLineup ?? EMPTY_LINEUP;
  const start = useMemo(() => lineupOf(latestSave), [latestSave]);
  const chosen = useDraftOr(draft, start);

  const edit = useCallback<Builder["edit"]>(
    (change) =>
      draft.set((current = start) => {
        const next = change(limitedTo(current, players, settings));
        return isSameLineup(next, start) ? undefined : next;
      }),
    [draft, players, settings, start],
  );

  async function save(): Promise<void> {
    const lineup = limitedTo(chosen.get(), players, settings);
    const baseVersion = myLineup?.version ?? 0;
    setSaving(true);
    const outcome = await write.send({ ...lineup, baseVersion }, () => draft.set(undefined));
    setSaving(false);
    if (outcome === "failed" || outcome === "refused") return;
    if (outcome === "sent") toast(t("lineups.saved"));
    else toast(t("lineups.queued"), "warning");
    closeScreen();
  }

  return {
    ...data,
    chosen,
    pickable: players.filter((player) => player.pickable),
    wasRefused: write.refusedBody !== undefined,
    rival:
      write.refusedBody && write.refusedBody.baseVersion !== myLineup?.version ? myLineup : null,
    isSaving,
    edit,
    discardChanges() {
      draft.set(undefined);
      write.discard();
    },
    save,
  };
}
