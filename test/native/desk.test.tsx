import { ApiError } from "@fantamates/domain/contract/api-error";
import type { Todos } from "@fantamates/domain/contract/desk/schemas";
import type { MemberFee } from "@fantamates/domain/contract/fees/schemas";
import type { MemberMedical } from "@fantamates/domain/contract/medical/schemas";
import { feeBalance } from "@fantamates/domain/rules/fees";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { COACH, inHours, PLAYER, SQUAD, TEAM, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { pick } from "./support/pickers";
import { slowReply } from "./support/slow-reply";
import { tap } from "./support/tap";

const season = { id: TEAM.seasonId, label: TEAM.season };
const FEE: MemberFee = {
  ...feeBalance("50.00", "20.00"),
  arrears: [{ season: { id: uuid(30), label: "2025/26" }, amount: "15.00", currency: "GBP" }],
  exempt: false,
  member: PLAYER,
  season,
  currency: "EUR",
  payments: [{ id: uuid(31), amount: "20.00", paidOn: "2026-10-01", note: "Cash" }],
};
const MEDICAL: MemberMedical = {
  status: "missing",
  checkDate: null,
  expiresOn: null,
  exempt: false,
  needsCheck: true,
  member: PLAYER,
  checks: [],
};
const NO_TODOS: Todos = {
  matchesToRate: [],
  callupsToSend: [],
  trainingsToRecord: [],
  medicals: { expired: 0, expiring: 0, missing: 0 },
  fees: { debtors: 0, owed: [] },
  pendingClaims: 0,
};

describe("Manage", () => {
  test("leads with the most pressing to-do, and opens the debts on who owes", async () => {
    const settled = { ...SQUAD[0], ...feeBalance("50.00", "50.00"), arrears: [], exempt: false };
    await openApp("/manage", {
      script: {
        getTodos: {
          ...NO_TODOS,
          matchesToRate: [{ id: uuid(20), startsAt: inHours(-3), opponent: "Old Boys" }],
          fees: { debtors: 1, owed: [{ amount: "30.00", currency: "EUR" }] },
        },
        listFees: {
          season,
          seasons: [season],
          currency: "EUR",
          collected: "70.00",
          outstanding: "30.00",
          members: [settled, { ...PLAYER, ...FEE }],
        },
      },
    });
    expect(await screen.findByRole("heading", { name: "Rate the match" })).toBeOnTheScreen();
    await tap(/€30.00 still owed/);
    expect(await screen.findByText("£15.00 in arrears")).toBeOnTheScreen();
    expect(screen.queryByText("Gigi Ferri")).toBeNull();
    await tap("Everyone", "radio");
    expect(await screen.findByText("Gigi Ferri")).toBeOnTheScreen();
  });

  test("leads a new team through getting ready", async () => {
    const setup = { hasMatch: false, hasTeammates: false, upcomingEvents: 0, unratedMatches: [] };
    const getTeamSetup = { ...setup, players: [COACH] };
    await openApp("/manage", { script: { getTodos: NO_TODOS, getTeamSetup } });
    expect(await screen.findByText("Get ready")).toBeOnTheScreen();
    expect(screen.queryByText("Nothing needs you now")).toBeNull();
  });

  test("says so when nothing waits", async () => {
    await openApp("/manage", { script: { getTodos: NO_TODOS } });
    expect(await screen.findByText("Nothing needs you now")).toBeOnTheScreen();
  });
});

test("Fees shows what is collected and who still owes, and a row opens that fee", async () => {
  const { member, currency, payments: _payments, ...standing } = FEE;
  const totals = { collected: "20.00", outstanding: "30.00", currency };
  const listFees = { ...totals, season, seasons: [season], members: [{ ...member, ...standing }] };
  await openApp("/manage/fees", { script: { listFees, getFee: FEE } });
  expect(await screen.findByText("€30.00")).toBeOnTheScreen();
  await tap(new RegExp(PLAYER.name));
  expect(await screen.findByRole("button", { name: "Add payment" })).toBeOnTheScreen();
});

describe("a member's fee", () => {
  const address = `/manage/fees/${PLAYER.id}`;

  test("leads to the season that is still owed, once this one is paid", async () => {
    const getFee = { ...FEE, ...feeBalance("50.00", "50.00") };
    const app = await openApp(address, { script: { getFee } });
    await tap("Settle 2025/26");
    expect(app.callsTo("getFee").at(-1)).toMatchObject({ query: { seasonId: uuid(30) } });
  });

  test("keeps a payment that could not be sent, and sends it again under the same id", async () => {
    const app = await openApp(address, { script: { getFee: FEE } });
    await tap("Add payment");
    fireEvent.changeText(screen.getByDisplayValue("30.00"), "12,50");
    await tap("Save");
    await screen.findByText(/needs a connection/);

    app.script.addPayment = FEE;
    await tap("Save");
    await waitFor(() => expect(screen.queryByDisplayValue("12,50")).toBeNull());
    const [first, second] = app.callsTo("addPayment");
    expect(first).toMatchObject({ memberId: PLAYER.id, body: { amount: "12,50" } });
    expect(second).toEqual(first);
  });

  test("keeps a payment's sheet open until its save has ended", async () => {
    const adding = slowReply(FEE);
    await openApp(address, { script: { getFee: FEE, addPayment: adding.call } });
    await tap("Add payment");
    await tap("Save");
    await tap("Close");
    await adding.timeOut();
    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test("asks before a payment is deleted", async () => {
    const app = await openApp(address, { script: { getFee: FEE, deletePayment: undefined } });
    await tap(/1 Oct 2026/);
    await tap("Delete payment");
    await screen.findByText("€20.00, paid on 1 Oct 2026, will no longer count.");
    expect(app.callsTo("deletePayment")).toEqual([]);
    const confirm = screen.getAllByRole("button", { name: "Delete payment" }).at(-1)!;
    await act(async () => fireEvent.press(confirm));
    await waitFor(() => expect(screen.queryByText("Correct payment")).toBeNull());
    expect(app.callsTo("deletePayment")).toMatchObject([{ paymentId: uuid(31) }]);
  });

  test("offers to drop what an exempted member still owes", async () => {
    const app = await openApp(address, {
      script: { getFee: FEE, setExemptions: undefined, setFee: FEE },
    });
    await tap("Exempt from the team’s fee", "switch");
    await tap("Drop it");
    await waitFor(() =>
      expect(app.callsTo("setFee")).toMatchObject([{ body: { amountDue: "20.00" } }]),
    );
  });

  test("shares a reminder that names them alone, with each season's debt", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await openApp(address, { script: { getFee: FEE } });
    await tap("Send a reminder");
    await tap("Share");
    expect(share.mock.calls[0]?.[0].message?.split("\n")).toEqual([
      "Hi Luca Rossi, a reminder from ASD Aurora. Still to pay:",
      "• Fee 2025/26: £15.00",
      "• Fee 2026/27: €30.00",
      "Thank you!",
    ]);
  });

  test("is only for reading when the member opens it", async () => {
    await openApp(address, { as: PLAYER, script: { getFee: FEE } });
    expect(await screen.findByText("€20.00 of €50.00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Add payment|Amount due|1 Oct/ })).toBeNull();
  });
});

describe("medical checks", () => {
  test("are listed with their status", async () => {
    const expired = {
      ...SQUAD[0],
      ...MEDICAL,
      status: "expired",
      expiresOn: "2026-12-30",
    } as const;
    await openApp("/manage/medical", {
      script: { listMedical: { members: [expired, { ...PLAYER, ...MEDICAL }] } },
    });
    expect(await screen.findByRole("button", { name: /Gigi Ferri/ })).toHaveTextContent(
      /Expired 30 Dec 2026/,
    );
    expect(screen.getByRole("button", { name: /Luca Rossi/ })).toHaveTextContent(/Missing/);
  });

  test("take their dates from the picker, the expiry following the check until it is chosen", async () => {
    const app = await openApp(`/manage/medical/${PLAYER.id}`, {
      script: { getMedical: MEDICAL, addMedicalCheck: MEDICAL },
    });
    await tap("Add check");
    await pick("Date of the check", "2019-03-05");
    expect(screen.getByRole("button", { name: /^Expires on.*2020/ })).toBeOnTheScreen();
    await pick("Expires on", "2027-02-21");
    await pick("Date of the check", "2026-08-21");
    await tap("Save");
    await waitFor(() => expect(screen.queryByRole("button", { name: "Save" })).toBeNull());
    expect(app.callsTo("addMedicalCheck")).toMatchObject([
      { body: { checkDate: "2026-08-21", expiresOn: "2027-02-21" } },
    ]);
  });
});

describe("attendance", () => {
  const training = { id: uuid(40), startsAt: inHours(-1), place: null, cancelled: false };
  const unmarked = { present: null, answer: null, joinedLater: false };
  const getAttendance = {
    training,
    members: [
      { ...SQUAD[0], ...unmarked, answer: "in" as const },
      { ...SQUAD[1], ...unmarked },
      { ...SQUAD[2], ...unmarked, joinedLater: true },
    ],
  };
  const address = `/event/${training.id}/attendance`;

  test("as they answered marks the silent absent, and leaves out who joined later", async () => {
    const app = await openApp(address, { script: { getAttendance, saveAttendance: undefined } });
    await tap("As they answered");
    await tap("Save attendance");
    await screen.findByText("Attendance saved");
    expect(app.callsTo("saveAttendance")[0]?.body.entries).toEqual([
      { memberId: SQUAD[0].id, present: true },
      { memberId: SQUAD[1].id, present: false },
    ]);
  });

  test("that is refused comes back as a draft, with the reason", async () => {
    const saveAttendance = () => Promise.reject(new ApiError("attendance_training_cancelled"));
    await openApp(address, { script: { getAttendance, saveAttendance } });
    await tap("Everyone present");
    await tap("Save attendance");
    expect(await screen.findByText("This training was cancelled.")).toBeOnTheScreen();
    expect(screen.getByText("Not saved yet")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Samir Haddad" })).toBeChecked();
  });

  test("that is ticked and unticked goes on following another admin's marks", async () => {
    const sheetWith = (present: boolean) => ({
      training,
      members: [{ ...SQUAD[0], ...unmarked, present }],
    });
    const app = await openApp(address, { script: { getAttendance: sheetWith(false) } });
    await tap(/Gigi Ferri/, "checkbox");
    await tap(/Gigi Ferri/, "checkbox");
    app.script.getAttendance = sheetWith(true);
    app.announceChange(TEAM.id);
    expect(await screen.findByText("1 of 1 present")).toBeOnTheScreen();
  });

  test("has a season view of who comes, and of each training", async () => {
    const getSeasonAttendance = {
      members: [{ ...PLAYER, attended: 2, held: 3 }],
      trainings: [{ ...training, present: 9, recorded: 12 }],
      next: null,
    };
    await openApp("/manage/attendance", { script: { getSeasonAttendance } });
    expect(await screen.findByRole("button", { name: "Luca Rossi: 2 of 3" })).toHaveTextContent(
      /67%/,
    );
    await tap("Trainings", "tab");
    expect(await screen.findByText("9 present")).toBeOnTheScreen();
  });
});
