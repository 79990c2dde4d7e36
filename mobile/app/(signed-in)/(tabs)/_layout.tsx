export { TabsLayout as default } from "@/lib/shell/tabs-layout";
