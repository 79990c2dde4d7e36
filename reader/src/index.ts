export { createWebViewTextReader } from "./web-view/web-view-text-reader";
