import { isTemporary, type Tokens } from "@fantamates/client";
import type { Api } from "@fantamates/domain/contract/calls";
import { signOutKeyOf } from "@fantamates/domain/rules/sign-out-key";
import AsyncStorage from "@react-native-async-storage/async-storage";

// An entry each, so that browser tabs need no lock.
const PREFIX = "sign-out/";

/** Keeps what ends the session on the server, which neither signs in nor names the account. */
export function oweSignOut({ refreshToken }: Tokens): Promise<void> {
  return AsyncStorage.setItem(PREFIX + signOutKeyOf(refreshToken), "owed");
}

/** Rejects when the server could not be told of them all. */
export async function sendOwedSignOuts(api: Api): Promise<void> {
  const owed = (await AsyncStorage.getAllKeys()).filter((entry) => entry.startsWith(PREFIX));
  for (const entry of owed) {
    await api.signOutByKey({ body: { key: entry.slice(PREFIX.length) } }).catch((error) => {
      if (isTemporary(error)) throw error;
    });
    await AsyncStorage.removeItem(entry);
  }
}
