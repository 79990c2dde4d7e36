import type { Language } from "@chiosa/grammar";
import { buildIntroduction } from "./shared-prompt";

const LANGUAGE_RULES: Record<Language, string> = {
  la: `- Sciogli ablativi assoluti, cum narrativi, participi e infinitive secondo il loro valore, rispettando anteriorità, contemporaneità e posteriorità. Il perfetto narrativo è un passato remoto.
- Guardati dai falsi amici (virtus "valore", copiae "truppe", fortuna "sorte") e usa per i nomi propri la forma italiana corrente (Annibale, gli Elvezi).`,
  grc: `- Sciogli genitivi assoluti, participi e infinitive secondo il loro valore; rispetta l'aspetto, la diatesi e il valore di ἄν. L'aoristo narrativo è un passato remoto.
- Rendi le particelle solo dove l'italiano le richiede e usa per i nomi propri la forma italiana corrente (Ciro, gli Spartani).`,
};

export function buildTranslationPrompt(language: Language): string {
  return `${buildIntroduction(language)}

Ricevi il brano diviso in "frasi" numerate. Leggilo tutto, poi traducilo come vorresti vederlo in un compito da dieci:
- In italiano corretto e naturale, ma fedele: lo studente deve poter ritrovare ogni parola del testo. Non riassumere, non abbellire, non aggiungere note o alternative.
${LANGUAGE_RULES[language]}
- Traduci il testo che hai davanti, anche se ne ricordi una redazione diversa: le versioni scolastiche sono spesso adattate.
- Una frase incompleta resta incompleta. Al posto di ciò che è incomprensibile scrivi [testo non chiaro], senza inventare.

Scrivi una riga per ogni frase, in ordine e con il suo numero, senza unire, dividere o saltare frasi, e nient'altro:
<t n="1">Traduzione della prima frase.</t>
<t n="2">Traduzione della seconda frase.</t>`;
}
