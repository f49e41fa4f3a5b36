import { daysBetween } from "./calendar-dates";

/** Most urgent first. */
export const MEDICAL_WARNINGS = ["expired", "expiring", "missing"] as const;
export const MEDICAL_STATUSES = [...MEDICAL_WARNINGS, "valid"] as const;
export type MedicalStatus = (typeof MEDICAL_STATUSES)[number];

export const EXPIRING_DAYS = 30;

/** `expiresOn` is the latest expiry of a member's checks; `today` is the date in the team's zone. */
export function medicalStatus(expiresOn: string | null, today: string): MedicalStatus {
  if (expiresOn === null) return "missing";
  const days = daysBetween(today, expiresOn);
  if (days < 0) return "expired";
  return days <= EXPIRING_DAYS ? "expiring" : "valid";
}

interface Standing {
  status: MedicalStatus;
  expiresOn: string | null;
}

export function byUrgency(first: Standing, second: Standing): number {
  return (
    MEDICAL_STATUSES.indexOf(first.status) - MEDICAL_STATUSES.indexOf(second.status) ||
    (first.expiresOn && second.expiresOn ? daysBetween(second.expiresOn, first.expiresOn) : 0)
  );
}

/** Most certificates last a year. */
export function usualExpiry(checkDate: string): string {
  const monthAndDay = checkDate.slice(4).replace("-02-29", "-02-28");
  return String(Number(checkDate.slice(0, 4)) + 1).padStart(4, "0") + monthAndDay;
}
