import type { Language } from "@fantamates/domain/rules/languages";
import type { PhoneSwitches } from "@fantamates/domain/rules/notices/phone-reminders";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";

import { openStored } from "./stored";

/** What the device keeps whoever is signed in. */
export interface DeviceState {
  /** Null follows the device's own language. */
  language: Language | null;
  /** How far the server's clock was last seen to be ahead of this device's. */
  clockOffsetMs: number;
  /** Where someone was heading when asked to sign in. A mailed link opens in another tab. */
  destination: { href: string; savedAt: number } | null;
  phoneReminders: PhoneSwitches;
}

export function openDeviceState(): Promise<StoreApi<DeviceState>> {
  return openStored<DeviceState>(AsyncStorage, "device", {
    language: null,
    clockOffsetMs: 0,
    destination: null,
    phoneReminders: { lineups: true, events: true },
  });
}
