export { ProgressScreen as default } from "@/lib/library/progress/progress-screen";
