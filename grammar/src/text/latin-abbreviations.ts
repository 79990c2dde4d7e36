import { createWordSet, removeDiacritics, startsWithCapital } from "./characters";
import { createLookupKey } from "./lookup-key";

// All sets hold lookup keys.
/** Abbreviations only when capitalized: "sex." is a numeral. Single letters need no entry. */
const PRAENOMINA = createWordSet("agr ap app cn gn mam mn num opet pro ser sex sext sp ti tib uop");
const MONTHS = createWordSet(`
  ian ianuar feb febr mar mart apr april mai iun iul quint quinct quintil sext sextil aug sep sept
  oct nou dec`);
const OTHER_ABBREVIATIONS = createWordSet(`
  aed ca cal cap cens cet cf cfr ch chr cos coss cur des dict ep etc fil fr hs ib ibid imp kal kalend
  leg lib max mil opt pag pl pleb pont pop pot pr praef praet prid proc procos propr pub publ quaest
  quir resp reip remp rom sal sc scil sq sqq tr trib urb uu`);
/** Common words that start a sentence and are never part of a name or a date. */
const SENTENCE_OPENERS = createWordSet(`
  a ab ac ad ante apud at atque aut ceteri contra cuius cum cur de dein deinde denique dum dux e ea
  eadem ego ei eius eo eodem eorum equites erant erat ergo est et etiam etsi eum ex fuit haec hanc hi
  hic his hoc horum hostes huc huic huius hunc iam ibi id idem igitur ii illa ille illi in inde
  inter interea interim ipse is ita itaque item legati milites mox multi nam namque ne nec nemo neque
  nihil nisi non nos nostri nulla nunc ob olim omnes omnia per post postea postero postquam postridie
  praeterea qua quae quam quare quem qui quibus quid quis quo quod quos reliqui romani sed senatus si
  sic statim sunt tamen tandem tu tum tunc ubi uos ut`);

const ROMAN_NUMERAL = /^(?=.)M{0,4}(CM|CD|D?C{0,4})(XC|XL|L?X{0,4})(IX|IV|V?I{0,4})$/;
const CALENDAR_DAY = /^([kc]al(end(as|is))?|k|non(as|is)|id(us|ibus))$/;
const MONTH_NAME =
  /^(ianuari|februari|marti|april|mai|iuni|iuli|quinc?til|sextil|august|(septem|octo|nouem|decem)br)(as|is|es|ibus)$/;
const COUNTED_WORDS = createWordSet(
  "amplius circiter milia milibus numero passus passuum pedes pedum",
);

export function isRomanNumeral(word: string): boolean {
  return ROMAN_NUMERAL.test(word);
}

function isMonth(key: string): boolean {
  return MONTHS.has(key) || MONTH_NAME.test(key);
}

/** "Non." and "Id." abbreviate Nonas and Idus only before a month. */
function isCalendarDay(key: string, nextKey: string): boolean {
  return key === "non" || key === "id" ? isMonth(nextKey) : CALENDAR_DAY.test(key);
}

/** Whether the period after `words[index]` belongs to an abbreviation or ordinal in mid-sentence. */
export function isAbbreviationPeriod(words: readonly { text: string }[], index: number): boolean {
  const getText = (offset: number): string => words[index + offset]?.text ?? "";
  const getKey = (offset: number): string => createLookupKey("la", getText(offset));
  const word = removeDiacritics(getText(0));
  const key = getKey(0);
  const nextKey = getKey(1);
  const isBeforeCapital = startsWithCapital(getText(1));

  // Inside a run of initials: S. V. B. E., a. C. n.
  if ([getKey(-1), key, nextKey].every(({ length }) => length === 1)) return true;
  if (key === "non" || key === "id") return isCalendarDay(key, nextKey);
  if (isRomanNumeral(word)) {
    if (!isBeforeCapital || isCalendarDay(nextKey, getKey(2))) return true;
    if (!/^[CDLM]$/.test(word) || COUNTED_WORDS.has(getKey(-1))) return false;
  }
  const isAbbreviation =
    (key.length === 1 && word !== "i") ||
    (PRAENOMINA.has(key) && startsWithCapital(word)) ||
    MONTHS.has(key) ||
    OTHER_ABBREVIATIONS.has(key);
  const isBeforeDate = isRomanNumeral(getText(1)) || isCalendarDay(nextKey, getKey(2));
  const isBeforeSentence = isBeforeCapital && SENTENCE_OPENERS.has(nextKey) && !isBeforeDate;
  return isAbbreviation && !isBeforeSentence;
}
