const fixed = {
  onNavy: "#FFFFFF",
  navyInk: "#2C4260",
  navyShade: "rgba(0, 0, 0, 0.22)",
  gold: "#F5C518",
  onGold: "#12110D",
  silver: "#B8BCC4",
  bronze: "#D08A4A",
  alert: "#C62A2F",
  grass: "#2A7F3D",
  grassStripe: "#267538",
  chalk: "rgba(255, 255, 255, 0.38)",
  nameplate: "#0F2A17",
  scrim: "rgba(0, 0, 0, 0.55)",
};

const light = {
  ...fixed,
  page: "#FDFDFC",
  card: "#F6F6F3",
  text: "#12110D",
  muted: "#646464",
  line: "#E5E3DC",
  edge: "#8F8D84",
  track: "#ECEBE6",
  navy: "#486284",
  action: "#237A36",
  onAction: "#FFFFFF",
  own: "#E6F6EB",
  neutral: "#646464",
  neutralFill: "#ECEBE6",
  good: "#196B47",
  goodFill: "#D6F1DF",
  warning: "#7D5500",
  warningFill: "#FFF1B8",
  bad: "#B3232A",
  badFill: "#FFDBDC",
  info: "#0B60AB",
  infoFill: "#D5EFFF",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...fixed,
  page: "#0F0E0B",
  card: "#1C1A15",
  text: "#F9F8F6",
  muted: "#B4B4B4",
  line: "#322F24",
  edge: "#6E6A5C",
  track: "#29261F",
  navy: "#3F5675",
  action: "#4DCB68",
  onAction: "#0F0E0B",
  own: "#132D1D",
  neutral: "#B4B4B4",
  neutralFill: "#29261F",
  good: "#3DD68C",
  goodFill: "#113B29",
  warning: "#F5E147",
  warningFill: "#362B00",
  bad: "#FF9592",
  badFill: "#500F1C",
  info: "#70B8FF",
  infoFill: "#003362",
};

export const themes = { light, dark };

/** Each tone is a text colour, with a fill of the same name. */
export type Tone = "neutral" | "good" | "warning" | "bad" | "info";

export const roleTones = { GK: "warning", DEF: "info", MID: "good", FWD: "bad" } as const;

const MEMBER_COLORS = [
  "#486284",
  "#9A4A1F",
  "#6B4FA0",
  "#1F6F78",
  "#A23A5B",
  "#5C6B1F",
  "#2F5FB3",
  "#7A5A2B",
] as const;

/** Taken from the id, so that a member keeps one colour on every screen and device. */
export function memberColor(id: string): string {
  let sum = 0;
  for (let index = 0; index < id.length; index++) sum += id.charCodeAt(index);
  return MEMBER_COLORS[sum % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}
