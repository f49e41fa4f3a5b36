import { NoAnswerError, type ChangeListener } from "@fantamates/client";
import type { Api, CallInput, Reply, RouteName } from "@fantamates/domain/contract/calls";
import { routes } from "@fantamates/domain/contract/routes";
import type { Backend } from "@fantamates/mobile/src/ports/backend";

import { keychain } from "./phone";

/** A reply for each call, or a function that gives or throws one. The rest get no answer. */
export type Script = {
  [Name in RouteName]?:
    | Reply<Name>
    | ((input: CallInput<Name>) => Reply<Name> | Promise<Reply<Name>>);
};

export function scriptedBackend(script: Script) {
  const calls: { name: string; input: unknown }[] = [];
  let endSession: (() => void) | undefined;
  const listeners = new Set<ChangeListener>();

  async function answer(name: RouteName, input: unknown) {
    calls.push({ name, input });
    if (!(name in script)) throw new NoAnswerError(`${name} is not scripted`);
    const scripted: unknown = script[name];
    return typeof scripted === "function" ? scripted(input) : scripted;
  }

  const api = Object.fromEntries(
    Object.keys(routes).map((name) => [name, (input: unknown) => answer(name as RouteName, input)]),
  ) as Api;

  function listen(listener: ChangeListener) {
    listeners.add(listener);
    return new Promise<void>((resolve) => {
      listener.signal.addEventListener("abort", () => resolve(void listeners.delete(listener)));
    });
  }

  return {
    backend: {
      url: "https://fantamates.test",
      connect({ onSessionEnded }) {
        endSession = onSessionEnded ?? endSession;
        return { api, listen };
      },
    } satisfies Backend,
    /** Assign to it to change what later calls get. */
    script,
    callsTo: <Name extends RouteName>(name: Name) =>
      calls.filter((call) => call.name === name).map(({ input }) => input as CallInput<Name>),
    /** Does what the client does when the server refuses to refresh the session. */
    endSession() {
      keychain.clear();
      endSession?.();
    },
    announceChange: (teamId: string) => listeners.forEach(({ onChange }) => onChange({ teamId })),
  };
}
