/** expo-localization builds number formats for each of these, which holds up the first screen. */
export function deviceLanguages(): string[] {
  return [...navigator.languages];
}
