const PRIVATE_IP_PATTERN = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./;
const OCTET_SHIFTS = [24, 16, 8, 0];

/** True for the RFC 1918 ranges. `ip` is in dotted decimal, without leading zeros. */
export function isPrivateIp(ip: string): boolean {
  return PRIVATE_IP_PATTERN.test(ip);
}

export function convertIpToNumber(ip: string): number {
  return ip.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

export function convertNumberToIp(value: number): string {
  return OCTET_SHIFTS.map((shift) => (value >>> shift) & 0xff).join('.');
}
