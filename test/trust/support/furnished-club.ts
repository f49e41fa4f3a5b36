import { randomUUID } from "node:crypto";

import { type Club, createClub, inHours, joinClub } from "../../support/club";

/** A team with one of everything that a route can name. `player` is the member concerned. */
export async function furnishClub(server: { url: string }, existing?: Club) {
  const club = existing ?? (await createClub(server));
  const { teamId, coach, player, picks } = club;
  const { api } = coach;
  const { memberId } = player;
  const [paymentId, checkId, formationId] = [randomUUID(), randomUUID(), randomUUID()];

  const [teammate, removed] = [
    await joinClub(server, club.code, "Enzo Riva"),
    await joinClub(server, club.code, "Ugo Neri"),
  ];
  await api.removeMember({ teamId, memberId: removed.memberId });

  const guest = await api.addMember({ teamId, body: { name: "Gino Ospite" } });

  const [matchId, scoredId] = [await club.addMatch(), await club.addMatch()];
  const ratings = picks.map((id) => ({ memberId: id, played: true, vote: 6.5 }));
  await player.api.saveLineup({ teamId, matchId: scoredId, body: { picks, modifier: "none" } });
  await club.kickOff(scoredId);
  await api.publishRatings({ teamId, matchId: scoredId, body: { ratings } });
  await api.openTransferWindow({ teamId });

  const training = await api.createEvent({
    teamId,
    body: { type: "training", startsAt: inHours(96) },
  });
  const formation = { name: "Plan A", items: [{ memberId: picks[0]!, position: "GK" as const }] };
  const payment = { id: paymentId, amount: "20.00", paidOn: "2026-10-01" };
  const check = { id: checkId, checkDate: "2026-09-01", expiresOn: "2099-09-01" };
  await api.setCallups({ teamId, matchId, body: { memberIds: picks } });
  await api.saveFormation({ teamId, matchId, formationId, body: formation });
  await api.setFee({ teamId, memberId, body: { amountDue: "50.00" } });
  await api.addPayment({
    teamId,
    memberId,
    query: { seasonId: club.team.seasonId },
    body: payment,
  });
  await api.addMedicalCheck({ teamId, memberId, body: check });

  const ids = { teamId, memberId, matchId, eventId: training.id, paymentId, checkId, formationId };
  return {
    ...club,
    teammate,
    removed,
    guest,
    ids,
    scoredId,
    training,
    ratings,
    formation,
    payment,
    check,
  };
}

export type FurnishedClub = Awaited<ReturnType<typeof furnishClub>>;
