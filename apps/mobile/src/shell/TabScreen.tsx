import { LargeHeader, Screen, type ScreenProps } from "@fantamates/ui";
import type { ReactNode } from "react";

import { useRefresh } from "../data/refresh";
import { NoticeBell } from "../features/notifications/NoticeBell";
import { TeamSwitcher } from "../features/teams/TeamSwitcher";
import { useDocumentTitle } from "./document-title";
import { NewReleaseNote } from "./notes/NewReleaseNote";
import { OfflineNote } from "./notes/OfflineNote";
import { PastSeasonNote } from "./notes/PastSeasonNote";
import { RefusedWriteNote } from "./notes/RefusedWriteNote";
import { BareBodyContext } from "./QueryView";

interface TabScreenProps extends Omit<ScreenProps, "header" | "inTabs"> {
  title: string;
  /** Stands beside the bell. */
  action?: ReactNode;
}

export function TabScreen({ title, action, ...screen }: TabScreenProps): ReactNode {
  const refresh = useRefresh();
  useDocumentTitle(title);
  const header = (
    <>
      <LargeHeader
        title={title}
        overline={<TeamSwitcher />}
        trailing={
          <>
            {action}
            <NoticeBell />
          </>
        }
      />
      <OfflineNote />
      <RefusedWriteNote />
      <PastSeasonNote />
      <NewReleaseNote />
    </>
  );
  return (
    <BareBodyContext value={screen.scroll === false}>
      <Screen inTabs header={header} onRefresh={refresh} {...screen} />
    </BareBodyContext>
  );
}
