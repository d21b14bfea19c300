import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

type Cell = string | number | boolean | null;

export type CsvFile = {
  filename: string;
  headings: string[];
  /** Read each batch with a query of its own, so that a slow download holds up no other call. */
  batches: AsyncIterable<Cell[][]>;
};

/** Without it, Excel reads the file in the machine's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run. A negative amount stays a number. */
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

function linesOf(rows: Cell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

export function sendCsv(reply: FastifyReply, { filename, headings, batches }: CsvFile): FastifyReply {
  async function* text(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + linesOf([headings]);
    for await (const rows of batches) if (rows.length > 0) yield linesOf(rows);
  }
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${filename.replace(/[^\w.-]/g, '-')}"`)
    .send(Readable.from(text(), { objectMode: false }));
}
