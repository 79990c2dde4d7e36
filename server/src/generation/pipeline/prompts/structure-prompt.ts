import {
  CLAUSE_TYPES,
  CONSTRUCTION_TYPES,
  type ConstructionType,
  type Language,
} from "@chiosa/grammar";
import { PROMPT_EXAMPLES } from "./examples";
import { buildIntroduction, formatExample, SENTENCE_INPUT_DESCRIPTION } from "./shared-prompt";

const ABSENT_CONSTRUCTIONS: Record<Language, ConstructionType[]> = {
  la: ["genitivo_assoluto", "accusativo_assoluto", "ottativo_obliquo"],
  grc: ["ablativo_assoluto", "cum_narrativo", "gerundio", "gerundivo", "doppio_dativo"],
};

const IMPLICIT_CLAUSES: Record<Language, string> = {
  la: "infinitive, ablativi assoluti, participi congiunti e finali con gerundio, gerundivo o supino; il cum narrativo è esplicito e prende il tipo dal suo valore",
  grc: "infinitive, genitivi assoluti, participi congiunti e infiniti retti da ὥστε, da πρίν o da una preposizione",
};

const COMPOUND_FORM_RULES: Record<Language, string> = {
  la: `participio perfetto con sum e infinito futuro, anche con le parti lontane o con l'ausiliare sottinteso; non le perifrastiche. Esempi di "t": "ind perf pass 3 sg", "subj plup dep 3 pl", "ind futperf pass 1 sg", "inf fut act".`,
  grc: `sono rare: participio perfetto con εἰμί. Esempi di "t": "ind perf mp 3 pl", "ind plup mp 3 pl", "subj perf mp 3 sg", "opt perf act 3 sg".`,
};

export function buildStructurePrompt(language: Language): string {
  const example = PROMPT_EXAMPLES[language];
  const constructionTypes = CONSTRUCTION_TYPES.filter(
    (type) => !ABSENT_CONSTRUCTIONS[language].includes(type),
  );
  return `${buildIntroduction(language)}

Il tuo compito è mostrare, come alla lavagna, come si arriva alla traduzione: analisi del periodo, costrutti, costruzione e traduzione letterale. ${SENTENCE_INPUT_DESCRIPTION}

Rispondi solo con JSON compatto: {"frasi":[{"n":…,"proposizioni":[…],"composte":[…],"costrutti":[…],"letterale":[…],"nota":"…"}]}. Ovunque, "w" elenca numeri di parole e intervalli crescenti, come "1 4-7". Nei testi per lo studente cita le parole, mai i loro numeri.

"proposizioni": nell'ordine in cui cominciano. Ogni parola sta in una sola proposizione, e una congiunzione in quella che introduce. Sono implicite ${IMPLICIT_CLAUSES[language]}. Non fanno proposizione l'infinito retto da un servile e i participi attributivi, sostantivati e predicativi. La lista è vuota solo se il testo non è una frase (un titolo, un elenco di vocaboli).
 "t": ${CLAUSE_TYPES.join(" ")}. Una coordinata ha il tipo della proposizione a cui si coordina; un discorso diretto ha una sua principale.
 "r": "ind" indipendente, "coord" coordinata, "sub" subordinata.
 "p": la posizione in questa lista, contando da 1, della reggente o della proposizione a cui si coordina; 0 se è indipendente.
 "i": true se è implicita.
 "w": le sue parole, senza quelle delle proposizioni che ne dipendono.
 "s": il soggetto sottinteso, in italiano; "" se è espresso o se il verbo è impersonale.
 "v": il verbo sottinteso, nella lingua del testo; altrimenti "".

"composte": le forme verbali composte, con "w" e con i tratti "t" dell'intera forma; ${COMPOUND_FORM_RULES[language]}

"costrutti": tutti quelli che chiederesti all'interrogazione, anche uno dentro l'altro.
 "t": ${constructionTypes.join(" ")}. Ometti ciò che non è in elenco.
 "w": le parole del costrutto, saltando quelle estranee che lo interrompono.
 "x": una o due frasi brevi: da che cosa si riconosce qui, che valore ha e come si rende.

"letterale": la costruzione, cioè la frase riordinata all'italiana e divisa in piccoli gruppi (il soggetto, il verbo, un complemento con i suoi attributi). Ogni parola compare una volta sola; quella che non si traduce sta nel gruppo vicino.
 "w": le parole del gruppo, anch'esse in ordine italiano.
 "x": la traduzione parola per parola, con ciò che è sottinteso fra parentesi quadre.

"nota": in una frase, che cosa cambia dalla traduzione letterale alla "traduzione"; "" se nulla di notevole.

${formatExample(example.sentence, example.structure)}`;
}
