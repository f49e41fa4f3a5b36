import type { FormationBoard } from "@fantamates/domain/contract/formations/schemas";
import { EmptyState } from "@fantamates/ui";
import { router, useLocalSearchParams } from "expo-router";
import Megaphone from "lucide-react-native/icons/megaphone";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useTeamQuery } from "../../data/team-queries";
import { newId } from "../../device/ids";
import { QueryScreen } from "../../shell/QueryScreen";
import { StackScreen } from "../../shell/StackScreen";
import { FormationEditor } from "./FormationEditor";

function Formations({ board }: { board: FormationBoard }): ReactNode {
  const [openId, setOpenId] = useState(() => board.formations[0]?.id ?? newId());
  // Here, not in the app's root, to keep the library out of the first load; and above the
  // screen's scroll view, which on Android would otherwise cancel a drag.
  return (
    <GestureHandlerRootView>
      <FormationEditor key={openId} board={board} formationId={openId} onOpen={setOpenId} />
    </GestureHandlerRootView>
  );
}

function NobodyCalledUp({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("formations.title")} backTo={`/match/${matchId}`}>
      <EmptyState
        icon={Megaphone}
        title={t("formations.empty.title")}
        message={t("formations.empty.message")}
        action={{
          label: t("formations.empty.action"),
          onPress: () => router.push(`/match/${matchId}/callups`),
        }}
      />
    </StackScreen>
  );
}

export function FormationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const query = useTeamQuery("listFormations", { matchId });
  return (
    <QueryScreen title={t("formations.title")} query={query}>
      {(board) =>
        board.players.length > 0 ? (
          <Formations board={board} />
        ) : (
          <NobodyCalledUp matchId={matchId} />
        )
      }
    </QueryScreen>
  );
}
