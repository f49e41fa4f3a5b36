import type { SmtpInbox } from "../mailbox/smtp-inbox";
import { NEWCOMER_EMAIL } from "../test-logins";
import { demoAccounts } from "./accounts";
import { seedClaim } from "./claims";
import { seedClub } from "./club";
import { seededRandom, type Demo } from "./demo";
import { seedEvents } from "./events";
import { seedGame } from "./game";
import { seedLastSeason } from "./last-season";
import { CLUB, FRIENDS } from "./rosters";
import { seasonLabel, seedTeam } from "./teams";

/** Makes the demo teams through the same HTTP calls that the app makes. */
export async function seed(baseUrl: string, inbox: SmtpInbox): Promise<void> {
  const accountOf = demoAccounts(baseUrl, inbox);
  const people = [
    ...CLUB.others,
    ...FRIENDS.others,
    { name: "Nico Ferraro", email: NEWCOMER_EMAIL },
  ];
  await Promise.all(people.flatMap(({ name, email }) => (email ? accountOf({ name, email }) : [])));

  const demo: Demo = {
    club: await seedTeam(CLUB, accountOf, seasonLabel(1)),
    friends: await seedTeam(FRIENDS, accountOf, seasonLabel(0)),
    random: seededRandom(),
  };
  await seedLastSeason(demo.club);
  for (const step of [seedEvents, seedGame, seedClub]) await step(demo);
  await seedClaim(demo.club, accountOf);
}
