import { ApiError } from "@fantamates/domain/contract/api-error";
import { PRESETS } from "@fantamates/domain/rules/presets";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

import { COACH, inHours, PLAYER, SQUAD, TEAM, USER, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { tap } from "./support/tap";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

type App = Awaited<ReturnType<typeof openApp>>;

const [KEEPER] = SQUAD;
const members = [COACH, ...SQUAD].map((member) => ({ ...member, costLocked: false }));
const listMembers = { members, former: [{ ...PLAYER, active: false, removed: true }] };
const getTeamSetup = {
  players: [COACH],
  hasMatch: false,
  hasTeammates: false,
  upcomingEvents: 0,
  unratedMatches: [],
};
const joined = { team: TEAM, member: COACH };

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const choose = async (group: string, name: string) =>
  fireEvent.press(
    within(
      (await screen.findAllByLabelText(group)).find(({ props }) => props.role === "radiogroup")!,
    ).getByRole("radio", { name }),
  );
const expectSent = (app: App, name: Parameters<App["callsTo"]>[0], input: object) =>
  waitFor(() => expect(app.callsTo(name).at(-1)).toMatchObject(input));

test("a new team takes the phone's time zone", async () => {
  const app = await openApp("/start", {
    script: { getMe: { user: USER, memberships: [] }, createTeam: joined },
  });
  await tap(/Create team/);
  await type("Team name", "Old Boys");
  await tap("7-a-side", "radio");
  await tap("Create team");
  await expectSent(app, "createTeam", {
    body: { name: "Old Boys", format: 7, timeZone: "Europe/London" },
  });
});

test("a wrong code stays in its field", async () => {
  const joinTeam = () => {
    throw new ApiError("code_not_found");
  };
  await openApp("/start/join", { script: { joinTeam } });
  await type("Invite code", "OOOOOO");
  await tap("Join team");
  expect(await screen.findByText("Code not found")).toBeOnTheScreen();
  expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("OOOOOO");
});

test("an invite link joins only after a tap", async () => {
  const getInvitation = { ...TEAM, id: uuid(50), name: "Old Boys" };
  const app = await openApp("/join/B4RSP7", { script: { getInvitation, joinTeam: joined } });
  await screen.findByText("Old Boys");
  expect(app.callsTo("joinTeam")).toEqual([]);
  await tap("Join team");
  await expectSent(app, "joinTeam", { body: { code: "B4RSP7" } });
});

test("the invite is drawn, copied and shared", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openApp("/manage/invite");
  expect(await screen.findByLabelText("QR code of the link to join ASD Aurora")).toBeOnTheScreen();
  await tap("Copy code");
  await tap("Share invite");
  await screen.findByText(/Copied/);
  expect(setStringAsync).toHaveBeenCalledWith("K7M4WX");
  expect(share.mock.lastCall?.[0].message).toContain("/join/K7M4WX");
});

test("Get ready names what is missing, and applies a preset", async () => {
  const script = { getTeamSetup, listMatches: { matches: [] }, updateSettings: TEAM };
  const app = await openApp("/", { script });
  expect(
    await screen.findByText("Still needed: 1 goalkeeper, 1 defender, 1 midfielder and 1 forward"),
  ).toBeOnTheScreen();
  await tap(/Choose the rules/);
  await tap(/Kickabout/);
  await expectSent(app, "updateSettings", { body: PRESETS.kickabout });
});

test("Get ready lets a coach say that they do not play", async () => {
  const script = { getTeamSetup, listMatches: { matches: [] }, updateMember: COACH };
  const app = await openApp("/", { as: { ...COACH, isStaff: false }, script });
  await tap("I play too", "switch");
  await expectSent(app, "updateMember", { memberId: COACH.id, body: { isStaff: true } });
});

