import type { ImportOutcome } from "@fantamates/domain/contract/imports/schemas";
import { Banner, MainAction, Text, useToast } from "@fantamates/ui";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useLeaveGuard } from "../../forms/leave-guard";
import { useErrorText } from "../../i18n/error-text";
import { useCloseScreen } from "../../shell/navigation";
import type { FilePreview } from "./file-preview";
import type { ImportLines } from "./import-lines";

export interface ImportActionProps<Values> {
  subject: "roster" | "fixtures";
  source: Pick<FilePreview<unknown, unknown>, "shown" | "error" | "isReading" | "close">;
  lines: ImportLines<Values>;
  /** The rows were typed, and are in no file to come back to. */
  hasTyped?: boolean;
  /** Resolves to null if the person thinks better of it. */
  onImport: (rows: Values[]) => Promise<ImportOutcome | null>;
}

export function ImportAction<Values>({
  subject,
  source,
  lines,
  hasTyped = false,
  onImport,
}: ImportActionProps<Values>): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const toast = useToast();
  const closeScreen = useCloseScreen("/manage");
  const isImported = useRef(false);
  useLeaveGuard(hasTyped || lines.hasChanges, () => isImported.current);

  const importing = useMutation({
    mutationFn: () => onImport(lines.ticked),
    onSuccess(outcome) {
      if (!outcome) return;
      isImported.current = true;
      toast(t(outcome.changed > 0 ? "imports.addedAndChanged" : "imports.added", outcome));
      closeScreen();
    },
  });
  const error = source.error ?? importing.error;
  const { readable, toFix, ticked } = lines;

  function whyBlocked(): string | null {
    if (ticked.length > 0) return null;
    if (readable.length === 0) return t("imports.nothingRead");
    const isAllKnown = readable.every(({ isKnown }) => isKnown);
    return t(isAllKnown ? "imports.nothingNew" : "imports.nothingTicked");
  }

  return (
    <>
      {error && <Banner tone="bad" message={errorText(error)} />}
      {toFix.length > 0 && ticked.length > 0 && (
        <Text variant="caption" textAlign="center">
          {t("imports.unfixed", { count: toFix.length })}
        </Text>
      )}
      <MainAction
        label={
          ticked.length > 0
            ? t(`imports.${subject}.apply`, { count: ticked.length })
            : t("imports.apply")
        }
        blockedBy={whyBlocked()}
        busy={importing.isPending || source.isReading}
        onPress={() => importing.mutate()}
      />
    </>
  );
}
