export { PaywallScreen as default } from "@/lib/plus/paywall-screen";
