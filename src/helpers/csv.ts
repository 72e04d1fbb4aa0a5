import Papa from 'papaparse';

export type Cell = string | number | null;

/** What a spreadsheet would take for a formula. A Chinese Excel reads the full-width signs too. */
const FORMULA = /^[=+\-@\t\r\n＝＋－＠]/;

/** For spreadsheets. The byte order mark tells Excel that it is UTF-8. */
export const toCsv = (rows: Cell[][]): string =>
  Papa.BYTE_ORDER_MARK +
  Papa.unparse(rows, {
    escapeFormulae: FORMULA,
    // LibreOffice also splits unquoted text at semicolons and tabs.
    quotes: (cell: Cell) => typeof cell === 'string',
  }) +
  '\r\n';
