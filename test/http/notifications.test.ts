import { dateIn, toInstantLeniently } from "@fantamates/domain/rules/zoned-time";
import { forgetOldNoticesJob } from "@fantamates/server/features/notifications/jobs";
import { remindJob } from "@fantamates/server/features/notifications/reminders";
import { sendNoticesJob } from "@fantamates/server/features/notifications/send-notices";
import { startServer } from "@fantamates/server/server";
import { describe, expect, onTestFinished, test } from "vitest";

import { confirmAddress } from "../support/account-mail";
import { createClub, createEmptyClub, inHours, type Person } from "../support/club";
import { inDays } from "../support/desk";
import { jobsDone } from "../support/jobs";
import { PUBLIC_URL, startTestServer } from "../support/server";

const pushed: { token: string; title: string; path: string }[] = [];
const pushGateway = { send: async (token, message) => void pushed.push({ token, ...message }) };
const server = await startTestServer({ pushGateway });
const { mailbox } = server;

async function unreadOf(person: Person) {
  const { notifications } = await person.api.listNotifications();
  return notifications.filter(({ read }) => !read).map(({ notice }) => notice.kind);
}

async function teamMailTo(person: Person) {
  await jobsDone(server);
  const subjects = mailbox.allTo(person.email).map((mail) => mail.subject!);
  return subjects.filter((subject) => subject.startsWith("ASD Aurora")).sort();
}

