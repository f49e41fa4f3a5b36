import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { createClub } from "../support/club";
import { aPayment, deskOf } from "../support/desk";
import { startTestServer } from "../support/server";

const server = await startTestServer();

async function setUp() {
  const club = await createClub(server);
  const { teamId, coach, player } = club;
  const luca = { teamId, memberId: player.memberId };
  const amountsDue = async () =>
    Object.fromEntries(
      (await coach.api.listFees({ teamId })).members.map(({ name, amountDue }) => [
        name,
        amountDue,
      ]),
    );
  return { ...club, ...deskOf(club), api: coach.api, attempt: coach.attempt, luca, amountsDue };
}

describe("a member's fee", () => {
  test("goes from not set through unpaid and partial to paid", async () => {
    const { player, luca, charge, pay } = await setUp();
    expect(await player.api.getFee(luca)).toMatchObject({
      amountDue: null,
      amountPaid: "0.00",
      status: "not_set",
    });
    expect((await charge(luca.memberId, "50")).status).toBe("unpaid");
    expect(await pay(luca.memberId, "20,00")).toMatchObject({
      status: "partial",
      outstanding: "30.00",
    });
    await pay(luca.memberId, "30.00");
    expect(await player.api.getFee(luca)).toMatchObject({
      amountDue: "50.00",
      amountPaid: "50.00",
      status: "paid",
    });
  });

  test("keeps payments made before it was set, and after it is cleared", async () => {
    const { luca, charge, pay } = await setUp();
    await pay(luca.memberId, "20.00");
    expect((await charge(luca.memberId, "50.00")).status).toBe("partial");
    expect(await charge(luca.memberId, null)).toMatchObject({
      status: "not_set",
      amountPaid: "20.00",
    });
  });

  test("takes payments that add up to more than the largest amount", async () => {
    const { luca, pay } = await setUp();
    await pay(luca.memberId, "99999.99");
    expect((await pay(luca.memberId, "99999.99")).amountPaid).toBe("199999.98");
  });

  test("is unchanged by bad input, which is refused with its cause", async () => {
    const { api, attempt, luca, charge } = await setUp();
    const before = await charge(luca.memberId, "50.00");
    const causeOf = async (body: object) => {
      const refusal = await attempt("addPayment", { ...luca, body: { ...aPayment("5"), ...body } });
      return [refusal.status, refusal.body.error.details.fields[0].code];
    };
    expect(await causeOf({ amount: "-5.00" })).toEqual([400, "amount_negative"]);
    expect(await causeOf({ amount: "100000.00" })).toEqual([400, "amount_too_large"]);
    expect(await causeOf({ amount: "1.200" })).toEqual([400, "amount_ambiguous"]);
    expect(await causeOf({ amount: "12.3456" })).toEqual([400, "amount_invalid"]);
    expect(await causeOf({ amount: "0" })).toEqual([400, "amount_zero"]);
    expect(await causeOf({ amount: "" })).toEqual([400, "field_required"]);
    expect(await causeOf({ paidOn: "2027-02-30" })).toEqual([400, "date_invalid"]);
    expect(await causeOf({ note: "x".repeat(201) })).toEqual([400, "text_too_long"]);
    expect((await attempt("setFee", { ...luca, body: { amountDue: "-1" } })).status).toBe(400);
    expect(await api.getFee(luca)).toEqual(before);
  });
});

