import { z } from 'zod';

const FORMAT_VERSION = 1;

const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Null when `json` is missing, corrupt or of an unknown format version. */
export function parseRecord<Data>(
  json: string | null,
  schema: z.ZodType<Data>,
): Data | null {
  if (json === null) return null;
  try {
    return schema.parse(recordSchema.parse(JSON.parse(json)).data);
  } catch {
    return null;
  }
}
