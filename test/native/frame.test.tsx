import { guarded } from "@fantamates/mobile/src/shell/guarded";
import { StackScreen } from "@fantamates/mobile/src/shell/StackScreen";
import { screen } from "@testing-library/react-native";

import { PLAYER } from "./support/fixtures";
import { openApp } from "./support/open-app";

const routes = { "./probe.tsx": guarded("admin", () => <StackScreen title="Probe" />) };

test("an admin's screen opens for an admin", async () => {
  await openApp("/probe", { routes });
  expect(await screen.findByRole("heading", { name: "Probe" })).toBeOnTheScreen();
});

test("an admin's screen tells anyone else that it is not theirs", async () => {
  await openApp("/probe", { routes, as: PLAYER });
  expect(await screen.findByText("For admins only")).toBeOnTheScreen();
});

test("an unknown address has a page of its own", async () => {
  await openApp("/no/such/page");
  expect(await screen.findByText("Page not found")).toBeOnTheScreen();
});
