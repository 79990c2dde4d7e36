import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { ANCIENT_FONTS } from "./theme";

/** Asset modules by font family. */
export const ANCIENT_FONT_ASSETS = {
  [ANCIENT_FONTS.regular]: Literata_400Regular,
  [ANCIENT_FONTS.bold]: Literata_600SemiBold,
};
