import type { RecognizedLine } from "@chiosa/contract";
import { splitSentences, type Language } from "@chiosa/grammar";
import type { TextReader } from "@/lib/services/services";

type FixedText = { language: Language; sourceText: string; title: string; author: string };

const NO_TEXT: FixedText = { language: "la", sourceText: "", title: "", author: "" };

/** Returns the same text for any photo, one sentence a line. */
export function createFixedTextReader({
  language,
  sourceText,
  title,
  author,
}: FixedText = NO_TEXT): TextReader {
  return {
    readPhoto({ photo }) {
      const sentences = splitSentences(language, sourceText);
      const lineHeight = photo.height / sentences.length;
      const lines = sentences.map((sentence, index): RecognizedLine => {
        const box = { left: 0, top: index * lineHeight, width: photo.width, height: lineHeight };
        return {
          role: "passage",
          box,
          words: sentence.text.split(" ").map((text) => ({ text, box, isDoubtful: false })),
        };
      });
      const page = { image: photo, language, lines, title, author, isBlurred: false };
      return { result: Promise.resolve({ status: "recognized", page }), cancel: () => undefined };
    },
  };
}
