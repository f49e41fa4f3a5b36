import { LIMITS } from "@fantamates/domain/rules/limits";
import type { TextFieldProps } from "@fantamates/ui";
import type { ReactNode } from "react";
import type { FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { ApiForm } from "../../forms/api-form";
import { FormTextField } from "../../forms/fields";

/** What makes a keyboard and a password manager offer the right thing. */
const KINDS = {
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  email: {
    inputMode: "email",
    autoComplete: "email",
    // iOS pairs a saved password only with a field marked as the user name.
    textContentType: "username",
    autoCapitalize: "none",
    autoCorrect: false,
  },
  password: { secret: true, autoComplete: "current-password" },
  newPassword: { secret: true, autoComplete: "new-password" },
  code: { inputMode: "numeric", autoComplete: "one-time-code", autoFocus: true },
} satisfies Record<string, Partial<TextFieldProps>>;

type Kind = keyof typeof KINDS;
type OwnWords = Partial<Pick<TextFieldProps, "label" | "hint">>;

interface AccountFieldProps<Values extends FieldValues> extends OwnWords {
  form: ApiForm<Values>;
  name: Path<Values>;
  kind: Kind;
  /** Where the Enter key leads. In the last field it submits. */
  next?: Path<Values>;
}

export function AccountField<Values extends FieldValues>({
  form,
  name,
  kind,
  next,
  ...ownWords
}: AccountFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const hints: Partial<Record<Kind, string>> = {
    name: t("accounts.fields.nameHint"),
    newPassword: t("accounts.fields.passwordHint", { min: LIMITS.password.min }),
  };
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t(`accounts.fields.${kind}`)}
      hint={hints[kind]}
      {...KINDS[kind]}
      {...ownWords}
      enterKeyHint={next ? "next" : "go"}
      onSubmitEditing={next ? () => form.setFocus(next) : form.submit}
    />
  );
}
