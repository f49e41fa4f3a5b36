import { MainAction } from "@fantamates/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useApiMutation } from "../../data/account-queries";
import { useChosenMembership, useMe } from "../../data/me";
import { useApiForm } from "../../forms/api-form";
import { changedFields } from "../../forms/changed-fields";
import { FormProblem } from "../../forms/fields";
import { useCloseScreen } from "../../shell/navigation";
import { StackScreen } from "../../shell/StackScreen";
import { AvatarEditor } from "../avatars/AvatarEditor";
import { AccountField } from "./AccountField";

/** With `first`, it greets an account that a magic link has just made, which has no name yet. */
export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { first } = useLocalSearchParams<{ first?: string }>();
  const backTo = first ? "/" : "/account";
  const closeScreen = useCloseScreen(backTo);
  const { user } = useMe();
  // A claim or an admin may have given them another name in this team.
  const name = useChosenMembership()?.member.name ?? user.displayName;
  const save = useApiMutation("updateProfile");
  const form = useApiForm("updateProfile", {
    values: { displayName: first ? "" : name },
    toBody: (values) => (first ? values : changedFields({ displayName: name }, values)),
    onSubmit: (body) => save.mutateAsync({ body }),
    onDone: closeScreen,
  });

  return (
    <StackScreen
      title={t(first ? "accounts.profile.welcome" : "accounts.profile.title")}
      subtitle={t("accounts.profile.subtitle")}
      backTo={backTo}
      footer={
        <MainAction
          label={t(first ? "common.continue" : "common.save")}
          onPress={form.submit}
          busy={form.formState.isSubmitting}
        />
      }
    >
      <AvatarEditor />
      <AccountField form={form} name="displayName" kind="name" />
      <FormProblem form={form} />
    </StackScreen>
  );
}
