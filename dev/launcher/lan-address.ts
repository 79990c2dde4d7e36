import { networkInterfaces } from "node:os";
import { SettingsError } from "@chiosa/server/settings";

const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tailscale|wg)/i;

/** Expo's own REACT_NATIVE_PACKAGER_HOSTNAME overrides the choice. */
export function findLanAddress(): string {
  const interfaceAddress = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || interfaceAddress;
  if (!address) throw new SettingsError("--lan needs a network, and this computer is on none.");
  return address;
}
