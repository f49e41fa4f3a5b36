import latin500 from "@fontsource/montserrat/files/montserrat-latin-500-normal.woff2";
import latin600 from "@fontsource/montserrat/files/montserrat-latin-600-normal.woff2";
import latin700 from "@fontsource/montserrat/files/montserrat-latin-700-normal.woff2";
import extended500 from "@fontsource/montserrat/files/montserrat-latin-ext-500-normal.woff2";
import extended600 from "@fontsource/montserrat/files/montserrat-latin-ext-600-normal.woff2";
import extended700 from "@fontsource/montserrat/files/montserrat-latin-ext-700-normal.woff2";
import ranges from "@fontsource/montserrat/unicode.json";
import { useInsertionEffect } from "react";

import type { FontSource } from "./font-source";

const subsets = [
  {
    unicodeRange: ranges["latin-ext"],
    urls: { 500: extended500, 600: extended600, 700: extended700 },
  },
  { unicodeRange: ranges.latin, urls: { 500: latin500, 600: latin600, 700: latin700 } },
];

/** The browser fetches a subset when text first needs it, and paints in a system font meanwhile. */
function useReady(): boolean {
  useInsertionEffect(() => {
    const faces = subsets.flatMap(({ unicodeRange, urls }) =>
      Object.entries(urls).map(
        ([weight, url]) =>
          new FontFace(`Montserrat${weight}`, `url("${url}")`, { unicodeRange, display: "swap" }),
      ),
    );
    faces.forEach((face) => document.fonts.add(face));
    return () => faces.forEach((face) => document.fonts.delete(face));
  }, []);
  return true;
}

export const montserrat: FontSource = {
  family: {
    medium: "Montserrat500, system-ui, sans-serif",
    semibold: "Montserrat600, system-ui, sans-serif",
    bold: "Montserrat700, system-ui, sans-serif",
  },
  useReady,
};
