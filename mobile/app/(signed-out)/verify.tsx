export { VerifyLinkScreen as default } from "@/lib/sign-in/verify-link-screen";
