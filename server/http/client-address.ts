import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** The 16-bit groups of a /64 prefix. One client can use every address of its /64 network. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/** The subject of per-address limits: an IPv4 address or an IPv6 network. */
export function getClientAddress({ ip }: Request): string {
  // `ip` is undefined after the socket has closed, and a proxy can forward any text.
  if (ip === undefined || !ipaddr.isValid(ip)) {
    return "unknown";
  }
  // `process` converts an IPv4-mapped address, such as ::ffff:203.0.113.7, to IPv4.
  const address = ipaddr.process(ip);
  return address.kind() === "ipv4"
    ? address.toString()
    : address.toNormalizedString().split(":", IPV6_PREFIX_GROUP_COUNT).join(":");
}
