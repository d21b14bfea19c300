import { MAX_IMPORT_ROWS } from '@sports-complex/contract';
import Papa from 'papaparse';
import { ApiError, malformed } from '../core/errors';
import { type Columns, findColumns } from './import-columns';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down the headings can be, under a title and notes. */
const ROWS_ABOVE_HEADINGS = 30;
/** Spreadsheets save empty rows too, and thousands of them. */
const MAX_LINES = 5 * MAX_IMPORT_ROWS;
const HOW_TO_SAVE =
  'In your spreadsheet, choose Save As and then "CSV UTF-8", or copy the rows and paste them.';

/** `line` is the row's number, as a spreadsheet shows it. */
export type FileRow = { line: number; cells: string[] };

type Layout = { separator: string; line: number; headings: string[]; columns: Columns };

export type MemberFile = Pick<Layout, 'headings' | 'columns'> & { rows: FileRow[] };

function textOf(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw malformed(`That file is not UTF-8 text. ${HOW_TO_SAVE}`, 'file');
  }
}

/** The separator is the one that shows the most headings, since a title above them misleads any guess by counting. */
function findLayout(text: string): Layout {
  const layouts = SEPARATORS.flatMap((separator) =>
    Papa.parse<string[]>(text, { delimiter: separator, preview: ROWS_ABOVE_HEADINGS }).data.flatMap(
      (headings, index) => {
        const columns = findColumns(headings);
        return columns ? [{ separator, line: index + 1, headings, columns }] : [];
      },
    ),
  );
  const known = ({ columns }: Layout): number => Object.values(columns).flat().length;
  const [layout] = layouts.sort((one, other) => known(other) - known(one));
  if (!layout) {
    const message = `No column is headed Name, or First name and Last name. Put such headings above the members, with E-mail, Phone and Credit if you have them. ${HOW_TO_SAVE}`;
    throw malformed(message, 'file');
  }
  const credits = layout.columns.credit.map((place) => `"${layout.headings[place]}"`);
  if (credits.length > 1)
    throw malformed(
      `${credits.join(' and ')} could each be the credit. Remove or rename all but one.`,
      'file',
    );
  return layout;
}

/** The rows under the headings, without empty ones, or a refusal that says how to mend the file. */
export function readMemberFile(bytes: Buffer): MemberFile {
  const text = textOf(bytes);
  const { separator, line: headingLine, headings, columns } = findLayout(text);
  const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter: separator, preview: MAX_LINES });
  const repeatedHeadings = headings.join();
  const rows = data
    .map((cells, index) => ({ line: index + 1, cells }))
    .slice(headingLine)
    .filter(({ cells }) => cells.some((cell) => cell.trim()) && cells.join() !== repeatedHeadings);
  if (rows.length > MAX_IMPORT_ROWS || meta.truncated) {
    const limit = MAX_IMPORT_ROWS.toLocaleString('en');
    throw new ApiError(
      413,
      'too_large',
      `A file can have at most ${limit} rows. Split it, and import each part.`,
    );
  }
  // A stray quote takes the rows after it into one cell, so none of them could be trusted.
  if (errors[0]) {
    const line = (errors[0].row ?? 0) + 1;
    throw malformed(`Line ${line} has a stray quotation mark ("). Remove it and try again.`, 'file');
  }
  if (rows.length === 0) throw malformed('That list has headings, but no members under them.', 'file');
  return { headings, columns, rows };
}
