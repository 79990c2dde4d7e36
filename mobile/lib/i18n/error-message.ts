import { ApiError } from "@/lib/services/api";
import { StorageError } from "@/lib/store/storage-error";
import { i18n } from "./i18n";

/** An error whose message is already Italian and meant for the student. */
export class LocalizedError extends Error {}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError)
    return error.code === "offline" ? i18n.t("offline") : error.message;
  if (error instanceof StorageError) return i18n.t(`storageError.${error.problem}`);
  return error instanceof LocalizedError ? error.message : i18n.t("unexpectedError");
}
