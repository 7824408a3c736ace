import { z } from 'zod';

import type { Address } from '../interfaces/transport';
import { DEFAULT_PORT } from '../protocol/constants';
import { isPrivateIp, portSchema } from './ipv4';

const ADDRESS_PATTERN = /^(?:https?:\/\/)?(\d{1,3}(?:\.\d{1,3}){3})(?:[: ](\d{1,5}))?(?:\/.*)?$/i;

const addressSchema = z.object({ ip: z.ipv4().refine(isPrivateIp), port: portSchema });

/** Keeps a space between two digits: without it, `10.0.0.1 80` would name the host `10.0.0.180`. */
function normalizeAddressText(addressText: string): string {
  return addressText
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[,。]/g, '.')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.:/]) ?/g, '$1')
    .trim();
}

/** Parses a private IPv4 address with an optional port, as typed or pasted by the user. */
export function parseAddress(addressText: string): Address | null {
  const [, ipText, portText] = ADDRESS_PATTERN.exec(normalizeAddressText(addressText)) ?? [];
  // Leading zeros are removed, because socket libraries read such an octet as octal.
  const ip = ipText?.split('.').map(Number).join('.');
  return addressSchema.safeParse({ ip, port: Number(portText ?? DEFAULT_PORT) }).data ?? null;
}
