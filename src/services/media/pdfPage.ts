import { z } from 'zod';

/** The argument of the page's global `openPdf`. */
export interface PdfOptions {
  downloadUrl: string;
  backgroundColor: string;
}

const pdfEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('page'), pageNumber: z.int(), pageCount: z.int() }),
  // `documentError`: the file arrived, but is malformed or encrypted.
  z.object({ type: z.literal(['error', 'documentError']), message: z.string() }),
]);

export type PdfEvent = z.infer<typeof pdfEventSchema>;

export function parsePdfEvent(message: string): PdfEvent {
  return pdfEventSchema.parse(JSON.parse(message));
}

/** Appends the call that opens the document to `viewerHtml`, the bundled pdf.js page. */
export function createPdfPage(viewerHtml: string, options: PdfOptions): string {
  const argument = JSON.stringify(options).replaceAll('<', '\\u003c');
  return `${viewerHtml}<script>openPdf(${argument})</script>`;
}
