import { accountsErrors } from "./accounts/routes";
import { attendanceErrors } from "./attendance/routes";
import { availabilityErrors } from "./availability/routes";
import { avatarsErrors } from "./avatars/routes";
import { claimsErrors } from "./claims/routes";
import { commonErrors } from "./common-errors";
import { eventsErrors } from "./events/routes";
import { exportsErrors } from "./exports/routes";
import { feesErrors } from "./fees/routes";
import { formationsErrors } from "./formations/routes";
import { importsErrors } from "./imports/routes";
import { lineupsErrors } from "./lineups/routes";
import { matchesErrors } from "./matches/routes";
import { medicalErrors } from "./medical/routes";
import { notificationsErrors } from "./notifications/routes";
import { ratingsErrors } from "./ratings/routes";
import { rosterErrors } from "./roster/routes";
import { seasonsErrors } from "./seasons/routes";
import { teamsErrors } from "./teams/routes";
import { votesErrors } from "./votes/routes";

export const errorStatuses = {
  ...commonErrors,
  ...accountsErrors,
  ...attendanceErrors,
  ...availabilityErrors,
  ...avatarsErrors,
  ...claimsErrors,
  ...eventsErrors,
  ...exportsErrors,
  ...feesErrors,
  ...formationsErrors,
  ...importsErrors,
  ...lineupsErrors,
  ...matchesErrors,
  ...medicalErrors,
  ...notificationsErrors,
  ...ratingsErrors,
  ...rosterErrors,
  ...seasonsErrors,

  ...teamsErrors,
  ...votesErrors,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(errorStatuses, text);
}
