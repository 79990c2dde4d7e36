// Columns: nominative, genitive, dative, accusative, vocative. Dual: direct and oblique cases.
// The notation is described in ../ending-table.ts.
import type { EndingTable } from "../ending-table";

// First declension

const FIRST_DUAL_AND_PLURAL = { du: "ᾱ αιν", pl: "αι ῶν αις ᾱς αι" };

/** τιμή */
export const FIRST_ETA: EndingTable = { sg: "η ης ῃ ην η", ...FIRST_DUAL_AND_PLURAL };
/** χώρα */
export const FIRST_LONG_ALPHA: EndingTable = { sg: "ᾱ ᾱς ᾳ ᾱν ᾱ", ...FIRST_DUAL_AND_PLURAL };
/** ἀλήθεια */
export const FIRST_SHORT_ALPHA: EndingTable = { sg: "α ᾱς ᾳ αν α", ...FIRST_DUAL_AND_PLURAL };
/** θάλασσα */
export const FIRST_IMPURE_ALPHA: EndingTable = { sg: "α ης ῃ αν α", ...FIRST_DUAL_AND_PLURAL };
/** νεανίας */
export const FIRST_AS: EndingTable = { sg: "ᾱς ου/[ᾱ] ᾳ ᾱν ᾱ", ...FIRST_DUAL_AND_PLURAL };
/** Εὐρώτας, with the Doric genitive */
export const FIRST_DORIC_AS: EndingTable = { sg: "ᾱς ᾱ ᾳ ᾱν ᾱ", ...FIRST_DUAL_AND_PLURAL };
/** Ἀτρείδης */
export const FIRST_ES: EndingTable = { sg: "ης ου ῃ ην η", ...FIRST_DUAL_AND_PLURAL };
/** πολίτης */
export const FIRST_TES: EndingTable = { sg: "ης ου ῃ ην α", ...FIRST_DUAL_AND_PLURAL };

// The feminine of adjectives in -ος accents its genitive plural like the masculine.
export const FEMININE_ETA: EndingTable = { ...FIRST_ETA, pl: "αι ων αις ᾱς αι" };
export const FEMININE_ALPHA: EndingTable = { ...FIRST_LONG_ALPHA, pl: "αι ων αις ᾱς αι" };

// Second declension

/** λόγος */
export const SECOND: EndingTable = {
  sg: "ος ου ῳ ον ε",
  du: "ω οιν",
  pl: "οι ων οις ους οι",
};
/** δῶρον */
export const SECOND_NEUTER: EndingTable = {
  sg: "ον ου ῳ ον ον",
  du: "ω οιν",
  pl: "α ων οις α α",
};
/** νοῦς */
export const SECOND_CONTRACT: EndingTable = {
  sg: "ους ου ῳ ουν ου",
  du: "ω οιν",
  pl: "οι ων οις ους οι",
};
/** ὀστοῦν */
export const SECOND_CONTRACT_NEUTER: EndingTable = {
  sg: "ουν ου ῳ ουν ουν",
  du: "ω οιν",
  pl: "ᾱ ων οις ᾱ ᾱ",
};
/** εὔνουν, whose plural does not contract */
export const SECOND_COMPOUND_NEUTER: EndingTable = {
  ...SECOND_CONTRACT_NEUTER,
  pl: "οα ων οις οα οα",
};
/** νεώς */
export const SECOND_ATTIC: EndingTable = {
  sg: "ω̆ς ω̆ ῳ̆ ω̆ν/[ω̆] ω̆ς",
  du: "ω̆ ῳ̆ν",
  pl: "ῳ̆ ω̆ν ῳ̆ς ω̆ς ῳ̆",
};
/** ἵλεων */
export const SECOND_ATTIC_NEUTER: EndingTable = {
  sg: "ω̆ν ω̆ ῳ̆ ω̆ν ω̆ν",
  du: "ω̆ ῳ̆ν",
  pl: "α ω̆ν ῳ̆ς α α",
};

// Third declension, consonant stems. The empty cells alter the stem, so each word supplies them.

