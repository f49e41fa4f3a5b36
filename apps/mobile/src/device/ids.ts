import { getRandomValues } from "expo-crypto";

/** A version 4 UUID. Browsers offer `randomUUID` on HTTPS only, and a club's LAN may have none. */
export function newId(): string {
  const random = getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (kind, place: number) => {
    const byte = random[place] ?? 0;
    return (kind === "x" ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}
