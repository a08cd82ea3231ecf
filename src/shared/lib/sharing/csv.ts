import { textFile } from './fileTypes';
import { shareFile } from './share';

/** The columns are the rows' keys. Text that a spreadsheet would run as a formula is escaped. */
export async function shareCsv(title: string, rows: object[]): Promise<void> {
  const { default: Papa } = await import('papaparse');
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const text = Papa.unparse(rows, { columns, newline: '\r\n', escapeFormulae: /^[=+\-@\t\r]/ });
  await shareFile(textFile(title, 'csv', `\ufeff${text}\r\n`));
}
