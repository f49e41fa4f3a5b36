import { ApiError } from "@fantamates/domain/contract/api-error";
import { useQueuedWrite } from "@fantamates/mobile/src/data/queued-writes";
import { useTeamQuery } from "@fantamates/mobile/src/data/team-queries";
import { guarded } from "@fantamates/mobile/src/shell/guarded";
import { QueryView } from "@fantamates/mobile/src/shell/QueryView";
import { StackScreen } from "@fantamates/mobile/src/shell/StackScreen";
import { Button, Text } from "@fantamates/ui";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { PLAYER, TEAM, USER, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { keychain, networkListeners } from "./support/phone";

function Probe() {
  const write = useQueuedWrite(
    "saveLineup",
    { matchId: uuid(1) },
    { title: "Lineup", screen: "/" },
  );
  const save = () => write.send({ picks: [], modifier: "none", baseVersion: 0 });
  return (
    <StackScreen title="Probe">
      <QueryView query={useTeamQuery("getLeaderboard")}>
        {({ rows }) => <Text>{`${rows.length} managers`}</Text>}
      </QueryView>
      <Button label={write.isUnsent ? "Unsent" : "Save"} onPress={save} />
    </StackScreen>
  );
}

const routes = { "./probe.tsx": guarded("admin", Probe) };
const storedKeys = async () => (await AsyncStorage.getAllKeys()).join();
const script = { getLeaderboard: { rows: [] } };

test("an admin's screen tells anyone else that it is not theirs", async () => {
  await openApp("/probe", { routes, as: PLAYER });
  expect(await screen.findByText("For admins only")).toBeOnTheScreen();
});

test("an unknown address has a page of its own, which leads to the tabs", async () => {
  await openApp("/no/such/page", { as: PLAYER });
  await userEvent.press(await screen.findByRole("button", { name: "Go to Matches" }));
  expect(await screen.findByRole("tab", { name: "Matches" })).toBeSelected();
  expect(screen.queryByRole("tab", { name: "Manage" })).toBeNull();
});

test("a stranger signs in, and arrives where the link led", async () => {
  const login = { sessionToken: "session", refreshToken: "refresh", user: USER };
  await openApp("/probe", { routes, as: null, script: { ...script, login } });
  await userEvent.paste(await screen.findByLabelText("Email"), USER.email);
  await userEvent.paste(screen.getByLabelText("Password"), "a long password");
  await userEvent.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText("0 managers")).toBeOnTheScreen();
  expect(keychain.get("credentials")).toContain("refresh");
});

test("signing out without signal leaves nothing of the account on the phone", async () => {
  const clearCachedFiles = jest.fn(async () => {});
  await openApp("/account", { services: { clearCachedFiles } });
  await userEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await screen.findByRole("button", { name: "Sign in" });
  expect(keychain.size).toBe(0);
  expect(await storedKeys()).not.toContain(USER.id);
  expect(clearCachedFiles).toHaveBeenCalled();
});

test("the server hears of that sign-out when the signal returns, even after a restart", async () => {
  await openApp("/account");
  await userEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await screen.findByRole("button", { name: "Sign in" });
  screen.unmount();

  const app = await openApp("/", { as: null });
  await waitFor(() => expect(app.callsTo("signOutByKey")).toHaveLength(1));
  app.script.signOutByKey = undefined;
  act(() => networkListeners.forEach((tell) => tell({ type: "WIFI", isInternetReachable: true })));
  await waitFor(async () => expect(await storedKeys()).not.toContain("sign-out"));
  expect(app.callsTo("signOutByKey")[1]).toEqual({ body: { key: "key" } });
});

test.each([
  ["ratings", "Sign out anyway"],
  ["sides", "Sign in"],
])("signing out with a draft of %s leads to %s", async (kind, next) => {
  await AsyncStorage.setItem(`account/${USER.id}/draft/${TEAM.id}/${kind}:${uuid(1)}`, "{}");
  await openApp("/account");
  await userEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  expect(await screen.findByRole("button", { name: next })).toBeOnTheScreen();
});

test("signing out wipes a session that the server has just ended", async () => {
  await AsyncStorage.setItem(`account/${USER.id}/outbox`, "[]");
  const app = await openApp("/account");
  app.script.signOut = () => {
    app.endSession();
    return undefined;
  };
  await userEvent.press(await screen.findByRole("button", { name: /^Sign out everywhere/ }));
  await screen.findByText("Sign out on every device?");
  await userEvent.press(screen.getAllByRole("button", { name: "Sign out everywhere" }).at(-1)!);
  await screen.findByRole("button", { name: "Sign in" });
  await waitFor(async () => expect(await storedKeys()).not.toContain(USER.id));
});

test("an ended session takes the server's data with it, and leaves unsent work", async () => {
  const app = await openApp("/probe", { routes, script });
  await userEvent.press(await screen.findByRole("button", { name: "Save" }));
  await screen.findByRole("button", { name: "Unsent" });
  expect(await storedKeys()).toContain("getLeaderboard");

  app.endSession();
  await screen.findByRole("button", { name: "Sign in" });
  expect(await storedKeys()).not.toContain("query");
  expect(await storedKeys()).toContain("outbox");
});

test("a restart without signal opens from storage, and says how old that is", async () => {
  await openApp("/probe", { routes, script });
  await screen.findByText("0 managers");
  screen.unmount();

  await openApp("/probe", { routes, script: { getMe: () => new Promise(() => {}) } });
  expect(await screen.findByText("Offline · updated just now")).toBeOnTheScreen();
  expect(screen.getByText("0 managers")).toBeOnTheScreen();
});

test("a live change refetches, and stored data gives way to a refusal", async () => {
  const app = await openApp("/probe", { routes, script });
  await screen.findByText("0 managers");
  app.script.getLeaderboard = () => Promise.reject(new ApiError("not_found"));
  app.announceChange(TEAM.id);
  expect(await screen.findByText("That does not exist, or no longer does.")).toBeOnTheScreen();
  expect(screen.queryByText("0 managers")).toBeNull();
});

test("a queued write outlives a restart, and is repeated as it was when the network returns", async () => {
  const before = await openApp("/probe", { routes, script });
  await userEvent.press(await screen.findByRole("button", { name: "Save" }));
  await screen.findByRole("button", { name: "Unsent" });
  screen.unmount();

  const after = await openApp("/probe", { routes, script });
  await screen.findByRole("button", { name: "Unsent" });
  after.script.saveLineup = { version: 1, totalCost: 50 };
  act(() => networkListeners.forEach((tell) => tell({ type: "WIFI", isInternetReachable: true })));
  await screen.findByRole("button", { name: "Save" });
  expect(after.callsTo("saveLineup").at(-1)).toEqual(before.callsTo("saveLineup")[0]);
  expect(before.callsTo("saveLineup")[0]?.body.saveId).toMatch(/^[\da-f-]{14}4[\da-f-]{21}$/);
});

test("a screen that crashes is reported, and has a way back", async () => {
  const quiet = jest.spyOn(console, "error").mockImplementation(() => {});
  const crash = new TypeError("undefined is not a lineup");
  const crashReporter = { recordError: jest.fn() };
  const Broken = () => {
    throw crash;
  };
  await openApp("/broken", { routes: { "./broken.tsx": Broken }, services: { crashReporter } });
  await screen.findByText("This screen stopped working");
  expect(crashReporter.recordError).toHaveBeenCalledWith(crash);

  await userEvent.press(screen.getByRole("button", { name: "Go to Matches" }));
  await waitFor(() => expect(screen.getByRole("tab", { name: "Matches" })).toBeSelected());
  quiet.mockRestore();
});