describe("the inbox", () => {
  test("tells admins, by mail too, each time that a player who is called up drops out", async () => {
    const { teamId, coach, player, addMatch } = await createClub(server);
    const matchId = await addMatch();
    const { memberId } = player;
    await confirmAddress(mailbox, coach);
    const answer = (given: "in" | "out") =>
      player.api.setAvailability({ teamId, eventId: matchId, memberId, body: { answer: given } });

    await answer("out");
    await coach.api.setCallups({ teamId, matchId, body: { memberIds: [memberId] } });
    await answer("in");
    expect(await unreadOf(coach)).toEqual([]);

    await answer("out");
    await answer("out");
    expect(await unreadOf(coach)).toEqual(["called_player_out"]);
    expect(await teamMailTo(coach)).toEqual(["ASD Aurora: A called-up player is out"]);

    await answer("in");
    await answer("out");
    expect(await teamMailTo(coach)).toHaveLength(2);
  });

  test("tells admins when a player who is called up leaves the team", async () => {
    const { teamId, coach, player, addMatch } = await createClub(server);
    const { memberId } = player;
    const [matchId] = await Promise.all([addMatch(), addMatch()]);
    await coach.api.setCallups({ teamId, matchId, body: { memberIds: [memberId] } });

    await player.api.removeMember({ teamId, memberId });
    expect(await unreadOf(coach)).toEqual(["called_player_out"]);
  });

  test("counts unread notices by team, and not in a team that was left", async () => {
    const { teamId, coach, player, addMatch } = await createClub(server);
    const { api, memberId } = player;
    await coach.api.setCallups({
      teamId,
      matchId: await addMatch(),
      body: { memberIds: [memberId] },
    });

    expect((await api.countUnreadNotices()).teams).toEqual([{ teamId, unread: 1 }]);
    expect((await api.countUnreadNotices({ query: { exceptTeamId: teamId } })).teams).toEqual([]);
    await api.removeMember({ teamId, memberId });
    expect((await api.countUnreadNotices()).teams).toEqual([]);
  });

  test("tells of a call-up, a drop, scores and a correction, but not the admin who made them", async () => {
    const { teamId, coach, player, picks, addMatch, kickOff } = await createClub(server);
    const matchId = await addMatch();
    const publish = (vote: number) =>
      coach.api.publishRatings({
        teamId,
        matchId,
        body: { ratings: picks.map((memberId) => ({ memberId, played: true, vote })) },
      });

    await coach.api.setCallups({
      teamId,
      matchId,
      body: { memberIds: [player.memberId, coach.memberId] },
    });
    await coach.api.setCallups({ teamId, matchId, body: { memberIds: picks } });
    await kickOff(matchId);
    await publish(6);
    await publish(7);

    const told = (await unreadOf(player)).filter((kind) => kind !== "event_moved");
    expect(told).toEqual(["scores_corrected", "scores_published", "call_up_dropped", "called_up"]);
    expect((await coach.api.listNotifications()).unread).toBe(0);
  });

  test("drops a reminder once it has been met", async () => {
    const { teamId, coach, player, picks, addMatch, kickOff } = await createClub(server);
    const matchId = await addMatch(inHours(20));
    await remindJob.run(server.services);
    await player.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
    expect(await unreadOf(player)).toEqual(["answer_missing"]);
    await player.api.setAvailability({
      teamId,
      eventId: matchId,
      memberId: player.memberId,
      body: { answer: "in" },
    });
    expect(await unreadOf(player)).toEqual([]);

    await kickOff(matchId, 3);
    await remindJob.run(server.services);
    expect(await unreadOf(coach)).toEqual(["ratings_waiting", "answer_missing", "lineup_missing"]);
    const ratings = [{ memberId: player.memberId, played: true, vote: 6 }];
    await coach.api.publishRatings({ teamId, matchId, body: { ratings } });
    expect(await unreadOf(coach)).not.toContain("ratings_waiting");
  });

  test("mails a match that is postponed after kickoff, however far", async () => {
    const { teamId, coach, player, addMatch } = await createClub(server);
    await confirmAddress(mailbox, player);
    const eventId = await addMatch(inHours(-0.2));
    await coach.api.updateEvent({ teamId, eventId, body: { startsAt: inHours(24 * 30) } });
    expect(await teamMailTo(player)).toEqual(["ASD Aurora: Match postponed"]);
  });

  test("one change to many events is one notice and one mail", async () => {
    const { teamId, coach, player } = await createClub(server);
    await confirmAddress(mailbox, player);
    const first = await coach.api.createEvent({
      teamId,
      body: { type: "training", startsAt: inHours(48), repeatWeeklyUntil: inDays(33) },
    });

    await coach.api.updateEvent({
      teamId,
      eventId: first.id,
      body: { status: "cancelled", scope: "following" },
    });

    const { notifications } = await player.api.listNotifications();
    expect(notifications).toMatchObject([{ notice: { kind: "event_cancelled", count: 5 } }]);
    expect(await teamMailTo(player)).toEqual(["ASD Aurora: Cancelled"]);
  });

  test("marking as read leaves what came later, and what is another team's", async () => {
    const { teamId, coach, player, addMatch } = await createClub(server);
    const other = await createClub(server, "Calcetto");
    const { member } = await player.api.joinTeam({ body: { code: other.code } });
    await other.coach.api.setCallups({
      teamId: other.teamId,
      matchId: await other.addMatch(),
      body: { memberIds: [member.id] },
    });
    const matchId = await addMatch();
    await coach.api.setCallups({ teamId, matchId, body: { memberIds: [player.memberId] } });
    const seen = await player.api.listNotifications({ query: { teamId } });
    await coach.api.setCallups({ teamId, matchId, body: { memberIds: [] } });

    await player.api.markNotificationsRead({
      body: { teamId, through: seen.notifications[0]!.createdAt },
    });

    expect(seen.unread).toBe(1);
    expect(await unreadOf(player)).toEqual(["call_up_dropped", "called_up"]);
    await coach.api.removeMember({ teamId, memberId: player.memberId });
    expect(await unreadOf(player)).toEqual(["called_up"]);
  });

  test("forgets notices after 90 days", async () => {
    const { teamId, coach, player, addMatch } = await createClub(server);
    const matchId = await addMatch();
    await coach.api.setCallups({ teamId, matchId, body: { memberIds: [player.memberId] } });
    await server.db
      .updateTable("notifications")
      .set({ created_at: new Date(inDays(-91)) })
      .where("team_id", "=", teamId)
      .execute();
    await coach.api.setCallups({ teamId, matchId, body: { memberIds: [] } });

    await forgetOldNoticesJob.run(server.services);

    expect(await unreadOf(player)).toEqual(["call_up_dropped"]);
  });
});

