export function getApiUrl(): string {
  // Expo inlines this variable when it bundles, so it must be read with dot notation.
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== "string" || apiUrl === "") {
    throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled");
  }
  return apiUrl;
}
