import { ApiError } from "@fantamates/domain/contract/api-error";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { inHours, SQUAD, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";

const match = { id: uuid(20), startsAt: inHours(48), opponent: "Real Navigli" };
const address = `/match/${match.id}/formations`;

async function press(name: string) {
  const [button] = await screen.findAllByRole("button", { name });
  await act(async () => fireEvent.press(button!));
}

async function openBoard() {
  const listFormations = { match, players: [...SQUAD], formations: [] };
  const app = await openApp(address, { script: { listFormations, saveFormation: undefined } });
  await screen.findByText("5 of 5 on the pitch");
  return async function save() {
    await press("Save formation");
    await screen.findByText("Formation saved");
    const { items } = app.callsTo("saveFormation")[0]!.body;
    return items
      .map(({ memberId, position }) => `${SQUAD.findIndex(({ id }) => id === memberId)}${position}`)
      .join(" ");
  };
}

test("dragging a player up three rows puts them in that line", async () => {
  const save = await openBoard();
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1)!.props;
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: -5 },
      { state: State.ACTIVE, translationY: -170 },
      { state: State.END, translationY: -170 },
    ]),
  );
  await screen.findAllByRole("button", { name: "Marco Bianchi, Defence" });
  expect(await save()).toBe("0GK 4DEF 1DEF 2MID 3MID");
});

test("tapping moves a player along their line, or off the pitch", async () => {
  const save = await openBoard();
  await press("Tom Keller, Midfield");
  await press("Move right");
  await press("Samir Haddad, Defence");
  await press("Bench");
  expect(await save()).toBe("0GK 3MID 2MID 4FWD 1SUB");
});

test("edits to a formation that another admin deleted are saved as a new one", async () => {
  const deleted = { id: uuid(21), name: "Plan A", items: [], updatedAt: inHours(-1) };
  const listFormations = { match, players: [...SQUAD], formations: [deleted] };
  function saveFormation({ formationId, body }) {
    if (formationId === deleted.id) throw new ApiError("formation_not_found");
    const formations = [{ ...deleted, ...body, id: formationId }];
    app.script.listFormations = { ...listFormations, formations };
  }
  const app = await openApp(address, { script: { listFormations, saveFormation } });
  fireEvent.changeText(await screen.findByDisplayValue("Plan A"), "Low block");
  await press("Save formation");

  await screen.findByText("Formation saved");
  expect(await screen.findByRole("button", { name: "Delete formation" })).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Low block")).toBeOnTheScreen();
});

test("with nobody called up, it leads to the call-up", async () => {
  await openApp(address, { script: { listFormations: { match, players: [], formations: [] } } });
  expect(await screen.findByRole("button", { name: "Call players up" })).toBeOnTheScreen();
});