/** φύλαξ */
export const THIRD: EndingTable = {
  sg: "— ος ι α —",
  du: "ε οιν",
  pl: "ες ων — ας ες",
};
/** σῶμα */
export const THIRD_NEUTER: EndingTable = {
  sg: "— ος ι — —",
  du: "ε οιν",
  pl: "α ων — α α",
};
/** νύξ */
export const THIRD_MONOSYLLABLE: EndingTable = {
  sg: "— ός ί α —",
  du: "ε οῖν",
  pl: "ες ῶν — ας ες",
};
/** πῦρ */
export const THIRD_MONOSYLLABLE_NEUTER: EndingTable = {
  sg: "— ός ί — —",
  du: "ε οῖν",
  pl: "α ῶν — α α",
};
/** πατήρ */
export const THIRD_APOPHONIC: EndingTable = {
  sg: "— ρός ρί έρα —",
  du: "έρε έροιν",
  pl: "έρες έρων ράσι(ν) έρας έρες",
};

// Third declension, stems in sigma, a vowel or a diphthong

/** γένος */
export const THIRD_OS: EndingTable = {
  sg: "ος ους/[εος] ει ος ος",
  du: "ει οῖν",
  pl: "η/[εα] ῶν/[έων] εσι(ν) η/[εα] η",
};
/** τριήρης, Σωκράτης. Names borrow the rare forms from the first declension. */
export const THIRD_ES: EndingTable = {
  sg: "ης ους/[ου] ει/[ῃ] η/[ην] ες/[η]",
  du: "ει οιν",
  pl: "εις ων εσι(ν) εις εις",
};
/** Περικλῆς */
export const THIRD_KLES: EndingTable = { sg: "ῆς έους εῖ έᾱ/[ῆ] εις" };
/** κρέας */
export const THIRD_AS: EndingTable = {
  sg: "ας ως ᾳ ας ας",
  du: "ᾱ ῷν",
  pl: "ᾱ ῶν ασι(ν) ᾱ ᾱ",
};
/** πειθώ, αἰδώς */
export const THIRD_O: EndingTable = { sg: "— οῦς οῖ ώ οῖ" };
/** πόλις */
export const THIRD_IS: EndingTable = {
  sg: "ις εω̆ς ει ιν ι",
  du: "ει εοιν",
  pl: "εις εω̆ν εσι(ν) εις εις",
};
/** πῆχυς */
export const THIRD_APOPHONIC_US: EndingTable = { ...THIRD_IS, sg: "υς εω̆ς ει υν υ" };
/** ἄστυ */
export const THIRD_U: EndingTable = {
  sg: "υ εω̆ς/[εος] ει υ υ",
  du: "ει εοιν",
  pl: "η εω̆ν εσι(ν) η η",
};
/** ἰχθύς */
export const THIRD_OXYTONE_US: EndingTable = {
  sg: "ύς ύος ύϊ ύν ύ",
  du: "ύε ύοιν",
  pl: "ύες ύων ύσι(ν) ῦς/[ύας] ύες",
};
/** μῦς */
export const THIRD_MONOSYLLABLE_US: EndingTable = {
  sg: "ῦς υός υΐ ῦν ῦ",
  du: "ύε υοῖν",
  pl: "ύες υῶν υσί(ν) ῦς/[ύας] ύες",
};
/** βότρυς */
export const THIRD_US: EndingTable = {
  sg: "υς υος υϊ υν υ",
  du: "υε υοιν",
  pl: "υες υων υσι(ν) ῡς/[υας] υες",
};
/** βασιλεύς. The rare forms contract after a vowel: Πειραιῶς. */
export const THIRD_EUS: EndingTable = {
  sg: "εύς έως/[ῶς] εῖ έᾱ/[ᾶ] εῦ",
  du: "ῆ έοιν",
  pl: "εῖς/ῆς έων/[ῶν] εῦσι(ν) έᾱς/[εῖς]/[ᾶς] εῖς/ῆς",
};
