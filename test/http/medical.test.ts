import { randomUUID } from "node:crypto";

import { expiringMedicals } from "@fantamates/server/features/medical/expiring";
import { expect, test } from "vitest";

import { createClub } from "../support/club";
import { deskOf, inDays } from "../support/desk";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const DATES = { checkDate: "2026-02-21", expiresOn: "2027-02-21" };

async function setUp() {
  const club = await createClub(server);
  const { teamId, coach, player } = club;
  return {
    ...club,
    ...deskOf(club),
    api: coach.api,
    attempt: coach.attempt,
    luca: { teamId, memberId: player.memberId },
  };
}

test("the latest expiry counts, in whatever order checks are entered", async () => {
  const { player, luca, examine } = await setUp();
  expect(await player.api.getMedical(luca)).toMatchObject({
    status: "missing",
    checks: [],
    needsCheck: false,
  });
  expect((await examine(luca.memberId, -5)).status).toBe("expired");
  expect((await examine(luca.memberId, 200)).status).toBe("valid");
  await examine(luca.memberId, 10);

  const { status, checks } = await player.api.getMedical(luca);
  expect(status).toBe("valid");
  expect(checks.map(({ expiresOn }) => expiresOn)).toEqual([200, 10, -5].map(inDays));
});

test("the list runs from expired through expiring and missing to valid", async () => {
  const { api, teamId, picks, examine } = await setUp();
  for (const [place, daysLeft] of [200, 20, -3, 5, 90].entries())
    await examine(picks[place]!, daysLeft);
  const { members } = await api.listMedical({ teamId });
  expect(members.map(({ name, status }) => `${name} ${status}`)).toEqual([
    "Tom Keller expired",
    "Pietro Gallo expiring",
    "Samir Haddad expiring",
    "Carla Conti missing",
    "Luca Rossi missing",
    "Marco Bianchi valid",
    "Gigi Ferri valid",
  ]);
});

test("a check sent twice is recorded once, keeps its dates, and can be corrected and deleted", async () => {
  const { api, attempt, luca } = await setUp();
  const checkId = randomUUID();
  const body = { id: checkId, ...DATES, note: "Inhaler" };
  await api.addMedicalCheck({ ...luca, body });
  expect((await api.addMedicalCheck({ ...luca, body })).checks).toEqual([body]);
  expect((await attempt("addMedicalCheck", { ...luca, body: { ...body, note: "" } })).status).toBe(
    409,
  );

  await api.correctMedicalCheck({ ...luca, checkId, body: { ...DATES, expiresOn: "2026-08-21" } });
  expect((await api.getMedical(luca)).checks).toEqual([
    { ...body, expiresOn: "2026-08-21", note: null },
  ]);
  await api.deleteMedicalCheck({ ...luca, checkId });
  expect((await api.getMedical(luca)).status).toBe("missing");
});

test("a check that arrives again after its deletion stays deleted", async () => {
  const { api, luca } = await setUp();
  const body = { id: randomUUID(), ...DATES };
  await api.addMedicalCheck({ ...luca, body });
  await api.deleteMedicalCheck({ ...luca, checkId: body.id });
  expect((await api.addMedicalCheck({ ...luca, body })).checks).toEqual([]);
});

test("an expiry before its check is refused beside that field", async () => {
  const { api, attempt, luca } = await setUp();
  const { status, body } = await attempt("addMedicalCheck", {
    ...luca,
    body: { ...DATES, expiresOn: "2026-02-20" },
  });
  expect(status).toBe(400);
  expect(body.error.details.fields).toMatchObject([
    { path: "expiresOn", code: "expiry_before_check" },
  ]);
  expect((await api.getMedical(luca)).checks).toEqual([]);
});

test("another team's member and check are not found, and stay as they were", async () => {
  const [ours, theirs] = await Promise.all([setUp(), setUp()]);
  const before = await theirs.examine(theirs.luca.memberId, 100);
  const foreign = {
    teamId: ours.teamId,
    memberId: theirs.luca.memberId,
    checkId: before.checks[0]!.id,
  };
  const refusals = await Promise.all([
    ours.attempt("getMedical", foreign),
    ours.attempt("addMedicalCheck", { ...foreign, body: DATES }),
    ours.attempt("correctMedicalCheck", { ...foreign, body: DATES }),
    ours.attempt("deleteMedicalCheck", { ...foreign, ...ours.luca }),
    ours.attempt("setExemptions", { ...foreign, body: { medical: true } }),
  ]);
  expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
  expect(await theirs.api.getMedical(theirs.luca)).toEqual(before);
});

test("a member is due a warning until their check is renewed or they are exempted", async () => {
  const { api, teamId, coach, luca, picks, examine } = await setUp();
  const warned = async () =>
    (await expiringMedicals(server.db))
      .filter((due) => due.teamId === teamId)
      .map(({ memberId }) => memberId);
  for (const memberId of [coach.memberId, luca.memberId, picks[0]!]) await examine(memberId, 10);
  await examine(coach.memberId, 300);
  expect(await warned()).toEqual([luca.memberId]);
  await api.setExemptions({ ...luca, body: { medical: true } });
  expect(await warned()).toEqual([]);
});
