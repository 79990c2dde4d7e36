/** Metro's asset module for dist/page.html, to pass to expo-asset. */
declare const pageAsset: number;
export default pageAsset;
