import { z } from 'zod';
import { CorruptValueError, NewerFormatError } from './errors';

/** To change a stored shape incompatibly, raise this and migrate older versions in `decodeValue`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Throws `CorruptValueError` or `NewerFormatError`, naming `key`. */
export function decodeValue<T>(key: string, text: string, schema: z.ZodType<T>): T {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) throw new NewerFormatError(key, version);
    return schema.parse(data);
  } catch (error) {
    throw error instanceof NewerFormatError ? error : new CorruptValueError(key);
  }
}
