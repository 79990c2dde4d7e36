export { CrashScreen as ErrorBoundary } from "@/lib/shell/fallback-screens";
export { RootLayout as default } from "@/lib/shell/root-layout";
