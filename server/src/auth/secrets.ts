import { randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

export function createRandomToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Argon2id, for passwords and codes. Keyboards differ in how they encode an accented letter. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize("NFKC"));
}

/** Takes as long without `secretHash` as with one, so timing does not reveal an account. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret.normalize("NFKC"));
  await hashSecret(secret);
  return false;
}