describe("team mail", () => {
  test("goes only to a confirmed address, with users' text as text", async () => {
    const { teamId, coach, player, addMatch } = await createClub(server);
    const callUp = async (opponent: string) => {
      const matchId = await addMatch(inHours(72), opponent);
      await coach.api.setCallups({ teamId, matchId, body: { memberIds: [player.memberId] } });
      return matchId;
    };
    await callUp("Old Boys");
    expect(await teamMailTo(player)).toEqual([]);

    await confirmAddress(mailbox, player);
    const matchId = await callUp("<b>Dog</b> & $t(errors.internal) {{when}}");

    const mail = await mailbox.nextTo(player.email, /called up/);
    expect(mail.text).toContain("Match vs <b>Dog</b> & $t(errors.internal) {{when}}, ");
    expect(mail.text).toContain(`${PUBLIC_URL}/match/${matchId}?team=${teamId}`);
    expect(mail.html).toContain("&lt;b&gt;Dog&lt;/b&gt; &amp;");
  });

  test("tells of a move only when the event was or is in the coming week", async () => {
    const { teamId, coach, player, addMatch } = await createClub(server);
    await confirmAddress(mailbox, player);
    const move = async (fromDays: number, toDays: number) =>
      coach.api.updateEvent({
        teamId,
        eventId: await addMatch(inHours(fromDays * 24)),
        body: { startsAt: inHours(toDays * 24) },
      });

    await move(20, 30);
    expect(await teamMailTo(player)).toHaveLength(0);
    await move(3, 30);
    await move(30, 3);
    expect(await teamMailTo(player)).toHaveLength(2);
  });

  test("obeys each switch, and one click turns all of them off", async () => {
    const { teamId, coach, player, addMatch } = await createClub(server);
    await confirmAddress(mailbox, player);
    await player.api.setMailSwitches({ body: { callUps: false } });
    const matchId = await addMatch();
    await coach.api.setCallups({ teamId, matchId, body: { memberIds: [player.memberId] } });
    await coach.api.updateEvent({ teamId, eventId: matchId, body: { status: "cancelled" } });
    expect(await teamMailTo(player)).toEqual(["ASD Aurora: Cancelled"]);

    const { headers } = await mailbox.nextTo(player.email, /Cancelled/);
    const header = (key: string) => headers.find((each) => each.key === key)!.value;
    const address = header("list-unsubscribe").slice(1, -1).replace(PUBLIC_URL, server.url);
    await fetch(address);
    expect(await player.api.getMailSwitches()).toMatchObject({ eventChanges: true });
    await fetch(address, {
      method: "POST",
      body: new URLSearchParams(header("list-unsubscribe-post")),
    });

    await player.api.setMailSwitches({ body: { lineups: true } });
    expect(await player.api.getMailSwitches()).toEqual({
      callUps: false,
      answers: false,
      lineups: true,
      eventChanges: false,
    });
  });
});

