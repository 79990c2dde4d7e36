// Each export is one i18next namespace.
export { default as common } from "./it/common.json";
