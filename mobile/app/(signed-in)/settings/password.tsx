export { PasswordScreen as default } from "@/lib/account/password-screen";
