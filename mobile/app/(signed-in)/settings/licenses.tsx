export { LicensesScreen as default } from "@/lib/account/licenses-screen";
