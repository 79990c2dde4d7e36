import { ANCIENT_FONTS } from "./theme";

/** Asset modules by font family. */
export const ANCIENT_FONT_ASSETS = {
  [ANCIENT_FONTS.regular]: require<number>("../../assets/fonts/Literata_400Regular.ttf"),
  [ANCIENT_FONTS.bold]: require<number>("../../assets/fonts/Literata_600SemiBold.ttf"),
};
