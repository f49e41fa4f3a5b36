export const space = { xs: 4, sm: 7, md: 10, lg: 13, page: 18 } as const;
export const radius = { badge: 5, control: 9, card: 12, feature: 16 } as const;

/** The least height and width of anything that is tapped. */
export const TAP = 44;
export const CONTROL_HEIGHT = 48;
export const ROW_HEIGHT = 58;

/** How far text follows the phone's text size in a place that cannot grow with it. */
export const CONFINED_TEXT_SCALE = 1.4;

export const COLUMN_WIDTH = 560;
