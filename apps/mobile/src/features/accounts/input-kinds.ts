import type { TextFieldProps } from "@fantamates/ui";

/** What makes a keyboard and a password manager offer the right thing. */
export const INPUT_KINDS = {
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  email: {
    inputMode: "email",
    autoComplete: "email",
    // iOS pairs a saved password only with a field marked as the user name.
    textContentType: "username",
    autoCapitalize: "none",
    autoCorrect: false,
  },
  currentPassword: { secret: true, autoComplete: "current-password" },
  newPassword: { secret: true, autoComplete: "new-password" },
  code: { inputMode: "numeric", autoComplete: "one-time-code" },
} satisfies Record<string, Partial<TextFieldProps>>;
