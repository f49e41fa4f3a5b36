import type { SidesPlayer } from "@fantamates/domain/contract/sides/schemas";
import { Button, EmptyState, MainAction, space, XStack } from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import Scale from "lucide-react-native/icons/scale";
import Share2 from "lucide-react-native/icons/share-2";
import Shuffle from "lucide-react-native/icons/shuffle";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../data/team-queries";
import { useSharing } from "../../device/sharing/use-sharing";
import { useFormat } from "../../i18n/format";
import { dotted } from "../../i18n/phrases";
import { QueryView } from "../../shell/QueryView";
import { StackScreen } from "../../shell/StackScreen";
import { PlayersSheet } from "./PlayersSheet";
import { SidesList } from "./SidesList";
import { SIDE_NAMES, useSides } from "./use-sides";

const NOBODY: SidesPlayer[] = [];

export function SidesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { share } = useSharing();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useTeamQuery("getSidesPlayers", { eventId });
  const { startsAt, place, players = NOBODY } = query.data ?? {};
  const state = useSides(eventId, players);
  const [isChoosing, setChoosing] = useState(false);

  const playing = [...state.sides.bibs, ...state.sides.shirts];
  const occasion = dotted(startsAt && format.dayAndTime(startsAt), place);
  const choosePlayers = { label: t("sides.choosePlayers"), onPress: () => setChoosing(true) };

  function shareSides(): Promise<unknown> {
    state.keep();
    const lists = SIDE_NAMES.map((side) =>
      [
        `${t(`sides.${side}`)}:`,
        ...state.sides[side].map(({ name }, index) => `${index + 1}. ${name}`),
      ].join("\n"),
    );
    return share([occasion, ...lists].join("\n\n"));
  }

  const footer = playing.length > 1 && (
    <>
      <XStack gap={space.sm}>
        <Button
          grow
          compact
          variant="secondary"
          icon={Users}
          label={t("sides.players")}
          onPress={choosePlayers.onPress}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon={Shuffle}
          label={t("sides.shuffle")}
          onPress={() => state.split(playing)}
        />
      </XStack>
      <MainAction icon={Share2} label={t("sides.share")} onPress={shareSides} />
    </>
  );
  return (
    <StackScreen
      title={t("sides.title")}
      subtitle={occasion}
      backTo={`/event/${eventId}`}
      scroll={false}
      footer={footer}
    >
      <QueryView query={query}>
        {() =>
          playing.length > 1 ? (
            <SidesList {...state} />
          ) : (
            <EmptyState
              icon={Scale}
              title={t("sides.empty.title")}
              message={t("sides.empty.message")}
              action={choosePlayers}
            />
          )
        }
      </QueryView>
      {isChoosing && (
        <PlayersSheet
          players={players}
          playing={playing}
          onChoose={state.split}
          onClose={() => setChoosing(false)}
        />
      )}
    </StackScreen>
  );
}
