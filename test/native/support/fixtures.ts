import type { User } from "@fantamates/domain/contract/accounts/schemas";
import type { Member } from "@fantamates/domain/contract/roster/member";
import type { Team } from "@fantamates/domain/contract/teams/team";
import { defaultSettings } from "@fantamates/domain/rules/settings";

/** A valid uuid that is easy to tell from the others. */
export const uuid = (serial: number) =>
  `00000000-0000-4000-8000-${String(serial).padStart(12, "0")}`;

export const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

export const USER: User = {
  id: uuid(900),
  email: "carla@example.com",
  emailConfirmed: true,
  hasPassword: true,
  displayName: "Carla Conti",
  avatarUrl: null,
  language: "en",
};

export const TEAM: Team = {
  ...defaultSettings(5),
  id: uuid(901),
  name: "ASD Aurora",
  format: 5,
  seasonId: uuid(902),
  season: "2026/27",
  timeZone: "Europe/Rome",
  currency: "EUR",
  settingsLocked: false,
  inviteCode: "K7M4WX",
};

export function aMember(serial: number, name: string, more: Partial<Member> = {}): Member {
  return {
    id: uuid(serial),
    name,
    avatarUrl: null,
    role: "MID",
    cost: 10,
    isAdmin: false,
    isStaff: false,
    hasAccount: true,
    active: true,
    ...more,
  };
}

export const COACH = aMember(903, "Carla Conti", { isAdmin: true });
export const PLAYER = aMember(904, "Luca Rossi");

/** Together they make a valid five-a-side lineup. */
export const SQUAD = [
  aMember(1, "Gigi Ferri", { role: "GK" }),
  aMember(2, "Samir Haddad", { role: "DEF" }),
  aMember(3, "Tom Keller"),
  aMember(4, "Pietro Gallo"),
  aMember(5, "Marco Bianchi", { role: "FWD" }),
] as const;
