import { saveFile } from "../files";
import type { Appointment, CalendarOutcome } from "./types";

export async function addToCalendar({ title, fetchFile }: Appointment): Promise<CalendarOutcome> {
  await saveFile({ name: `${title}.ics`, mimeType: "text/calendar", contents: await fetchFile() });
  return "offered";
}
