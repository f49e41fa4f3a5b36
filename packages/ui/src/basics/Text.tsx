import { Text as BaseText, styled } from "@tamagui/core";
import { Platform } from "react-native";

import { CONFINED_TEXT_SCALE } from "../theme/measures";

// Text that is large already would break within its words if it doubled.
const LARGE = { fontFamily: "$bold", maxFontSizeMultiplier: CONFINED_TEXT_SCALE } as const;
// As large as doubled body text, and still smaller than a title.
const HEADING = { ...LARGE, maxFontSizeMultiplier: 1.6 } as const;

/** For text that never scrolls away, and so may not grow to fill the screen. */
export const PINNED_TEXT = { numberOfLines: 2, maxFontSizeMultiplier: CONFINED_TEXT_SCALE };

export const Text = styled(BaseText, {
  color: "$text",
  flexShrink: 1,
  // Unlike a phone, a browser would let a long word push its neighbours off the screen.
  minWidth: 0,
  // Browsers centre whatever is inside a button.
  textAlign: "left",
  fontVariant: ["tabular-nums"],

  variants: {
    variant: {
      display: { ...LARGE, fontSize: 36, lineHeight: 42 },
      title: { ...LARGE, fontSize: 23, lineHeight: 28 },
      heading: { ...HEADING, fontSize: 18, lineHeight: 22 },
      strong: { fontFamily: "$semibold", fontSize: 14, lineHeight: 19 },
      body: { fontFamily: "$body", fontSize: 14, lineHeight: 20 },
      control: { fontFamily: "$semibold", fontSize: 13, lineHeight: 17 },
      label: { fontFamily: "$semibold", fontSize: 12, lineHeight: 16 },
      caption: { fontFamily: "$body", fontSize: 12, lineHeight: 17, color: "$muted" },
      tag: { fontFamily: "$semibold", fontSize: 11, lineHeight: 14 },
      micro: { fontFamily: "$body", fontSize: 11, lineHeight: 14, color: "$muted" },
    },
    // On phones, Tamagui drops `userSelect` before it would turn it into `selectable`.
    copyable: { true: { userSelect: "text", ...(Platform.OS !== "web" && { selectable: true }) } },
  } as const,

  defaultVariants: { variant: "body" },
});
