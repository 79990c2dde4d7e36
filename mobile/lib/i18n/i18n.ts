import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import * as italianResources from "@/locales";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof italianResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "it",
  defaultNS: "common",
  resources: { it: { ...italianResources } },
  initAsync: false,
  // React Native renders strings as text, so escaping would show the entities.
  interpolation: { escapeValue: false },
});