describe("a payment", () => {
  test("sent again, also at the same moment, is recorded once and succeeds each time", async () => {
    const { api, luca } = await setUp();
    const call = { ...luca, body: aPayment("20.00") };
    const replies = [
      ...(await Promise.all([api.addPayment(call), api.addPayment(call)])),
      await api.addPayment(call),
    ];
    expect(replies.map(({ amountPaid }) => amountPaid)).toEqual(["20.00", "20.00", "20.00"]);
  });

  test("sent again after a correction, a new season or its deletion succeeds and changes nothing", async () => {
    const { api, teamId, team, luca } = await setUp();
    const body = aPayment("20.00");
    const paidAfterRepeat = async () => [
      (await api.addPayment({ ...luca, body })).amountPaid,
      (await api.getFee({ ...luca, query: { seasonId: team.seasonId } })).amountPaid,
    ];
    await api.addPayment({ ...luca, body });

    await api.correctPayment({ ...luca, paymentId: body.id, body: { ...body, amount: "25.00" } });
    expect(await paidAfterRepeat()).toEqual(["25.00", "25.00"]);
    await api.startSeason({ teamId, body: { label: "2027/28" } });
    expect(await paidAfterRepeat()).toEqual(["0.00", "25.00"]);
    await api.deletePayment({ ...luca, paymentId: body.id });
    expect(await paidAfterRepeat()).toEqual(["0.00", "0.00"]);
  });

  test("with a used id and other details does not pass as saved", async () => {
    const { api, attempt, teamId, luca, picks } = await setUp();
    const body = aPayment("20.00");
    await api.addPayment({ ...luca, body });
    expect(
      (await attempt("addPayment", { ...luca, body: { ...body, amount: "25.00" } })).status,
    ).toBe(409);
    expect((await attempt("addPayment", { teamId, memberId: picks[0], body })).status).toBe(409);
    expect((await api.listFees({ teamId })).collected).toBe("20.00");
  });

  test("for a member who does not exist is refused", async () => {
    const { teamId, attempt } = await setUp();
    const call = { teamId, memberId: randomUUID(), body: aPayment("20") };
    expect((await attempt("addPayment", call)).code).toBe("member_not_found");
  });

  test("can be corrected and deleted", async () => {
    const { api, luca, pay } = await setUp();
    const paymentId = (await pay(luca.memberId, "200.00", "Cash")).payments[0]!.id;
    const body = { amount: "20.00", paidOn: "2027-02-21" };
    await api.correctPayment({ ...luca, paymentId, body });
    expect((await api.getFee(luca)).payments).toEqual([{ id: paymentId, ...body, note: null }]);
    await api.deletePayment({ ...luca, paymentId });
    expect(await api.getFee(luca)).toMatchObject({ amountPaid: "0.00", payments: [] });
  });
});

describe("the whole team's fee", () => {
  test("skips staff, the exempt and those who left, and can keep amounts already set", async () => {
    const { api, teamId, coach, luca, picks, charge, amountsDue } = await setUp();
    await api.updateMember({ teamId, memberId: coach.memberId, body: { isStaff: true } });
    await api.setExemptions({ teamId, memberId: picks[0]!, body: { fees: true } });
    await api.setExemptions({ teamId, memberId: picks[0]!, body: { medical: false } });
    await api.removeMember({ teamId, memberId: picks[1]! });
    await charge(luca.memberId, "25.00");

    await api.setTeamFee({ teamId, body: { amountDue: "50.00", keepExisting: true } });
    expect(await amountsDue()).toEqual({
      "Carla Conti": null,
      "Gigi Ferri": null,
      "Luca Rossi": "25.00",
      "Marco Bianchi": "50.00",
      "Pietro Gallo": "50.00",
      "Tom Keller": "50.00",
    });
    await api.setTeamFee({ teamId, body: { amountDue: "60.00" } });
    expect(await amountsDue()).toMatchObject({ "Gigi Ferri": null, "Luca Rossi": "60.00" });
  });

  test("has totals that keep a leaver's money, and in which overpaying hides no debt", async () => {
    const { api, teamId, luca, picks, charge, pay } = await setUp();
    await charge(luca.memberId, "50.00");
    await pay(luca.memberId, "70.10");
    await charge(picks[0]!, "50.00");
    await pay(picks[0]!, "20.20");
    await api.removeMember({ teamId, memberId: picks[0]! });
    expect(await api.listFees({ teamId })).toMatchObject({
      collected: "90.30",
      outstanding: "29.80",
    });
  });
});

