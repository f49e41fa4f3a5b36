import type { Role } from "@fantamates/domain/rules/roles";
import type { Format } from "@fantamates/domain/rules/settings";

import { COACH_EMAIL, ORGANISER_EMAIL, PLAYER_EMAIL } from "../test-logins";

export interface RosterEntry {
  name: string;
  role: Role;
  cost: number;
  /** Those without one have no account. */
  email?: string;
  isStaff?: boolean;
}

export interface Roster {
  name: string;
  format: Format;
  coach: RosterEntry & { email: string };
  others: RosterEntry[];
}

// Every name here is made up.
export const CLUB: Roster = {
  name: "ASD Aurora",
  format: 11,
  coach: { name: "Carla Conti", role: "MID", cost: 10, email: COACH_EMAIL, isStaff: true },
  others: [
    { name: "Luca Rossi", role: "MID", cost: 14, email: PLAYER_EMAIL },
    { name: "Gigi Ferri", role: "GK", cost: 9, email: "gigi@example.com" },
    { name: "Davide Moretti", role: "GK", cost: 4 },
    { name: "Samir Haddad", role: "DEF", cost: 12, email: "samir@example.com" },
    { name: "Enzo Riva", role: "DEF", cost: 9, email: "enzo@example.com" },
    { name: "Andrea Colombo", role: "DEF", cost: 8 },
    { name: "Moussa Diallo", role: "DEF", cost: 8, email: "moussa@example.com" },
    { name: "Stefano Greco", role: "DEF", cost: 5 },
    { name: "Ivan Petrov", role: "DEF", cost: 4 },
    { name: "Niccolò D'Amico", role: "MID", cost: 12, email: "niccolo@example.com" },
    { name: "Tom Keller", role: "MID", cost: 9, email: "tom@example.com" },
    { name: "Pietro Gallo", role: "MID", cost: 5, email: "pietro@example.com" },
    { name: "Javier Ortega", role: "MID", cost: 7, email: "javier@example.com" },
    { name: "Matteo Fontana", role: "MID", cost: 6 },
    { name: "Gianmaria Della Valle", role: "MID", cost: 4 },
    { name: "Marco Bianchi", role: "FWD", cost: 18, email: "marco@example.com" },
    { name: "Youssef Amrani", role: "FWD", cost: 13, email: "youssef@example.com" },
    { name: "Filippo Serra", role: "FWD", cost: 7 },
    { name: "Leo Marchetti", role: "FWD", cost: 5 },
  ],
};

export const FRIENDS: Roster = {
  name: "Thursday Fives",
  format: 5,
  coach: { name: "Anna Verdi", role: "MID", cost: 26, email: ORGANISER_EMAIL },
  others: [
    { name: "Luca Rossi", role: "MID", cost: 22, email: PLAYER_EMAIL },
    { name: "Sara Longo", role: "GK", cost: 18, email: "sara@example.com" },
    { name: "Ben Okafor", role: "GK", cost: 9 },
    { name: "Chiara Neri", role: "DEF", cost: 21, email: "chiara@example.com" },
    { name: "Paolo Costa", role: "DEF", cost: 12, email: "paolo@example.com" },
    { name: "Mei Lin", role: "MID", cost: 15, email: "mei@example.com" },
    { name: "Dario Villa", role: "MID", cost: 5 },
    { name: "Rafa Molina", role: "FWD", cost: 33, email: "rafa@example.com" },
    { name: "Elena Sala", role: "FWD", cost: 17 },
  ],
};
