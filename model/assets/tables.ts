import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { resolveRepositoryPath } from './paths';

/** Reads the CSV file `data/<fileName>` and validates each row against `rowSchema`. */
export function readTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const records: unknown[] = parse(readFileSync(resolveRepositoryPath('data', fileName)), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
  });
  return records.map((record, index) => {
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      throw new Error(`data/${fileName}, row ${index + 1}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}
