// Adjectives of the second class whose endings no noun has. Columns as in nouns.ts.
import type { EndingTable } from "../ending-table";

/** εὐδαίμων */
export const ADJECTIVE_ON: EndingTable = {
  "m/f sg": "ων ονος ονι ονα ον",
  "n sg": "ον ονος ονι ον ον",
  "m/f/n du": "ονε ονοιν",
  "m/f pl": "ονες ονων οσι(ν) ονας ονες",
  "n pl": "ονα ονων οσι(ν) ονα ονα",
};

/** βελτίων */
export const COMPARATIVE_ON: EndingTable = {
  ...ADJECTIVE_ON,
  "m/f sg": "ων ονος ονι ονα/ω ον",
  "m/f pl": "ονες/ους ονων οσι(ν) ονας/ους ονες/ους",
  "n pl": "ονα/ω ονων οσι(ν) ονα/ω ονα/ω",
};

/** ἀληθής */
export const ADJECTIVE_OXYTONE_ES: EndingTable = {
  "m/f sg": "ής οῦς εῖ ῆ/[ᾶ] ές",
  "n sg": "ές οῦς εῖ ές ές",
  "m/f/n du": "εῖ οῖν",
  "m/f pl": "εῖς ῶν έσι(ν) εῖς εῖς",
  "n pl": "ῆ/[ᾶ] ῶν έσι(ν) ῆ/[ᾶ] ῆ",
};

/** ἐνδεής, ὑγιής: -εα contracts to -ᾱ after a vowel */
export const ADJECTIVE_VOWEL_ES: EndingTable = {
  ...ADJECTIVE_OXYTONE_ES,
  "m/f sg": "ής οῦς εῖ ᾶ/[ῆ] ές",
  "n pl": "ᾶ/[ῆ] ῶν έσι(ν) ᾶ/[ῆ] ᾶ",
};

/** συνήθης */
export const ADJECTIVE_ES: EndingTable = {
  "m/f sg": "ης ους ει η ες",
  "n sg": "ες ους ει ες ες",
  "m/f/n du": "ει οιν",
  "m/f pl": "εις ων εσι(ν) εις εις",
  "n pl": "η ων εσι(ν) η η",
};

/** ἡδύς */
export const ADJECTIVE_OXYTONE_US: EndingTable = {
  "m sg": "ύς έος εῖ ύν ύ",
  "f sg": "εῖα είᾱς είᾳ εῖαν εῖα",
  "n sg": "ύ έος εῖ ύ ύ",
  "m/n du": "έε έοιν",
  "f du": "είᾱ είαιν",
  "m pl": "εῖς έων έσι(ν) εῖς εῖς",
  "f pl": "εῖαι ειῶν είαις είᾱς εῖαι",
  "n pl": "έα έων έσι(ν) έα έα",
};

/** ἥμισυς */
export const ADJECTIVE_US: EndingTable = {
  "m sg": "υς εος/[ους] ει υν υ",
  "f sg": "εια ειᾱς ειᾳ ειαν εια",
  "n sg": "υ εος/[ους] ει υ υ",
  "m/n du": "εε εοιν",
  "f du": "ειᾱ ειαιν",
  "m pl": "εις εων εσι(ν) εις/[εας] εις",
  "f pl": "ειαι ειῶν ειαις ειᾱς ειαι",
  "n pl": "εα/[η] εων εσι(ν) εα/[η] εα",
};
