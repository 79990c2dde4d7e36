export const LAYOUTS = ["justified", "ragged", "verse", "exercises", "columns"] as const;
export const SURROUNDINGS = ["none", "facing-page", "desk"] as const;
export const TIERS = ["clean", "phone", "hard"] as const;

export type PhotoOptions = {
  seed: number;
  title: string;
  author: string;
  sourceText: string;
  /** The passage's font family: Literata, or one installed on this machine. */
  font: string;
  layout: (typeof LAYOUTS)[number];
  surroundings: (typeof SURROUNDINGS)[number];
  /** `phone` adds tilt, perspective, shadow and blur; `hard` also curl, pencil and show-through. */
  tier: (typeof TIERS)[number];
};

/** In pixels. */
export const PHOTO_SIZE = { width: 1800, height: 1350 };
