import { Banner, Button, Row, RowGroup, TextField, useToast } from "@fantamates/ui";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamAction } from "../../../data/team-queries";
import { startAfresh } from "../../../shell/navigation";
import { StackScreen } from "../../../shell/StackScreen";

// Keyboards change case and curl apostrophes by themselves.
const lettersOf = (name: string): string => name.replace(/[^\p{L}\p{N}]/gu, "").toLowerCase();

export function DeleteTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { team } = useMembership();
  const deletion = useTeamAction("deleteTeam");
  const [typed, setTyped] = useState("");
  const [wasTried, setTried] = useState(false);
  const isConfirmed = typed !== "" && lettersOf(typed) === lettersOf(team.name);
  const named = { team: team.name };

  async function deleteTeam(): Promise<void> {
    setTried(true);
    if (!isConfirmed || !(await deletion.run())) return;
    toast(t("teams.delete.done", named));
    startAfresh("/");
  }

  return (
    <StackScreen
      title={t("teams.delete.action")}
      subtitle={team.name}
      backTo="/manage/team"
      footer={
        <Button
          variant="destructive"
          label={t("teams.delete.confirm")}
          busy={deletion.isPending}
          onPress={deleteTeam}
        />
      }
    >
      <Banner tone="warning" title={t("teams.delete.final")} message={t("teams.delete.warning")} />
      <RowGroup>
        <Row
          icon={Download}
          title={t("teams.delete.export")}
          chevron
          onPress={() => router.push("/manage/export")}
        />
      </RowGroup>
      <TextField
        label={t("teams.fields.name")}
        hint={t("teams.delete.typeName", named)}
        error={wasTried && !isConfirmed ? t("teams.delete.typeName", named) : null}
        value={typed}
        onChange={setTyped}
        autoComplete="off"
        autoCorrect={false}
      />
    </StackScreen>
  );
}
