// Hermes on iOS takes only the names on Apple's list, which has some of these zones under the
// first name and some under the second. A team's zone may have been named by any device.
const SAME_ZONES = [
  ["Africa/Asmera", "Africa/Asmara"],
  ["America/Buenos_Aires", "America/Argentina/Buenos_Aires"],
  ["America/Catamarca", "America/Argentina/Catamarca"],
  ["America/Coral_Harbour", "America/Atikokan"],
  ["America/Cordoba", "America/Argentina/Cordoba"],
  ["America/Godthab", "America/Nuuk"],
  ["America/Indianapolis", "America/Indiana/Indianapolis"],
  ["America/Jujuy", "America/Argentina/Jujuy"],
  ["America/Louisville", "America/Kentucky/Louisville"],
  ["America/Mendoza", "America/Argentina/Mendoza"],
  ["Asia/Calcutta", "Asia/Kolkata"],
  ["Asia/Katmandu", "Asia/Kathmandu"],
  ["Asia/Rangoon", "Asia/Yangon"],
  ["Asia/Saigon", "Asia/Ho_Chi_Minh"],
  ["Atlantic/Faeroe", "Atlantic/Faroe"],
  ["Etc/UTC", "UTC"],
  ["Europe/Kiev", "Europe/Kyiv"],
  ["Pacific/Enderbury", "Pacific/Kanton"],
  ["Pacific/Ponape", "Pacific/Pohnpei"],
  ["Pacific/Truk", "Pacific/Chuuk"],
];

const chosenNames = new Map<string, string>();

function isKnown(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone }).format();
    return true;
  } catch {
    return false;
  }
}

/** The name by which this engine knows a zone. */
export function zoneNameHere(timeZone: string): string {
  const names = SAME_ZONES.find((same) => same.includes(timeZone));
  if (!names) return timeZone;
  const chosen = chosenNames.get(timeZone) ?? names.find(isKnown) ?? timeZone;
  chosenNames.set(timeZone, chosen);
  return chosen;
}

export function isTimeZone(name: string): boolean {
  // Newer engines also take offsets such as +01:00, which know no clock change.
  return /^[A-Za-z]/.test(name) && isKnown(zoneNameHere(name));
}
