import { IconButton, Segmented } from "@fantamates/ui";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembership } from "../../../data/membership";
import { useTeamQuery } from "../../../data/team-queries";
import { QueryView } from "../../../shell/QueryView";
import { TabScreen } from "../../../shell/TabScreen";
import { useViewedSeason } from "../../../state/team-choice";
import { ListView } from "./ListView";
import { MonthView } from "./MonthView";

const VIEWS = { month: MonthView, list: ListView };

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { season, query } = useViewedSeason();
  const calendar = useTeamQuery("listEvents", { query });
  const [view, setView] = useState<keyof typeof VIEWS>("month");
  const canAdd = useMembership().member.isAdmin && season === null;
  const View = VIEWS[view];

  return (
    <TabScreen
      title={t("common.tabs.calendar")}
      scroll={false}
      action={
        canAdd && (
          <IconButton
            icon={Plus}
            label={t("events.calendar.add")}
            onPress={() => router.push("/event/new")}
          />
        )
      }
      top={
        <Segmented
          kind="tabs"
          label={t("events.calendar.view")}
          value={view}
          onChange={setView}
          options={[
            { value: "month", label: t("events.calendar.month") },
            { value: "list", label: t("events.calendar.list") },
          ]}
        />
      }
    >
      <QueryView query={calendar}>
        {({ events }) => <View key={season?.id} events={events} canAdd={canAdd} />}
      </QueryView>
    </TabScreen>
  );
}
