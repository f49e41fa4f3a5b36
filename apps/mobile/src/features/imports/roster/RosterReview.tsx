import type { QueryInput } from "@fantamates/domain/contract/calls";
import type { RosterPreview } from "@fantamates/domain/contract/imports/schemas";
import { ROSTER_FIELDS } from "@fantamates/domain/rules/imports/fields";
import type { PlayerDraft } from "@fantamates/domain/rules/imports/roster";
import { Badge, Banner, Text } from "@fantamates/ui";
import type { TFunction } from "i18next";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useTeamMutation } from "../../../data/team-queries";
import { RoleBadge } from "../../roster/RoleBadge";
import type { FilePreview } from "../file-preview";
import { type ImportLine, linesToFix, useImportLines } from "../import-lines";
import { ImportReview } from "../ImportReview";
import { LayoutChoices } from "../LayoutChoices";
import { PlayerEditor } from "./PlayerEditor";

interface RosterReviewProps {
  source: FilePreview<QueryInput<"previewRoster">, RosterPreview>;
  hasTyped: boolean;
  preview: RosterPreview;
}

const TONES = {
  known: "neutral",
  changed: "info",
  former: "warning",
  repeated: "warning",
} as const;

function linesOf(
  { rows, problems, columns }: RosterPreview,
  t: TFunction,
): ImportLine<PlayerDraft>[] {
  const readable = rows.map(({ row, standing, name, role, cost, isStaff }, index) => ({
    // One line of a chat can name several players.
    key: columns.length === 0 ? `${row} ${index}` : String(row),
    row,
    values: { name, role, cost, isStaff },
    ticked: standing === "new",
    isKnown: standing === "known" || standing === "repeated",
    marks:
      standing === "new"
        ? []
        : [{ label: t(`imports.roster.standing.${standing}`), tone: TONES[standing] }],
    problems: [],
  }));
  return [...readable, ...linesToFix(problems, (draft) => draft)];
}

function PlayerDetails({ role, cost, isStaff }: PlayerDraft): ReactNode {
  const { t } = useTranslation();
  if (isStaff) return <Badge label={t("imports.fields.staff")} />;
  return (
    <>
      {role && <RoleBadge role={role} />}
      {cost !== null && <Text variant="caption">{t("roster.cost", { count: cost })}</Text>}
    </>
  );
}

export function RosterReview({ source, preview, hasTyped }: RosterReviewProps): ReactNode {
  const { t } = useTranslation();
  const lines = useImportLines(useMemo(() => linesOf(preview, t), [preview, t]));
  const importRoster = useTeamMutation("importRoster");

  return (
    <ImportReview
      subject="roster"
      source={source}
      hasTyped={hasTyped}
      lines={lines}
      viewOf={({ values }) => ({ title: values.name, details: <PlayerDetails {...values} /> })}
      Editor={PlayerEditor}
      onImport={(rows) => importRoster.mutateAsync({ body: { rows } })}
    >
      {preview.problems
        .filter(({ row }) => row === null)
        .map(({ code }) => (
          <Banner key={code} tone="warning" message={t(`imports.problems.${code}`)} />
        ))}
      <LayoutChoices fields={ROSTER_FIELDS} layout={preview} onChoose={source.choose} />
    </ImportReview>
  );
}
