export { SignedOutLayout as default } from "@/lib/sign-in/signed-out-layout";
