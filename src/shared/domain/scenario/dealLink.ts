import { str as crc32 } from 'crc-32';
import { z } from 'zod/v3';

import { dealInputSchema } from './scenario';
import type { DealInput } from '../deal/fields';

export interface SharedDeal {
  name: string;
  input: DealInput;
}

const VERSION = 1;
const MAX_LENGTH = 4096;
const payloadSchema = z.tuple([z.string(), dealInputSchema]);

/** Catches a link that was cut short or mistyped, which could otherwise pass for another deal. */
const checksumOf = (text: string): string => (crc32(text) >>> 0).toString(36);

/** The part of a link that carries the deal: version, checksum and figures, safe in any address. */
export function encodeDeal({ name, input }: SharedDeal): string {
  const bytes = new TextEncoder().encode(JSON.stringify([name, input]));
  const payload = btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=/g, '');
  return [VERSION, checksumOf(payload), payload].join('.');
}

export function decodeDeal(code: string): SharedDeal | 'damaged' | 'newer' {
  if (code.length > MAX_LENGTH) return 'damaged';
  // Messaging apps sometimes take the punctuation after a link for part of it.
  const [, version, checksum, payload = ''] = /^(\d+)\.(\w+)\.([\w-]+)/.exec(code) ?? [];
  if (Number(version) > VERSION) return 'newer';
  if (checksum !== checksumOf(payload)) return 'damaged';
  try {
    const binary = atob(payload.replace(/-/g, '+').replace(/_/g, '/'));
    const text = new TextDecoder().decode(Uint8Array.from(binary, (byte) => byte.charCodeAt(0)));
    const [name, input] = payloadSchema.parse(JSON.parse(text));
    return { name, input };
  } catch {
    return 'damaged';
  }
}
