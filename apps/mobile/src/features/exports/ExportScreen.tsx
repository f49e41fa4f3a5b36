import { withByteOrderMark } from "@fantamates/domain/rules/spreadsheet-text";
import { ChoiceField, Icon, Row, RowGroup, Section, Text, useColors } from "@fantamates/ui";
import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useAction } from "../../data/actions";
import { useApi } from "../../data/api";
import { useMembership } from "../../data/membership";
import { useTeamQuery } from "../../data/team-queries";
import { saveFile } from "../../device/files";
import { StackScreen } from "../../shell/StackScreen";
import { useViewedSeason } from "../../state/team-choice";

const OF_TODAY = { roster: "exportRoster", medical: "exportMedical" } as const;
const OF_A_SEASON = {
  events: "exportEvents",
  leaderboard: "exportLeaderboard",
  ratings: "exportRatings",
  attendance: "exportAttendance",
  fees: "exportFees",
  payments: "exportPayments",
} as const;

const SECTIONS = [
  { name: "game", files: ["roster", "events", "leaderboard", "ratings"] },
  { name: "club", files: ["attendance", "fees", "payments", "medical"] },
] as const;

interface ExportRowProps {
  file: keyof typeof OF_TODAY | keyof typeof OF_A_SEASON;
  season: { id: string; label: string };
}

function ExportRow({ file, season }: ExportRowProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const colors = useColors();
  const { id: teamId, name: teamName } = useMembership().team;
  const title = t(`exports.files.${file}.title`);

  async function save(): Promise<void> {
    const isOfToday = file === "roster" || file === "medical";
    const csv = isOfToday
      ? await api[OF_TODAY[file]]({ teamId })
      : await api[OF_A_SEASON[file]]({ teamId, query: { seasonId: season.id } });
    await saveFile({
      name: `${[teamName, title, ...(isOfToday ? [] : [season.label])].join(" - ")}.csv`,
      mimeType: "text/csv",
      // Reading the reply as text dropped the mark that the server wrote.
      contents: withByteOrderMark(csv),
    });
  }
  const { run, isPending } = useAction(useMutation({ mutationFn: save }));

  return (
    <Row
      title={title}
      subtitle={t(`exports.files.${file}.about`)}
      label={t("exports.download", { name: title })}
      trailing={
        isPending ? (
          <ActivityIndicator color={colors.action} aria-label={t("common.controls.loading")} />
        ) : (
          <Icon icon={Download} color="action" />
        )
      }
      onPress={() => isPending || run()}
    />
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { team } = useMembership();
  const viewed = useViewedSeason().season ?? { id: team.seasonId, label: team.season };
  const seasons = useTeamQuery("listSeasons").data?.seasons ?? [viewed];
  const [seasonId, setSeasonId] = useState(viewed.id);
  const season = seasons.find(({ id }) => id === seasonId) ?? viewed;

  return (
    <StackScreen title={t("exports.title")} subtitle={team.name} backTo="/manage">
      <Text color="$muted">{t("exports.intro")}</Text>
      <ChoiceField
        label={t("exports.season")}
        options={seasons.map(({ id, label }) => ({ value: id, label }))}
        value={season.id}
        onChange={setSeasonId}
      />
      {SECTIONS.map(({ name, files }) => (
        <Section key={name} title={t(`exports.${name}`)}>
          <RowGroup>
            {files.map((file) => (
              <ExportRow key={file} file={file} season={season} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Text variant="caption">{t("exports.private")}</Text>
    </StackScreen>
  );
}
