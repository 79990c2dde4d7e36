export { NotFoundScreen as default } from "@/lib/shell/fallback-screens";
