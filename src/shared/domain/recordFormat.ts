import { z } from 'zod/v3';

/** How one kind of record is stored, on the device and in a backup. */
export interface RecordFormat<T> {
  name: string;
  schema: z.ZodType<T, z.ZodTypeDef, unknown>;
  /** The first takes version 1 to 2, and so on. Adding one raises the version that is written. */
  migrations?: ((older: unknown) => unknown)[];
}

const envelope = z.object({ version: z.number().int().min(1), data: z.unknown() });

export const versionOf = (format: RecordFormat<unknown>) => 1 + (format.migrations?.length ?? 0);

export const encodeRecord = <T>(format: RecordFormat<T>, data: T): string =>
  JSON.stringify({ version: versionOf(format), data });

/** Undefined when the text is damaged, invalid or from a newer version. */
export function decodeRecord<T>(format: RecordFormat<T>, text: string): T | undefined {
  try {
    const { version, data } = envelope.parse(JSON.parse(text));
    if (version > versionOf(format)) return undefined;
    const steps = format.migrations?.slice(version - 1) ?? [];
    return format.schema.parse(steps.reduce((older, migrate) => migrate(older), data));
  } catch {
    return undefined;
  }
}
