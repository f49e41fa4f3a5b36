import type { Member } from "@fantamates/domain/contract/roster/member";
import { DEFAULT_ROLE } from "@fantamates/domain/rules/roles";
import { Button, Row, RowGroup, Section } from "@fantamates/ui";
import { router } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import QrCode from "lucide-react-native/icons/qr-code";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTeamMutation, useTeamQuery } from "../../data/team-queries";
import { newId } from "../../device/ids";
import { useApiForm } from "../../forms/api-form";
import { FormSegmentedField, FormTextField } from "../../forms/fields";
import { SubmitButton } from "../../forms/SubmitButton";
import { goBack } from "../../shell/navigation";
import { StackScreen } from "../../shell/StackScreen";
import { MemberAvatar } from "./MemberAvatar";
import { useRoleOptions } from "./role-options";
import { RoleBadge } from "./RoleBadge";

function JustAdded({ players }: { players: readonly Member[] }): ReactNode {
  const { t } = useTranslation();
  if (players.length === 0) return null;
  return (
    <Section title={t("roster.add.added")}>
      <RowGroup>
        {players.map((player) => (
          <Row
            key={player.id}
            leading={<MemberAvatar member={player} />}
            title={player.name}
            trailing={<RoleBadge role={player.role} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function OtherWays(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("roster.add.otherWays")}>
      <RowGroup>
        <Row
          icon={FileSpreadsheet}
          title={t("roster.add.import")}
          subtitle={t("roster.add.importHint")}
          chevron
          onPress={() => router.push("/manage/import-roster")}
        />
        <Row
          icon={QrCode}
          title={t("invites.title")}
          subtitle={t("roster.add.inviteHint")}
          chevron
          onPress={() => router.push("/manage/invite")}
        />
      </RowGroup>
    </Section>
  );
}

/** Stays open after each player, so that a squad is typed in one go. */
export function AddPlayersScreen(): ReactNode {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const count = useTeamQuery("getTeamSetup").data?.players.length;
  const add = useTeamMutation("addMember");
  const [added, setAdded] = useState<Member[]>([]);
  const [saveId, setSaveId] = useState(newId);
  const form = useApiForm("addMember", {
    defaultValues: { name: "", role: DEFAULT_ROLE },
    toBody: (values) => ({ ...values, saveId }),
    onSubmit: (body) => add.mutateAsync({ body }),
    onDone: (player): void => {
      setAdded((earlier) => [player, ...earlier]);
      setSaveId(newId());
      form.setFocus("name");
      form.reset({ name: "", role: player.role }, { keepDirtyValues: false });
    },
  });
  const finish = (): void => goBack("/manage/roster");

  return (
    <StackScreen
      title={t("roster.add.title")}
      subtitle={count === undefined ? undefined : t("roster.add.soFar", { count })}
      backTo="/manage/roster"
      action={<Button compact variant="quiet" label={t("common.done")} onPress={finish} />}
      footer={<SubmitButton form={form} label={t("roster.add.action")} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("roster.fields.name")}
        hint={t("roster.add.hint")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
      />
      <FormSegmentedField
        control={form.control}
        name="role"
        label={t("roster.fields.role")}
        options={roleOptions}
      />
      <JustAdded players={added} />
      <OtherWays />
    </StackScreen>
  );
}