describe("reminders", () => {
  test("are sent once, however often and wherever the jobs run", async () => {
    const other = await startServer(server.services.settings, {
      log: server.services.log,
      pushGateway,
    });
    onTestFinished(other.stop);
    const { teamId, coach, player, addMatch } = await createClub(server);
    await confirmAddress(mailbox, player);
    await addMatch(inHours(20));
    await addMatch(inHours(-3));
    await coach.api.addMedicalCheck({
      teamId,
      memberId: player.memberId,
      body: { checkDate: inDays(-300), expiresOn: inDays(10) },
    });

    await Promise.all([remindJob.run(server.services), remindJob.run(other.services)]);
    await remindJob.run(server.services);
    for (const { id, notice } of (await player.api.listNotifications()).notifications) {
      await sendNoticesJob.run(other.services, { ids: [id], notice });
    }

    expect((await unreadOf(player)).sort()).toEqual([
      "answer_missing",
      "lineup_missing",
      "medical_expiring",
    ]);
    expect((await unreadOf(coach)).sort()).toEqual([
      "answer_missing",
      "lineup_missing",
      "ratings_waiting",
    ]);
    expect(await teamMailTo(player)).toEqual([
      "ASD Aurora: Are you in?",
      "ASD Aurora: Pick your lineup",
    ]);
  });

  test("spare whoever has done it, and matches that are far off, under way or cancelled", async () => {
    const { teamId, coach, picks, addMatch } = await createClub(server);
    const matchId = await addMatch(inHours(20));
    await coach.api.saveLineup({ teamId, matchId, body: { picks, modifier: "none" } });
    await coach.api.setAvailability({
      teamId,
      eventId: matchId,
      memberId: coach.memberId,
      body: { answer: "out" },
    });
    const farOff = await addMatch(inHours(60));
    await addMatch(inHours(-0.25));
    await coach.api.updateEvent({
      teamId,
      eventId: await addMatch(inHours(5)),
      body: { status: "cancelled" },
    });

    await remindJob.run(server.services);

    expect(await unreadOf(coach)).toEqual([]);
    expect((await coach.api.listUpcomingEvents()).upcoming).toMatchObject([
      { event: { id: matchId }, needsLineup: false, isOut: true },
      { event: { id: farOff }, needsLineup: true, isOut: false },
    ]);
  });

  test("come again when a match moves to another day in the team's zone", async () => {
    const { teamId, coach, addMatch } = await createClub(server);
    // Node knows this name for Sydney's zone, and PostgreSQL does not.
    const timeZone = "AET";
    await coach.api.updateTeam({ teamId, body: { timeZone } });
    const startOn = (daysAgo: number, time: string) =>
      toInstantLeniently(
        { date: dateIn(inHours(-24 * daysAgo), timeZone), time },
        timeZone,
      ).toISOString();
    const eventId = await addMatch();

    async function remindersOnceMovedTo(startsAt: string) {
      await coach.api.updateEvent({ teamId, eventId, body: { startsAt } });
      await remindJob.run(server.services);
      return unreadOf(coach);
    }

    expect(await remindersOnceMovedTo(startOn(5, "09:00"))).toEqual(["ratings_waiting"]);
    expect(await remindersOnceMovedTo(startOn(5, "15:00"))).toHaveLength(1);
    expect(await remindersOnceMovedTo(startOn(3, "09:00"))).toHaveLength(2);
  });

  test("do not ask for a lineup in a team that has no valid one", async () => {
    const { teamId, coach } = await createEmptyClub(server);
    await coach.api.createEvent({ teamId, body: { type: "match", startsAt: inHours(20) } });

    await remindJob.run(server.services);

    expect(await unreadOf(coach)).toEqual(["answer_missing"]);
  });
});

test("push goes through the gateway until the device is signed out", async () => {
  const { teamId, coach, player, addMatch } = await createClub(server);
  await player.api.registerPushToken({ body: { token: "an earlier token" } });
  await player.api.registerPushToken({ body: { token: "luca's phone" } });
  const matchId = await addMatch();

  await coach.api.setCallups({ teamId, matchId, body: { memberIds: [player.memberId] } });
  await jobsDone(server);
  await player.api.signOut({ body: { everywhere: true } });
  await coach.api.setCallups({ teamId, matchId, body: { memberIds: [] } });
  await jobsDone(server);

  expect(pushed).toMatchObject([
    { token: "luca's phone", title: "ASD Aurora: You are called up", path: `/match/${matchId}` },
  ]);
});
