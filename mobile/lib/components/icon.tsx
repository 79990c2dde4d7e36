import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { useTheme } from "@/lib/contexts/theme-context";
import { useFontScale } from "@/lib/hooks/use-font-scale";

const GLYPHS = {
  account: "account-circle-outline",
  addPhoto: "camera-plus-outline",
  back: "arrow-left",
  camera: "camera-outline",
  check: "check",
  checkboxOff: "checkbox-blank-outline",
  checkboxOn: "checkbox-marked",
  close: "close",
  collapse: "chevron-up",
  confirmed: "check-decagram-outline",
  construction: "format-underline",
  corrected: "pencil",
  delete: "trash-can-outline",
  doubtful: "help-circle-outline",
  draft: "file-document-edit-outline",
  dropdown: "menu-down",
  edit: "pencil-outline",
  error: "alert-circle-outline",
  expand: "chevron-down",
  export: "export-variant",
  externalLink: "open-in-new",
  favorite: "star",
  filter: "filter-variant",
  forward: "arrow-right",
  gallery: "image-outline",
  generated: "creation",
  history: "history",
  info: "information-outline",
  keyboard: "keyboard-outline",
  keyboardClose: "keyboard-close-outline",
  library: "bookshelf",
  licenses: "scale-balance",
  lock: "lock-outline",
  mail: "email-outline",
  more: "dots-vertical",
  next: "chevron-right",
  notFavorite: "star-outline",
  offline: "cloud-off-outline",
  passwordHidden: "eye-off-outline",
  passwordShown: "eye-outline",
  paste: "content-paste",
  pdf: "file-pdf-box",
  plus: "crown-outline",
  previous: "chevron-left",
  privacy: "shield-check-outline",
  progress: "chart-bar",
  quiz: "account-voice",
  radioOff: "radiobox-blank",
  radioOn: "radiobox-marked",
  recognized: "text-recognition",
  retry: "refresh",
  search: "magnify",
  send: "arrow-up",
  settings: "cog-outline",
  signOut: "logout",
  sort: "sort",
  steps: "stairs",
  stop: "stop",
  study: "school-outline",
  success: "check-circle-outline",
  sync: "cloud-sync-outline",
  table: "table",
  theme: "theme-light-dark",
  tutor: "chat-question-outline",
  undo: "undo",
  unlimited: "infinity",
  vocabulary: "book-alphabet",
  warning: "alert-outline",
} as const;
export type IconName = keyof typeof GLYPHS;

/** An icon grows with the text up to this size, which still fits a touch target. */
const MAX_SCALED_SIZE = 28;

type Props = { name: IconName; size?: number; color?: string };

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 24, color }: Props): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={GLYPHS[name]}
      size={Math.max(size, Math.min(size * fontScale, MAX_SCALED_SIZE))}
      color={color ?? colors.text}
    />
  );
}
