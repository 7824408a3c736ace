import { z } from 'zod';

const PRIVATE_IP_PATTERN = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./;
const OCTET_SHIFTS = [24, 16, 8, 0];
const IP_BIT_COUNT = 32;

export const portSchema = z.int().min(1).max(65_535);

/** True for the RFC 1918 ranges. `ip` is in dotted decimal, without leading zeros. */
export function isPrivateIp(ip: string): boolean {
  return PRIVATE_IP_PATTERN.test(ip);
}

function convertIpToNumber(ip: string): number {
  return ip.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

function convertNumberToIp(value: number): string {
  return OCTET_SHIFTS.map((shift) => (value >>> shift) & 0xff).join('.');
}

function countAddresses(prefixLength: number): number {
  return 2 ** (IP_BIT_COUNT - prefixLength);
}

function getNetworkAddress(ip: string, prefixLength: number): number {
  const value = convertIpToNumber(ip);
  return value - (value % countAddresses(prefixLength));
}

export function isSameSubnet(leftIp: string, rightIp: string, prefixLength: number): boolean {
  return getNetworkAddress(leftIp, prefixLength) === getNetworkAddress(rightIp, prefixLength);
}

export function getIpDistance(leftIp: string, rightIp: string): number {
  return Math.abs(convertIpToNumber(leftIp) - convertIpToNumber(rightIp));
}

/** The addresses of the subnet that holds `ip`, without its network and broadcast addresses. */
export function listHostIps(ip: string, prefixLength: number): string[] {
  const firstHost = getNetworkAddress(ip, prefixLength) + 1;
  const hostCount = countAddresses(prefixLength) - 2;
  return Array.from({ length: hostCount }, (_, index) => convertNumberToIp(firstHost + index));
}
