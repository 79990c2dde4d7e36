import { hasActivePlus } from "@chiosa/contract";
import type { UserRow } from "../db/schema";
import { HttpError } from "../http/http-error";

export function requirePlus(user: Pick<UserRow, "plan" | "planExpiresAt">): void {
  if (!hasActivePlus(user, new Date())) throw new HttpError("plus_required");
}
