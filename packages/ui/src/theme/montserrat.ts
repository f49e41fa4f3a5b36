import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { useFonts } from "expo-font";

import type { FontSource } from "./font-source";

const files = { Montserrat_500Medium, Montserrat_600SemiBold, Montserrat_700Bold };

function useReady(): boolean {
  const [loaded, error] = useFonts(files);
  return loaded || error !== null;
}

export const montserrat: FontSource = {
  family: {
    medium: "Montserrat_500Medium",
    semibold: "Montserrat_600SemiBold",
    bold: "Montserrat_700Bold",
  },
  useReady,
};
