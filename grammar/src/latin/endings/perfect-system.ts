// The forms built on the perfect stem (laudav-) and the supine stem (laudat-) of every verb.
import { FIRST_CLASS, PARTICIPLE_DEGREES } from "./adjectives";
import {
  defineCell,
  defineTable,
  deriveTable,
  joinTables,
  mapTable,
  markRare,
} from "./ending-table";

export const PERFECT = joinTables(
  defineTable(`
    act         | 1 sg  | 2 sg  | 3 sg  | 1 pl    | 2 pl    | 3 pl
    ind perf    | i     | isti  | it    | imus    | istis   | erunt (ere)
    ind plup    | eram  | eras  | erat  | eramus  | eratis  | erant
    ind futperf | ero   | eris  | erit  | erimus  | eritis  | erint
    subj perf   | erim  | eris  | erit  | erimus  | eritis  | erint
    subj plup   | issem | isses | isset | issemus | issetis | issent
  `),
  defineCell("inf perf act", "isse"),
);

/** redii, redisti, redissem: two i contract before s. The forms with v are rare. */
export const PERFECT_IN_II = joinTables(
  mapTable(PERFECT, (ending) =>
    ending.text.startsWith("is")
      ? [
          { ...ending, text: ending.text.slice(1) },
          { ...ending, isRare: true },
        ]
      : ending,
  ),
  markRare(deriveTable("v", PERFECT)),
);

/** lauda(vi)sse, lauda(ve)runt. Follows the perfect stem without its v. */
export const SYNCOPATED_PERFECT = mapTable(PERFECT, ({ text, features, isRare }) =>
  /^(is|er)/.test(text) && !isRare
    ? { text: text.slice(1), features, isRare: true, fullText: `v${text}` }
    : [],
);

/** audi(vi)sse, audi(v)erunt. Follows the perfect stem without its v. */
export const SYNCOPATED_PERFECT_IN_IVI = joinTables(
  mapTable(SYNCOPATED_PERFECT, (ending) => (ending.text.startsWith("s") ? ending : [])),
  mapTable(PERFECT, (ending) => ({ ...ending, isRare: true, fullText: `v${ending.text}` })),
);

export const SUPINE_SYSTEM = joinTables(
  deriveTable("", joinTables(FIRST_CLASS, PARTICIPLE_DEGREES), "part perf pass"),
  defineTable(`
    pass        | 1 sg     | 2 sg     | 3 sg     | 1 pl      | 2 pl      | 3 pl
    ind perf    | us_sum   | us_es    | us_est   | i_sumus   | i_estis   | i_sunt
    ind plup    | us_eram  | us_eras  | us_erat  | i_eramus  | i_eratis  | i_erant
    ind futperf | us_ero   | us_eris  | us_erit  | i_erimus  | i_eritis  | i_erunt
    subj perf   | us_sim   | us_sis   | us_sit   | i_simus   | i_sitis   | i_sint
    subj plup   | us_essem | us_esses | us_esset | i_essemus | i_essetis | i_essent
  `),
  defineCell("inf perf pass", "um_esse"),
  defineCell("inf fut pass", "um_iri"),
  defineCell("supine acc", "um"),
  defineCell("supine abl", "u"),
);

/** Follows the supine stem, unless the verb has a stem for it: moriturus beside mortuus. */
export const FUTURE_PARTICIPLE = joinTables(
  deriveTable("ur", FIRST_CLASS, "part fut act"),
  defineCell("inf fut act", "urum_esse"),
);
