import type { BuilderPlayer } from "@fantamates/domain/contract/lineups/schemas";
import { IconDisc } from "@fantamates/ui";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";

import { withPickToggled } from "./lineup-edits";
import { PlayerRow } from "./PlayerRow";
import type { Builder } from "./use-builder";

interface RosterRowProps {
  player: BuilderPlayer;
  isPicked: boolean;
  edit: Builder["edit"];
}

export const RosterRow = memo(function RosterRow({
  player,
  isPicked,
  edit,
}: RosterRowProps): ReactNode {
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
