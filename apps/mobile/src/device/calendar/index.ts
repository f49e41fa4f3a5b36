import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { Appointment, CalendarOutcome } from "./types";

const FIRST_IOS_WITHOUT_PERMISSION = 17;

/** Opens the system's own form, so that the app never needs to read a calendar. */
export async function addToCalendar(appointment: Appointment): Promise<CalendarOutcome> {
  if (Platform.OS === "ios" && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION) {
    const { granted } = await requestCalendarPermissionsAsync();
    if (!granted) return "denied";
  }
  const { fetchFile: _fetchFile, ...event } = appointment;
  const { action } = await createEventInCalendarAsync(event);
  return action === CalendarDialogResultActions.saved ? "added" : "offered";
}
