import { PDFDocument, rgb, StandardFonts, type PDFFont, type PDFPage } from 'pdf-lib';
import { queryRow, type BackOffice } from './connection';

interface StatementDocument {
  heading: string;
  subheading: string;
  openingBalance: string;
  closingBalance: string;
  lines: [label: string, amount: string][];
}

const MARGIN = 56;
const ROW_HEIGHT = 24;
const FONT_SIZE = 11;

function drawRow(page: PDFPage, font: PDFFont, rowIndex: number, [label, amount]: [string, string]): void {
  const y = page.getHeight() - 170 - rowIndex * ROW_HEIGHT;
  const amountX = page.getWidth() - MARGIN - font.widthOfTextAtSize(amount, FONT_SIZE);
  page.drawText(label, { x: MARGIN, y, font, size: FONT_SIZE });
  page.drawText(amount, { x: amountX, y, font, size: FONT_SIZE });
}

async function renderStatementPdf(statement: StatementDocument): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage();
  const top = page.getHeight();

  page.drawText(statement.heading, { x: MARGIN, y: top - 90, font: boldFont, size: 22, color: rgb(0.04, 0.42, 0.35) });
  page.drawText(statement.subheading, { x: MARGIN, y: top - 114, font: regularFont, size: 12 });
  drawRow(page, boldFont, 0, ['Opening balance', statement.openingBalance]);
  statement.lines.forEach((line, index) => drawRow(page, regularFont, index + 1, line));
  drawRow(page, boldFont, statement.lines.length + 1, ['Closing balance', statement.closingBalance]);
  return Buffer.from(await pdf.save());
}

/** Renders the stored statement as a PDF and stores it under the statement's pdf_key. */
export async function attachStatementPdf(backOffice: BackOffice, statementId: string): Promise<void> {
  const statement = await queryRow<StatementDocument>(
    backOffice,
    `SELECT estates.name AS heading,
       format('Statement for %s, %s to %s, in %s', unit_label, period_start, period_end, currency) AS subheading,
       opening_balance AS "openingBalance", closing_balance AS "closingBalance",
       (SELECT coalesce(json_agg(ARRAY[date || '    ' || description, amount::text] ORDER BY date, sequence_number), '[]')
        FROM statement_lines WHERE statement_id = statements.id) AS lines
     FROM statements JOIN properties ON properties.id = property_id JOIN estates ON estates.id = estate_id
     WHERE statements.id = $1`,
    [statementId],
  );
  await backOffice.query(
    `WITH pdf AS (INSERT INTO media_objects (content_type, content) VALUES ('application/pdf', $2) RETURNING object_key)
     UPDATE statements SET pdf_key = pdf.object_key FROM pdf WHERE id = $1`,
    [statementId, await renderStatementPdf(statement)],
  );
}
