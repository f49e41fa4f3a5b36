import type { View } from "react-native";

/** Sends a PNG of the view to the share sheet. A browser without one saves it as `fileName`. */
export type SharePicture = (view: View, fileName: string) => Promise<"shared" | "saved">;
