import { z } from 'zod';

import { MAX_DEVICE_NAME_LENGTH } from '../protocol/constants';
import { foldText } from '../support/foldText';

const FALLBACK_DEVICE_NAME = 'Sidehop device';

/** Control characters, line breaks, unpaired surrogates, and bidirectional overrides and isolates. */
const FORBIDDEN_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
/** U+2800 is the blank Braille cell, which Unicode classifies as a symbol. */
const INVISIBLE_PATTERN = /[\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Returns one form for names that a person would take for the same name. */
export function getComparableName(name: string): string {
  return foldText(name).replace(INVISIBLE_PATTERN, '');
}

/** Returns the trimmed name in NFC, or `null` if `text` is blank, too long or unsafe to display. */
export function parseDeviceName(text: string): string | null {
  const name = text.trim().normalize('NFC');
  const isValid =
    [...name].length <= MAX_DEVICE_NAME_LENGTH &&
    name.search(FORBIDDEN_PATTERN) === -1 &&
    name.replace(INVISIBLE_PATTERN, '') !== '';
  return isValid ? name : null;
}

/** Turns the operating system's name for this device, which may be any text, into a valid name. */
export function createDefaultDeviceName(systemName: string): string {
  const codePoints = [...systemName.replace(FORBIDDEN_PATTERN, '').trim().normalize('NFC')];
  const name = parseDeviceName(codePoints.slice(0, MAX_DEVICE_NAME_LENGTH).join(''));
  return name ?? FALLBACK_DEVICE_NAME;
}

/** Bounds the work on a hostile name. A valid one stays below it in any normalization form. */
const MAX_INPUT_LENGTH = 512;

export const deviceNameSchema = z
  .string()
  .max(MAX_INPUT_LENGTH)
  .transform(parseDeviceName)
  .pipe(z.string());
