export { PrivacyScreen as default } from "@/lib/account/privacy-screen";
