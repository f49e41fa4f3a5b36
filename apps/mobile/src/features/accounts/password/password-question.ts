import { ApiError } from "@fantamates/domain/contract/api-error";
import { useState } from "react";

import { useMe } from "../../../data/me";

export interface PasswordQuestion {
  isAsked: boolean;
  /** The account has no password, so a mailed code is its only proof. */
  needsCode: boolean;
  /** A magic link has stood in for the password. */
  waive: () => void;
  /** For a call's `catch`: a link stands in for an hour only, so the server may ask after all. */
  askIfRefused: (error: unknown) => never;
}

export function usePasswordQuestion(startsWaived = false): PasswordQuestion {
  const { hasPassword } = useMe().user;
  const [isWaived, setWaived] = useState(startsWaived);
  const [needsCode, setNeedsCode] = useState(false);
  return {
    isAsked: hasPassword && !isWaived,
    needsCode,
    waive() {
      setWaived(true);
      setNeedsCode(false);
    },
    askIfRefused(error) {
      const code = error instanceof ApiError && error.code;
      if (code === "password_needed") setWaived(false);
      if (code === "mailed_code_needed") setNeedsCode(true);
      throw error;
    },
  };
}
