import { i18n } from "@/lib/i18n/i18n";
import type { Usage } from "./lexicon";

/** "7 volte in 3 versioni" */
export function describeUsage({ count, passageIds }: Usage): string {
  const t = i18n.getFixedT(null, "library");
  return t("lexicon.usage", {
    frequency: t("lexicon.frequency", { count }),
    passages: t("passageCount", { count: passageIds.length }),
  });
}
