// Each export is one i18next namespace.
export { default as common } from "./it/common.json";
export { default as capture } from "./it/capture.json";
export { default as library } from "./it/library.json";
export { default as signIn } from "./it/sign-in.json";
export { default as account } from "./it/account.json";
export { default as plus } from "./it/plus.json";
export { default as passage } from "./it/passage.json";
export { default as word } from "./it/word.json";
export { default as study } from "./it/study.json";
export { default as tutor } from "./it/tutor.json";
export { default as quiz } from "./it/quiz.json";
export { default as pdf } from "./it/pdf.json";
