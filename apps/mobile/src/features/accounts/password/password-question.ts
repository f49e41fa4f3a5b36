import { ApiError } from "@fantamates/domain/contract/api-error";
import { useState } from "react";

import { useMe } from "../../../data/me";

interface PasswordQuestion {
  isAsked: boolean;
  /** A magic link has stood in for the password. */
  waive: () => void;
  /** For a call's `catch`: a link stands in for an hour only, so the server may ask after all. */
  askIfRefused: (error: unknown) => never;
}

export function usePasswordQuestion(startsWaived = false): PasswordQuestion {
  const { hasPassword } = useMe().user;
  const [isWaived, setWaived] = useState(startsWaived);
  return {
    isAsked: hasPassword && !isWaived,
    waive: () => setWaived(true),
    askIfRefused(error) {
      if (error instanceof ApiError && error.code === "password_needed") setWaived(false);
      throw error;
    },
  };
}
