import { GroupedList } from "@fantamates/ui";
import { type ReactNode, useCallback, useState } from "react";

import { useWatchedPart } from "../../state/watchable";
import { RatingCard } from "./RatingCard";
import { linesByRole } from "./ratings-draft";
import type { RatingsEntry } from "./use-ratings-entry";

interface RatingsListProps {
  entry: RatingsEntry;
  above: ReactNode;
  below: ReactNode;
}

export function RatingsList({
  entry: { sheet, draft, edit },
  ...around
}: RatingsListProps): ReactNode {
  const players = useWatchedPart(draft, (current) =>
    linesByRole(current, sheet).map(({ player }) => player),
  );
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const toggle = useCallback(
    (id: string) => setOpened((open) => ({ ...open, [id]: !open[id] })),
    [],
  );

  return (
    <GroupedList
      layout="cards"
      sections={[{ key: "players", data: players }]}
      keyOf={(player) => player.id}
      renderItem={(player) => (
        <RatingCard
          player={player}
          sheet={sheet}
          draft={draft}
          edit={edit}
          isOpen={!!opened[player.id]}
          onToggle={toggle}
        />
      )}
      {...around}
    />
  );
}
