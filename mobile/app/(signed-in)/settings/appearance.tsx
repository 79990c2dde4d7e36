export { AppearanceScreen as default } from "@/lib/account/appearance-screen";
