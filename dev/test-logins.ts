export const PASSWORD = "fantamates";

export const COACH_EMAIL = "coach@example.com";
export const PLAYER_EMAIL = "player@example.com";
export const ORGANISER_EMAIL = "organiser@example.com";
export const NEWCOMER_EMAIL = "newcomer@example.com";

export const TEST_LOGINS = [
  { email: COACH_EMAIL, about: "runs ASD Aurora, an 11-a-side club" },
  { email: PLAYER_EMAIL, about: "plays for both teams" },
  { email: ORGANISER_EMAIL, about: "runs Thursday Fives, a five-a-side group" },
  { email: NEWCOMER_EMAIL, about: "is in no team yet" },
];
