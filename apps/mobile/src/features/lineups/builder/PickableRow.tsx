import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import { IconDisc } from "@fantamates/ui";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";

import { useWatchedPart } from "../../../state/watchable";
import { withPickToggled } from "./lineup-edits";
import { PlayerRow } from "./PlayerRow";
import type { Builder } from "./use-builder";

interface PickableRowProps extends Pick<Builder, "chosen" | "edit"> {
  player: BuilderPlayer;
}

export const PickableRow = memo(function PickableRow({
  player,
  chosen,
  edit,
}: PickableRowProps): ReactNode {
  const isPicked = useWatchedPart(chosen, ({ picks }) => picks.includes(player.id));
  return (
    <PlayerRow
      player={player}
      checked={isPicked}
      highlight={isPicked}
      trailing={
        isPicked ? (
          <IconDisc icon={Minus} variant="outlined" />
        ) : (
          <IconDisc icon={Plus} variant="filled" />
        )
      }
      onPress={() => edit((lineup) => withPickToggled(lineup, player.id))}
    />
  );
});
