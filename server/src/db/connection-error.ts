import pg from "pg";

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
/** node-postgres gives its own connection errors no code. */
const DRIVER_MESSAGE = /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

/** Whether `error`, or its cause, is a lost or refused connection that a retry may get past. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === "FATAL" || UNAVAILABLE_SQLSTATE.test(error.code ?? "");
  }
  if (error instanceof AggregateError) return error.errors.some(isConnectionError);
  if (!(error instanceof Error)) return false;
  return "syscall" in error || DRIVER_MESSAGE.test(error.message) || isConnectionError(error.cause);
}
