import { accountsHandlers } from "./features/accounts/routes";
import { attendanceHandlers } from "./features/attendance/routes";
import { availabilityHandlers } from "./features/availability/routes";
import { avatarsHandlers } from "./features/avatars/routes";
import { callupsHandlers } from "./features/callups/routes";
import { claimsHandlers } from "./features/claims/routes";
import { deskHandlers } from "./features/desk/routes";
import { eventsHandlers } from "./features/events/routes";
import { exportsHandlers } from "./features/exports/routes";
import { feesHandlers } from "./features/fees/routes";
import { formationsHandlers } from "./features/formations/routes";
import { importsHandlers } from "./features/imports/routes";
import { lineupsHandlers } from "./features/lineups/routes";
import { liveHandlers } from "./features/live/routes";
import { matchesHandlers } from "./features/matches/routes";
import { medicalHandlers } from "./features/medical/routes";
import { notificationsHandlers } from "./features/notifications/routes";
import { ratingsHandlers } from "./features/ratings/routes";
import { rosterHandlers } from "./features/roster/routes";
import { seasonsHandlers } from "./features/seasons/routes";
import { sidesHandlers } from "./features/sides/routes";
import { standingsHandlers } from "./features/standings/routes";
import { storiesHandlers } from "./features/stories/routes";
import { teamsHandlers } from "./features/teams/routes";
import { votesHandlers } from "./features/votes/routes";

export const handlers = {
  ...accountsHandlers,
  ...attendanceHandlers,
  ...availabilityHandlers,
  ...avatarsHandlers,
  ...callupsHandlers,
  ...claimsHandlers,
  ...deskHandlers,
  ...eventsHandlers,
  ...exportsHandlers,
  ...feesHandlers,
  ...formationsHandlers,
  ...importsHandlers,
  ...lineupsHandlers,
  ...liveHandlers,
  ...matchesHandlers,
  ...medicalHandlers,
  ...notificationsHandlers,
  ...ratingsHandlers,
  ...rosterHandlers,
  ...seasonsHandlers,
  ...sidesHandlers,
  ...standingsHandlers,
  ...storiesHandlers,
  ...teamsHandlers,
  ...votesHandlers,
};
