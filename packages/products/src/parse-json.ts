import * as v from 'valibot';

/** The value that these bytes hold, or null when they are not UTF-8 JSON of that shape. */
export function parseJson<Value>(schema: v.GenericSchema<unknown, Value>, bytes: Uint8Array): Value | null {
  try {
    return v.parse(schema, JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
  } catch {
    return null;
  }
}
