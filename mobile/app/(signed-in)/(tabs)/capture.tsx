export { CaptureScreen as default } from "@/lib/capture/capture-screen";
