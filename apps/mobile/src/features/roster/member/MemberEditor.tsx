import type { RosterMember } from "@fantamates/domain/contract/roster/schemas";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { RowGroup, useToast } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamMutation } from "../../../data/team-queries";
import { useApiForm } from "../../../forms/api-form";
import { changedFields } from "../../../forms/changed-fields";
import { FormSegmentedField, FormSwitchRow, FormTextField } from "../../../forms/fields";
import { SubmitButton } from "../../../forms/SubmitButton";
import { typedNumber } from "../../../forms/typed-number";
import { startAfresh, useCloseScreen } from "../../../shell/navigation";
import { StackScreen } from "../../../shell/StackScreen";
import { LinkMemberRow } from "../../claims/LinkMemberRow";
import { LeaveTeamButton } from "../../teams/LeaveTeamButton";
import { LockNotice } from "../../teams/lock/LockNotice";
import { useRoleOptions } from "../role-options";
import { ProfileLink } from "./ProfileLink";
import { RemoveMemberButton } from "./RemoveMemberButton";

export function MemberEditor({ member }: { member: RosterMember }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const closeScreen = useCloseScreen("/manage/roster");
  const roleOptions = useRoleOptions();
  const isOwn = useMembership().member.id === member.id;
  const { name, role, isAdmin, isStaff, hasAccount, costLocked } = member;
  const save = useTeamMutation("updateMember");
  const form = useApiForm("updateMember", {
    values: { name, role, cost: String(member.cost), isAdmin, isStaff },
    toBody: (values) => changedFields(member, { ...values, cost: typedNumber(values.cost) }),
    onSubmit: (body) => save.mutateAsync({ memberId: member.id, body }),
    onDone: (saved) => {
      toast(t("common.saved"));
      if (isOwn && !saved.isAdmin) startAfresh("/");
      else closeScreen();
    },
    fieldFor: { cost_locked: "cost" },
  });
  const { control, formState } = form;

  return (
    <StackScreen
      title={name}
      backTo="/manage/roster"
      footer={<SubmitButton form={form} label={t("common.save")} />}
    >
      <ProfileLink member={member} />
      <FormTextField control={control} name="name" label={t("roster.fields.name")} />
      <FormSegmentedField
        control={control}
        name="role"
        label={t("roster.fields.role")}
        options={roleOptions}
      />
      <FormTextField
        control={control}
        name="cost"
        label={t("roster.fields.cost")}
        hint={costLocked ? undefined : t("roster.fields.costHint", LIMITS.cost)}
        inputMode="numeric"
        disabled={costLocked && !formState.dirtyFields.cost}
      />
      {costLocked && <LockNotice />}
      <RowGroup>
        {hasAccount && (
          <FormSwitchRow
            control={control}
            name="isAdmin"
            title={t("roster.admin")}
            subtitle={t("roster.fields.adminHint")}
          />
        )}
        <FormSwitchRow
          control={control}
          name="isStaff"
          title={t("roster.staff")}
          subtitle={t("roster.fields.staffHint")}
        />
      </RowGroup>
      <LinkMemberRow member={member} />
      {isOwn ? <LeaveTeamButton /> : <RemoveMemberButton member={member} />}
    </StackScreen>
  );
}
