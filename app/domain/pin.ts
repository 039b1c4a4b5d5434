import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod/v3';

import type { Settings } from './settings';

export const PIN_LENGTH = 4;
export const PIN_SALT_BYTE_COUNT = 16;

type PinCredentials = Pick<Settings, 'pinHash' | 'pinSalt'>;

export const newPinSchema = z
  .object({
    pin: z.string().length(PIN_LENGTH, 'Choose 4 digits.'),
    confirmation: z.string().length(PIN_LENGTH, 'Enter the same 4 digits again.'),
  })
  .refine(({ pin, confirmation }) => confirmation.length < PIN_LENGTH || pin === confirmation, {
    path: ['confirmation'],
    message: "Those PINs don't match. Try again.",
  });

export type NewPinValues = z.infer<typeof newPinSchema>;

/** The code point of zero in the decimal digit blocks that phone number pads can produce. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

/** Converts the decimal digits in `text` to ASCII and drops every other character. */
export function extractDigits(text: string): string {
  return Array.from(text, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? '' : String(codePoint - zero);
  }).join('');
}

function hashPin(pin: string, pinSalt: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${pinSalt}:${pin}`)));
}

export function createPinCredentials(pin: string, saltBytes: Uint8Array): PinCredentials {
  const pinSalt = bytesToHex(saltBytes);
  return { pinSalt, pinHash: hashPin(pin, pinSalt) };
}

export function verifyPin(pin: string, { pinHash, pinSalt }: PinCredentials): boolean {
  return hashPin(pin, pinSalt) === pinHash;
}
