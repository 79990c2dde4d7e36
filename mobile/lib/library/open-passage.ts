import { router } from "expo-router";

/** Without a `position`, the passage reopens where the student left it. */
export function openPassage(id: string, position?: { sentence: number }): void {
  router.navigate({ pathname: "/passage/[id]", params: { id, ...position } });
}