describe("after a season ends", () => {
  test("a debt stays in it, shown and payable as arrears", async () => {
    const { api, team, teamId, luca, charge, pay } = await setUp();
    await charge(luca.memberId, "50.00");
    const paymentId = (await pay(luca.memberId, "20.00")).payments[0]!.id;
    await api.startSeason({ teamId, body: { label: "2027/28" } });
    const season = { id: team.seasonId, label: "2026/27" };
    const query = { seasonId: season.id };
    expect(await api.getFee(luca)).toMatchObject({
      status: "not_set",
      arrears: [{ season, amount: "30.00", currency: "EUR" }],
    });

    await charge(luca.memberId, "60.00");
    expect(await api.addPayment({ ...luca, query, body: aPayment("30.00") })).toMatchObject({
      status: "paid",
      arrears: [],
    });
    expect(await api.getFee(luca)).toMatchObject({ status: "unpaid", arrears: [] });
    expect(await api.listFees({ teamId, query })).toMatchObject({
      collected: "50.00",
      outstanding: "0.00",
    });
    expect(await api.listFees({ teamId })).toMatchObject({
      collected: "0.00",
      outstanding: "60.00",
    });

    await api.deletePayment({ ...luca, paymentId });
    expect((await api.getFee(luca)).arrears).toMatchObject([{ amount: "20.00" }]);
  });

  test("the export of the new one lists each debt, a leaver's too", async () => {
    const { api, coach, teamId, luca, picks, charge, pay } = await setUp();
    for (const memberId of [luca.memberId, picks[0]!]) await charge(memberId, "50.00");
    await pay(luca.memberId, "20.00");
    await api.removeMember({ teamId, memberId: picks[0]! });
    await api.startSeason({ teamId, body: { label: "2027/28" } });
    await api.updateTeam({ teamId, body: { currency: "GBP" } });
    await charge(luca.memberId, "40.00");

    expect((await coach.attempt("exportFees", { teamId })).body.split("\r\n")).toEqual(
      expect.arrayContaining([
        "Gigi Ferri,,,50.00,EUR,Arrears,'2026/27",
        "Luca Rossi,40.00,0.00,40.00,GBP,Unpaid,'2027/28",
        "Luca Rossi,,,30.00,EUR,Arrears,'2026/27",
      ]),
    );
  });

  test("it keeps its currency when the team changes its own", async () => {
    const { api, team, teamId, luca, picks, charge } = await setUp();
    await charge(luca.memberId, "50.00");
    await api.startSeason({ teamId, body: { label: "2027/28" } });
    await api.updateTeam({ teamId, body: { currency: "GBP" } });
    await charge(luca.memberId, "40.00");
    await api.setFee({
      teamId,
      memberId: picks[0]!,
      query: { seasonId: team.seasonId },
      body: { amountDue: "5.00" },
    });

    expect((await api.getTodos({ teamId })).fees).toEqual({
      debtors: 2,
      owed: [
        { amount: "55.00", currency: "EUR" },
        { amount: "40.00", currency: "GBP" },
      ],
    });
  });
});

test.each(["charge", "pay"] as const)(
  "recorded money takes another currency only when the admin says so (%s)",
  async (record) => {
    const club = await setUp();
    const { api, coach, teamId, luca } = club;
    await club[record](luca.memberId, "20.00");
    const body = { name: "Aurora FC", currency: "GBP" };

    expect((await coach.attempt("updateTeam", { teamId, body })).code).toBe("currency_has_amounts");
    expect((await api.getMe()).memberships).toMatchObject([{ team: { name: "ASD Aurora" } }]);
    expect(await api.getFee(luca)).toMatchObject({ currency: "EUR" });

    await api.updateTeam({ teamId, body: { ...body, relabelFees: true } });
    expect(await api.getFee(luca)).toMatchObject({ currency: "GBP" });
  },
);

test("another team's member, payment and season are not found, and stay as they were", async () => {
  const [ours, theirs] = await Promise.all([setUp(), setUp()]);
  const before = await theirs.pay(theirs.luca.memberId, "20.00");
  const foreign = {
    teamId: ours.teamId,
    memberId: theirs.luca.memberId,
    paymentId: before.payments[0]!.id,
  };
  const query = { seasonId: theirs.team.seasonId };
  const refusals = await Promise.all([
    ours.attempt("getFee", foreign),
    ours.attempt("setFee", { ...foreign, body: { amountDue: "1" } }),
    ours.attempt("addPayment", { ...foreign, body: aPayment("1") }),
    ours.attempt("correctPayment", { ...foreign, body: aPayment("1") }),
    ours.attempt("deletePayment", { ...foreign, ...ours.luca }),
    ours.attempt("listFees", { ...ours.luca, query }),
    ours.attempt("setFee", { ...ours.luca, query, body: { amountDue: "1" } }),
  ]);
  expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
  expect(await theirs.api.getFee(theirs.luca)).toEqual(before);
});
