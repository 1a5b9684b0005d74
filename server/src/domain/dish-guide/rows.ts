import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** A cell that holds several values. */
export function listed(separator: string): z.ZodType<string[], string> {
  return z.string().transform((text) =>
    text
      .split(separator)
      .map((each) => each.trim())
      .filter(Boolean),
  );
}

/** The rows of a data file. A wrong one is refused with its file and line. */
export function parseRows<Row>(file: string, text: string, row: z.ZodType<Row>): Row[] {
  const rows = parse<{ record: unknown; info: { lines: number } }>(text, {
    columns: true,
    bom: true,
    trim: true,
    info: true,
    skip_empty_lines: true,
  });
  return rows.map(({ record, info }) => {
    const result = row.safeParse(record);
    if (result.success) return result.data;
    throw new Error(`${file}, line ${info.lines}: ${z.prettifyError(result.error)}`);
  });
}
