import { accountsRoutes } from "./accounts/routes";
import { attendanceRoutes } from "./attendance/routes";
import { availabilityRoutes } from "./availability/routes";
import { avatarsRoutes } from "./avatars/routes";
import { callupsRoutes } from "./callups/routes";
import { claimsRoutes } from "./claims/routes";
import { deskRoutes } from "./desk/routes";
import { eventsRoutes } from "./events/routes";
import { exportsRoutes } from "./exports/routes";
import { feesRoutes } from "./fees/routes";
import { formationsRoutes } from "./formations/routes";
import { importsRoutes } from "./imports/routes";
import { lineupsRoutes } from "./lineups/routes";
import { liveRoutes } from "./live/routes";
import { matchesRoutes } from "./matches/routes";
import { medicalRoutes } from "./medical/routes";
import { notificationsRoutes } from "./notifications/routes";
import { ratingsRoutes } from "./ratings/routes";
import { rosterRoutes } from "./roster/routes";
import { seasonsRoutes } from "./seasons/routes";
import { sidesRoutes } from "./sides/routes";
import { standingsRoutes } from "./standings/routes";
import { storiesRoutes } from "./stories/routes";
import { teamsRoutes } from "./teams/routes";
import { votesRoutes } from "./votes/routes";

/** Every HTTP call. The server mounts this table and the client is built from it. */
export const routes = {
  ...accountsRoutes,
  ...attendanceRoutes,
  ...availabilityRoutes,
  ...avatarsRoutes,
  ...callupsRoutes,
  ...claimsRoutes,
  ...deskRoutes,
  ...eventsRoutes,
  ...exportsRoutes,
  ...feesRoutes,
  ...formationsRoutes,
  ...importsRoutes,
  ...lineupsRoutes,
  ...liveRoutes,
  ...matchesRoutes,
  ...medicalRoutes,
  ...notificationsRoutes,
  ...ratingsRoutes,
  ...rosterRoutes,
  ...seasonsRoutes,
  ...sidesRoutes,
  ...standingsRoutes,
  ...storiesRoutes,
  ...teamsRoutes,
  ...votesRoutes,
} as const;
