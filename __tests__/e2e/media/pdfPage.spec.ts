import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import {
  beginText,
  endText,
  moveText,
  PDFDocument,
  PDFHexString,
  PDFString,
  setFontAndSize,
  showText,
} from 'pdf-lib';
import { endpoints } from '../../../dev/endpoints/nodeEndpoints';
import { createPdfPage, parsePdfEvent, type PdfEvent } from '../../../src/services/media/pdfPage';

const PAGE_COUNT = 200;
const BASE_URL = `${endpoints.devServerUrl}/`;

/** The first page has Chinese text that needs a bundled CMap, an external link and a script. */
async function createLongPdf() {
  const document = await PDFDocument.create();
  const { context } = document;
  range(1, PAGE_COUNT + 1).forEach((pageNumber) =>
    document.addPage().drawText(`Sheet ${pageNumber}`, { x: 50, y: 760 }),
  );

  const name = 'STSong-Light';
  const glyphs = {
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('GB1'),
      Supplement: 2,
    },
    FontDescriptor: { Type: 'FontDescriptor', FontName: name, Flags: 6 },
  };
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'GBK-EUC-H',
    DescendantFonts: [glyphs],
  });
  const firstPage = document.getPage(0);
  const fontKey = firstPage.node.newFontDictionary(name, context.register(font));
  firstPage.pushOperators(
    beginText(),
    setFontAndSize(fontKey, 24),
    moveText(50, 700),
    showText(PDFHexString.of('D4A4CBE3')),
    endText(),
  );
  const link = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [0, 0, 595, 842],
    A: { S: 'URI', URI: PDFString.of('https://example.org/') },
  });
  firstPage.node.addAnnot(context.register(link));
  document.addJavaScript('alert', 'app.alert("script")');
  return Buffer.from(await document.save());
}

test.use({ isMobile: true });

test('the PDF page, loaded as a WebView loads it, renders a long document lazily', async ({
  page,
}) => {
  const downloadUrl = `${BASE_URL}document`;
  const html = createPdfPage(await readFile('assets/generated/pdf-viewer.html', 'utf8'), {
    downloadUrl,
    backgroundColor: 'black',
  });
  const body = await createLongPdf();
  const events: PdfEvent[] = [];
  const dialogMessages: string[] = [];
  page.on('dialog', (dialog) => dialogMessages.push(dialog.message()));
  await page.exposeFunction('postToApp', (message: string) => events.push(parsePdfEvent(message)));
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (message) => postToApp(message) }',
  );
  await page.route(BASE_URL, (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.route(downloadUrl, (route) => route.fulfill({ body }));
  await page.goto(BASE_URL);

  await expect(page.getByText('预算')).toBeVisible();
  await expect(page.locator('.linkAnnotation a')).toHaveAttribute('href', '');
  await page.getByRole('region').last().scrollIntoViewIfNeeded();
  await expect(page.getByText(`Sheet ${PAGE_COUNT}`)).toBeInViewport();
  await expect
    .poll(() => events.at(-1))
    .toEqual({ type: 'page', pageNumber: PAGE_COUNT, pageCount: PAGE_COUNT });
  expect(await page.locator('.page canvas').count()).toBeLessThanOrEqual(10);
  expect(dialogMessages).toEqual([]);
});
