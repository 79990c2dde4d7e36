/** For a field of Latin or Greek, which the keyboard would otherwise correct into Italian. */
export const ANCIENT_INPUT_PROPS = {
  variant: "ancient",
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
} as const;
