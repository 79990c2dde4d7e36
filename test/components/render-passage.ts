import { createPassage } from "../fixtures/passages";
import { renderApp } from "./render-app";

/** Renders the app at `path` under the route of `passage`. */
export function renderPassage(
  path = "",
  passage = createPassage(),
  options: Parameters<typeof renderApp>[0] = {},
) {
  return renderApp({ url: `/passage/${passage.id}${path}`, passages: [passage], ...options });
}
