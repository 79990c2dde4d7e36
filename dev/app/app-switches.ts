export const APP_SWITCH_LABELS = {
  fixedText: "Reader: fixed text",
  noText: "Reader: no text",
  permissionDenied: "Picker: permission denied",
  purchaseCancelled: "Billing: cancel",
  purchaseRefused: "Billing: refuse",
  slowBilling: "Billing: slow responses",
};
export type AppSwitchName = keyof typeof APP_SWITCH_LABELS;

/** Written by the dev panel, read by the stand-ins at each call. */
export const appSwitches: Partial<Record<AppSwitchName, boolean>> = {};
