export interface Appointment {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location?: string;
  notes?: string;
  /** The same as an .ics file, which is how a browser reaches a calendar. */
  fetchFile: () => Promise<string>;
}

/** `offered` when the device does not say whether the person went on to save it. */
export type CalendarOutcome = "added" | "offered" | "denied";
