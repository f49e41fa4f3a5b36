import { Row, RowGroup, Section, Skeleton } from "@fantamates/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTeamQuery } from "../../data/team-queries";
import { QueryView } from "../../shell/QueryView";
import { TabScreen } from "../../shell/TabScreen";
import { MatchTools } from "./MatchTools";
import { MENU } from "./menu";
import { TodoList } from "./TodoList";

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTeamQuery("getTodos");
  return (
    <TabScreen title={t("common.tabs.manage")}>
      <QueryView query={query} loading={<Skeleton feature rows={0} />}>
        {(todos) => <TodoList todos={todos} />}
      </QueryView>
      <MatchTools />
      {MENU.map(({ group, links }) => (
        <Section key={group} title={t(`desk.groups.${group}`)}>
          <RowGroup>
            {links.map(({ title, icon, href }) => (
              <Row
                key={href}
                icon={icon}
                title={t(title)}
                chevron
                onPress={() => router.push(href)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </TabScreen>
  );
}
