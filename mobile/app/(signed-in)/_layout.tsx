export { SignedInLayout as default } from "@/lib/shell/signed-in-layout";

// A screen opened by a link gets the tabs under it, so that going back leads to Library.
export const unstable_settings = { anchor: "(tabs)" };
