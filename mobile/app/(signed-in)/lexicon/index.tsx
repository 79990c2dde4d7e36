export { LexiconScreen as default } from "@/lib/library/lexicon/lexicon-screen";
