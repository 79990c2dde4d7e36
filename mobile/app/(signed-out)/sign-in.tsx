export { SignInScreen as default } from "@/lib/sign-in/sign-in-screen";
