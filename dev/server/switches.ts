// The dev panel reads and sets these through /dev/switches.
import { z } from "zod";

export const serverSwitchesSchema = z.object({
  timeout: z.boolean(),
  invalidOutput: z.boolean(),
  quotaExceeded: z.boolean(),
  unauthorized: z.boolean(),
});
export type ServerSwitches = z.infer<typeof serverSwitchesSchema>;

export const DEFAULT_SERVER_SWITCHES: Readonly<ServerSwitches> = {
  timeout: false,
  invalidOutput: false,
  quotaExceeded: false,
  unauthorized: false,
};
