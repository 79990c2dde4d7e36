import { LOGICAL_FUNCTIONS, type Language } from "@chiosa/grammar";
import { PROMPT_EXAMPLES } from "./examples";
import { buildIntroduction, formatExample, SENTENCE_INPUT_DESCRIPTION } from "./shared-prompt";

const LEMMA_RULES: Record<Language, string> = {
  la: `"mitto, -is, misi, missum, -ĕre"; "proficiscor, -ĕris, profectus sum, proficisci"; "miles, militis, m."; "castra, -orum, n. pl."; "bonus, -a, -um"; "fortis, -e"; "felix, -icis". Il lemma di se è sui.`,
  grc: `"λύω, λύσω, ἔλυσα, λέλυκα, λέλυμαι, ἐλύθην" (solo i tempi attestati); "λόγος, -ου, ὁ"; "σῶμα, σώματος, τό"; "ἀγαθός, -ή, -όν"; "ἀληθής, -ές". I verbi contratti hanno il lemma non contratto (τιμάω), le parole elise quello intero (ἀλλά).`,
};

const TAG_CODES: Record<Language, string> = {
  la: `parte del discorso: noun adj pron verb adv prep conj interj num
modo: ind subj imp inf part gerund gerundive supine
tempo: pres impf fut perf plup futperf
diatesi: act pass dep (dep per le forme deponenti, anche dei semideponenti)
persona: 1 2 3; caso: nom gen dat acc voc abl loc; genere: m f n; numero: sg pl; grado, se non è positivo: comp sup
Gerundio e supino hanno solo il caso; il gerundivo ha caso, genere e numero.`,
  grc: `parte del discorso: noun adj pron verb adv prep conj interj num art particle
modo: ind subj opt imp inf part vadj (aggettivo verbale)
tempo: pres impf fut aor perf plup futperf
diatesi, secondo la forma anche nei deponenti: act; mid o pass all'aoristo e al futuro; mp negli altri tempi
persona: 1 2 3; caso: nom gen dat acc voc; genere: m f n; numero: sg du pl; grado, se non è positivo: comp sup
L'articolo ha caso, genere e numero, ed è art anche quando vale da pronome (ὁ δέ).`,
};

export function buildWordsPrompt(language: Language): string {
  const example = PROMPT_EXAMPLES[language];
  return `${buildIntroduction(language)}

Il tuo compito è l'analisi grammaticale e logica di ogni parola. ${SENTENCE_INPUT_DESCRIPTION} Costruisci mentalmente l'intera frase, poi analizza tutte e sole le parole dal numero "da" al numero "a". Per una forma ambigua scegli la sola lettura che vale qui, guardando concordanze e reggenze.

Rispondi solo con JSON compatto: {"frasi":[{"n":…,"parole":[…]}]}. Ogni parola ha:
"i": il suo numero.
"w": la parola, ricopiata.
"l": il lemma del vocabolario (per un participio il verbo, per un comparativo o superlativo il grado positivo). Solo se la parola ha l'asterisco ed è variabile scrivi l'intero paradigma: ${LEMMA_RULES[language]}
"t": la parte del discorso e i tratti, con i codici qui sotto.
"f": la funzione logica, con i codici qui sotto.
"h": il numero della parola da cui dipende, in qualunque punto della frase; 0 per il verbo della principale.
"m": il significato che il lemma ha qui, in poche parole e in forma di vocabolario (infinito, singolare).

Codici di "t"
${TAG_CODES[language]}
Un verbo finito ha modo, tempo, diatesi, persona e numero; l'infinito modo, tempo e diatesi; il participio anche caso, genere e numero. Nomi, aggettivi e pronomi hanno caso, genere (se lo distinguono) e numero; le parole indeclinabili nessun tratto. In una forma composta o perifrastica ogni parola ha i propri tratti.

Codici di "f"
${LOGICAL_FUNCTIONS.join(" ")}
- Il complemento si dà al nome che ne è il centro; da quel nome dipendono la preposizione (preposizione), l'articolo e gli attributi. Un pronome relativo ha la funzione che svolge nella relativa.
- predicato è il verbo di ogni proposizione, anche implicita (infinitiva, participio congiunto o assoluto), e soggetto il suo soggetto, in qualunque caso. "Essere" con nome_predicato è copula. infinito_retto è l'infinito che completa un verbo servile o simile.
- retto è il caso voluto da un verbo o da un aggettivo, quando nessun altro complemento lo descrive; avverbiale è per gli avverbi; indeterminata solo per una parola incomprensibile.

Dipendenze
- Soggetto, nome del predicato, predicativi e complementi del verbo dipendono dal verbo o dalla copula; se il verbo è sottinteso, dal verbo espresso che lo suggerisce, altrimenti da 0.
- Il verbo di una subordinata dipende dal verbo della reggente; quello di una relativa dall'antecedente; un participio congiunto dal nome con cui concorda, o dal verbo se il nome è sottinteso.
- Una congiunzione dipende dal verbo o dalla parola che introduce. Gli elementi coordinati hanno tutti la stessa "h".
- In una forma composta o perifrastica entrambe le parole sono predicato: l'ausiliare dipende dal participio o dal gerundivo, che regge tutto il resto.
- Le dipendenze non formano mai un circolo.

${formatExample({ ...example.sentence, ...example.wordsInput }, example.words)}`;
}

/** Follows the data of a repair call, which reuses the cached system prompt of the word calls. */
export const REPAIR_INSTRUCTION = `Hai già analizzato queste frasi, e un controllo automatico ha sollevato i "dubbi" elencati: ciascuno riporta la tua "analisi", il "problema" e le altre "letture" note della forma. Il controllo può sbagliare, soprattutto con forme rare o poetiche e concordanze a senso: rileggi la frase e correggi solo ciò che è davvero errato. Rispondi nel solito formato, con le sole parole che cambi o completi; se non ce ne sono, lascia vuota la lista "parole".`;
