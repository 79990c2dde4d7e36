export { LibraryScreen as default } from "@/lib/library/library-screen";
