import type { Candidate } from "@fantamates/domain/contract/callups/schemas";
import { Banner } from "@fantamates/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../i18n/format";

const WARNINGS = [
  ["medicalExpired", ({ medicalExpired }: Candidate) => medicalExpired],
  ["sentOff", ({ sentOff }: Candidate) => sentOff],
  ["out", ({ answer }: Candidate) => answer === "out"],
] as const;

export function CallupWarnings({ squad }: { squad: readonly Candidate[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = WARNINGS.flatMap(([warning, appliesTo]) => {
    const names = squad.filter(appliesTo).map(({ name }) => name);
    return names.length > 0 ? `${t(`callups.warnings.${warning}`)}: ${format.list(names)}` : [];
  });
  if (lines.length === 0) return null;
  return <Banner tone="warning" title={t("callups.warnings.title")} message={lines.join("\n")} />;
}
