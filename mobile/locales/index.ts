// Each export is one i18next namespace.
export { default as common } from "./it/common.json";
export { default as library } from "./it/library.json";
