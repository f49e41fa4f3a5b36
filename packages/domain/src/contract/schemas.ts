import { accountsSchemas } from "./accounts/schemas";
import { attendanceSchemas } from "./attendance/schemas";
import { availabilitySchemas } from "./availability/schemas";
import { avatarsSchemas } from "./avatars/schemas";
import { callupsSchemas } from "./callups/schemas";
import { claimsSchemas } from "./claims/schemas";
import { deskSchemas } from "./desk/schemas";
import { eventsSchemas } from "./events/schemas";
import { exportsSchemas } from "./exports/schemas";
import { feesSchemas } from "./fees/schemas";
import { formationsSchemas } from "./formations/schemas";
import { importsSchemas } from "./imports/schemas";
import { lineupsSchemas } from "./lineups/schemas";
import { liveSchemas } from "./live/schemas";
import { matchesSchemas } from "./matches/schemas";
import { medicalSchemas } from "./medical/schemas";
import { notificationsSchemas } from "./notifications/schemas";
import { ratingsSchemas } from "./ratings/schemas";
import { rosterSchemas } from "./roster/schemas";
import { seasonsSchemas } from "./seasons/schemas";
import { sidesSchemas } from "./sides/schemas";
import { standingsSchemas } from "./standings/schemas";
import { storiesSchemas } from "./stories/schemas";
import { teamsSchemas } from "./teams/schemas";
import { votesSchemas } from "./votes/schemas";

export const schemas = {
  ...accountsSchemas,
  ...attendanceSchemas,
  ...availabilitySchemas,
  ...avatarsSchemas,
  ...callupsSchemas,
  ...claimsSchemas,
  ...deskSchemas,
  ...eventsSchemas,
  ...exportsSchemas,
  ...feesSchemas,
  ...formationsSchemas,
  ...importsSchemas,
  ...lineupsSchemas,
  ...liveSchemas,
  ...matchesSchemas,
  ...medicalSchemas,
  ...notificationsSchemas,
  ...ratingsSchemas,
  ...rosterSchemas,
  ...seasonsSchemas,
  ...sidesSchemas,
  ...standingsSchemas,
  ...storiesSchemas,
  ...teamsSchemas,
  ...votesSchemas,
};