test("players are added one after another", async () => {
  const app = await openApp("/manage/roster/add", { script: { addMember: KEEPER } });
  await type("Name", KEEPER.name);
  await tap("GK", "radio");
  await tap("Add player");
  await screen.findByText("Just added");
  await expectSent(app, "addMember", { body: { name: KEEPER.name, role: "GK" } });
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

test("the roster opens a member to edit", async () => {
  const app = await openApp("/manage/roster", { script: { listMembers, updateMember: KEEPER } });
  await tap(/Gigi Ferri/);
  await type("Cost", "18");
  await tap("Save");
  await expectSent(app, "updateMember", { memberId: KEEPER.id, body: { cost: 18 } });
  expect(app.callsTo("updateMember")[0]?.body).toEqual({ cost: 18 });
});

test("a removed member can be restored", async () => {
  const script = { listMembers, restoreMember: PLAYER };
  const app = await openApp(`/manage/roster/${PLAYER.id}`, { script });
  await tap("Restore to team");
  await expectSent(app, "restoreMember", { memberId: PLAYER.id });
});

test("roles that could not be saved stay on screen", async () => {
  const app = await openApp("/manage/roles", { script: { listMembers } });
  await choose(KEEPER.name, "FWD");
  await tap("Save roles");
  await screen.findByText(/connection/);
  await expectSent(app, "updatePlayers", {
    body: { changes: [{ memberId: KEEPER.id, role: "FWD" }] },
  });
  expect(screen.getByText("GK 0 of 1")).toBeOnTheScreen();
});

test("suggested prices ask for stars only where there is no history, and wait to be saved", async () => {
  const players = members.map((member, at) => ({ ...member, average: at === 0 ? null : 5 + at }));
  const app = await openApp("/manage/prices", { script: { getPriceList: { players } } });
  await tap("Suggest prices");
  await tap("1 star", "radio");
  await tap("See the prices");
  expect(app.callsTo("updatePlayers")).toEqual([]);
  await tap("Save prices");
  const changes = expect.arrayContaining([{ memberId: COACH.id, cost: 4 }]);
  await expectSent(app, "updatePlayers", { body: { changes } });
});

test("a scoring value is typed on a keypad with a minus sign, and kept in range", async () => {
  const app = await openApp("/manage/settings", { script: { updateSettings: TEAM } });
  fireEvent.press(await screen.findByText("Own goal"));
  const keypad = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  expect(screen.getByLabelText("Value")).toHaveProp("keyboardType", keypad);
  for (const text of ["-11", "-1.25", "-1,2"]) {
    await type("Value", text);
    fireEvent.press(screen.getByText("Done"));
  }
  fireEvent.press(screen.getByText("Save settings"));
  await expectSent(app, "updateSettings", { body: { scoring: { ownGoal: -1.2 } } });
  expect(app.callsTo("updateSettings")[0]?.body).not.toHaveProperty("roleSlots");
});

test("the team's currency is chosen from a list", async () => {
  const getTeamOptions = { timeZones: [], currencies: [{ code: "GBP", name: "British Pound" }] };
  const app = await openApp("/manage/team", { script: { getTeamOptions, updateTeam: TEAM } });
  await tap(/^Currency/);
  await tap(/British Pound/);
  await tap("Save");
  await expectSent(app, "updateTeam", { body: { currency: "GBP" } });
  expect(app.callsTo("updateTeam")[0]?.body).toEqual({ currency: "GBP" });
});

test("recorded money is not given another currency without a question", async () => {
  const getTeamOptions = { timeZones: [], currencies: [{ code: "GBP", name: "British Pound" }] };
  function updateTeam({ body }) {
    if (!body.relabelFees) throw new ApiError("currency_has_amounts", { currency: "EUR" });
    return TEAM;
  }
  const app = await openApp("/manage/team", { script: { getTeamOptions, updateTeam } });
  await tap(/^Currency/);
  await tap(/British Pound/);
  await tap("Save");
  await screen.findByText(/50 EUR becomes 50 GBP/);
  await tap("Cancel");
  await screen.findByText(/has amounts in EUR/);
  expect(app.callsTo("updateTeam")).toHaveLength(1);

  await tap("Save");
  await tap("They were in GBP");
  await screen.findByText("Saved");
  expect(app.callsTo("updateTeam").at(-1)?.body).toMatchObject({ relabelFees: true });
});

test("a team is not deleted until its name is typed", async () => {
  const app = await openApp("/manage/delete-team");
  for (const name of ["Aurora", "ASD Aurora"]) {
    await type("Team name", name);
    await tap("Delete team for everyone");
  }
  await screen.findByText(/connection/);
  expect(app.callsTo("deleteTeam")).toHaveLength(1);
});

test("leaving names one's own membership", async () => {
  const app = await openApp("/team", { as: PLAYER });
  await tap("Leave ASD Aurora");
  await tap("Leave team");
  await expectSent(app, "removeMember", { memberId: PLAYER.id });
});

test("a new season waits for an unrated match", async () => {
  const season = {
    id: TEAM.seasonId,
    label: TEAM.season,
    isCurrent: true,
    scoredMatches: 0,
    champion: null,
  };
  const unratedMatches = [{ id: uuid(60), startsAt: inHours(-5), opponent: "Bar Sport" }];
  const script = {
    listSeasons: { seasons: [season] },
    getTeamSetup: { ...getTeamSetup, unratedMatches },
  };
  await openApp("/seasons", { script });
  await tap("Start a new season");
  expect(await screen.findByText("vs Bar Sport")).toBeOnTheScreen();
  expect(screen.getByLabelText("Season label")).toHaveDisplayValue("2027/28");
  expect(screen.getByRole("button", { name: "Start season" })).toBeDisabled();
});
