import { createFont, createTamagui, createTokens } from "@tamagui/core";

import { themes } from "./colors";
import { radius, space, TAP } from "./measures";
import { montserrat } from "./montserrat";

export const fontFamily = montserrat.family;

const size = { true: 14 };

export const config = createTamagui({
  themes,
  fonts: {
    body: createFont({ family: fontFamily.medium, size }),
    semibold: createFont({ family: fontFamily.semibold, size }),
    bold: createFont({ family: fontFamily.bold, size }),
  },
  tokens: createTokens({
    space: { ...space, true: space.md },
    size: { true: TAP },
    radius: { ...radius, true: radius.control },
    zIndex: { true: 0 },
  }),
  settings: {
    defaultFont: "body",
    defaultPosition: "relative",
    disableSSR: true,
    styleCompat: "react-native",
  },
});

type Config = typeof config;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends Config {}
}
