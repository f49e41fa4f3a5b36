import { join } from "node:path";

import type { Member } from "@fantamates/domain/contract/roster/member";
import type { Team } from "@fantamates/domain/contract/teams/team";
import type { Services } from "@fantamates/mobile/src/ports/services";
import { Root } from "@fantamates/mobile/src/Root";
import { writeCredentials } from "@fantamates/mobile/src/state/credentials";
import { act, render } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { ROUTE_FILES, ROUTE_FOLDER } from "../../support/route-files";
import { COACH, TEAM, USER } from "./fixtures";
import { scriptedBackend, type Script } from "./scripted-backend";

/** The app's own route files. Each screen is loaded only when it is opened, which saves seconds. */
function appRoutes(extra: Record<string, ComponentType>) {
  const screenOf = (file: string) => () => {
    const Screen = extra[file] ?? require(join(ROUTE_FOLDER, file)).default;
    return <Screen />;
  };
  const modules = new Map(
    [...ROUTE_FILES, ...Object.keys(extra)].map((file) => [file, { default: screenOf(file) }]),
  );
  return Object.assign((file: string) => modules.get(file), {
    keys: () => [...modules.keys()],
    resolve: (file: string) => file,
    id: "app",
  });
}

interface Scene {
  script?: Script;
  /** Who is signed in: the coach unless another is named, and nobody for null. */
  as?: Member | null;
  team?: Partial<Team>;
  services?: Omit<Services, "backend">;
  /** More route files, such as `{ "./probe.tsx": guarded("member", Probe) }`. */
  routes?: Record<string, ComponentType>;
}

/** Starts the real app at an address, over a scripted backend. */
export async function openApp(location: string, scene: Scene = {}) {
  const { as: member = COACH, team, services, routes = {} } = scene;
  const { backend, ...controls } = scriptedBackend({
    getMe: { user: USER, memberships: [{ team: { ...TEAM, ...team }, member: member ?? COACH }] },
    ...scene.script,
  });
  if (member)
    await writeCredentials({ accountId: USER.id, sessionToken: "s", refreshToken: "r.key" });

  render(
    <Root routes={appRoutes(routes)} services={{ ...services, backend }} location={location} />,
  );
  // Loading the first screen may compile it, which must not count against a test's own waits.
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  return controls;
}
