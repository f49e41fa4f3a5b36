import { NoAnswerError } from "@fantamates/client";
import { ApiError, type MessageValues } from "@fantamates/domain/contract/api-error";
import type { ErrorCode } from "@fantamates/domain/contract/errors";
import type { TFunction } from "i18next";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

function codeText(t: TFunction, code: ErrorCode, values: object = {}): string {
  // `replace` keeps a value named like one of i18next's options from being read as one.
  return t(`errors.${code}`, { replace: values, count: (values as MessageValues).count });
}

/** Puts any failure into words for the person who met it. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (error instanceof NoAnswerError) return t("offline.needsConnection");
      if (!(error instanceof ApiError)) return t("common.somethingWentWrong");
      const [field] = error.details?.fields ?? [];
      return field ? codeText(t, field.code, field.values) : codeText(t, error.code, error.details);
    },
    [t],
  );
}
