import type { QuizItem } from "@chiosa/contract";
import { z } from "zod";
import type { Model } from "../../model/model";
import { formatPromptData, PROMPT_DATA_RULE } from "../../model/prompt-data";
import { requestJson } from "../../model/request-json";

const MARKING_PROMPT = `Insegni latino e greco in un liceo italiano e valuti una risposta di un'interrogazione. Ricevi la "frase", la "domanda", la "soluzione" attesa e la "risposta" che lo studente ha scritto sul telefono. ${PROMPT_DATA_RULE}

È giusta se dice la stessa cosa della soluzione. Accetta:
- abbreviazioni e refusi (compl. ogg., abl. ass., cong. ppf., 3 sing.) e qualunque ordine;
- i sinonimi dei manuali (mezzo o strumento, fine o scopo, nome del predicato o parte nominale, infinitiva o oggettiva, cum narrativo o cum e congiuntivo, medio o medio-passivo dove le forme coincidono) e una risposta esatta più precisa della soluzione;
- paradigmi per esteso o abbreviati, senza quantità; il greco senza accenti o in lettere latine, con almeno presente, futuro, aoristo e perfetto se esistono;
- l'omissione della diatesi attiva.
È sbagliata se un elemento è errato, se ne manca uno essenziale, se elenca alternative senza scegliere o se non risponde alla domanda. La soluzione è automatica: se la frase dà chiaramente ragione allo studente, dagliela e dillo.

Nella "spiegazione", in una o due frasi e dando del tu, di' la risposta esatta e da che cosa la si riconosce nella frase; se ha sbagliato, anche dove.

Rispondi solo con un oggetto JSON, in testo semplice senza Markdown:
{"spiegazione":"«in Galliam» è moto a luogo: in regge l'accusativo. Lo stato in luogo vorrebbe l'ablativo.","giusta":false}`;

const answerSchema = z.object({ spiegazione: z.string().trim().min(1), giusta: z.boolean() });

export type MarkingData = { frase: string; domanda: string; soluzione: string; risposta: string };
export type MarkingAnswer = z.infer<typeof answerSchema>;
type Submission = { item: QuizItem; expectedAnswer: string; userAnswer: string };

/** Returns `item` with the answer and its mark. */
export function markAnswer(
  model: Model,
  { item, expectedAnswer, userAnswer }: Submission,
  signal: AbortSignal,
): Promise<QuizItem> {
  const data: MarkingData = {
    frase: item.sentenceText,
    domanda: item.question,
    soluzione: expectedAnswer,
    risposta: userAnswer,
  };
  return requestJson(
    model,
    {
      task: "quiz_marking",
      system: MARKING_PROMPT,
      messages: [{ role: "user", content: formatPromptData(data) }],
      maxOutputTokens: 600,
      signal,
    },
    answerSchema,
    ({ spiegazione: explanation, giusta: correct }) => ({
      ...item,
      userAnswer,
      correct,
      explanation,
    }),
  );
}
