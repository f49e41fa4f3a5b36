import type { AccountOf } from "./accounts";
import type { DemoTeam } from "./demo";

/** Someone who has just joined says that they are a player whom the coach added by name. */
export async function seedClaim(
  { team, teamId, players }: DemoTeam,
  accountOf: AccountOf,
): Promise<void> {
  const playerId = players.find(({ name }) => name === "Ivan Petrov")?.id;
  if (!playerId) throw new Error("The demo club needs Ivan Petrov on its roster.");
  const api = await accountOf({ name: "Ivan P.", email: "ivan@example.com" });
  await api.joinTeam({ body: { code: team.inviteCode ?? "" } });
  await api.setOwnClaim({ teamId, body: { playerId } });
}
