import { assemble } from "../assemble";
import accounts from "./accounts.json";
import api from "./api.json";
import attendance from "./attendance.json";
import availability from "./availability.json";
import avatars from "./avatars.json";
import callups from "./callups.json";
import claims from "./claims.json";
import common from "./common.json";
import desk from "./desk.json";
import events from "./events.json";
import dataExports from "./exports.json";
import fees from "./fees.json";
import formations from "./formations.json";
import imports from "./imports.json";
import invites from "./invites.json";
import lineups from "./lineups.json";
import matches from "./matches.json";
import medical from "./medical.json";
import notifications from "./notifications.json";
import offline from "./offline.json";
import privacy from "./privacy.json";
import profile from "./profile.json";
import ratings from "./ratings.json";
import roster from "./roster.json";
import scoring from "./scoring.json";
import seasons from "./seasons.json";
import settings from "./settings.json";
import setup from "./setup.json";
import sides from "./sides.json";
import standings from "./standings.json";
import stories from "./stories.json";
import teams from "./teams.json";
import votes from "./votes.json";

export { enGB as dateLocale } from "date-fns/locale/en-GB";

export const messages = assemble({
  accounts,
  api,
  attendance,
  availability,
  avatars,
  callups,
  claims,
  common,
  desk,
  events,
  exports: dataExports,
  fees,
  formations,
  imports,
  invites,
  lineups,
  matches,
  medical,
  notifications,
  offline,
  privacy,
  profile,
  ratings,
  roster,
  scoring,
  seasons,
  settings,
  setup,
  sides,
  standings,
  stories,
  teams,
  votes,
});
