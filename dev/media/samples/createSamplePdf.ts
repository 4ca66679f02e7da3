import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const INDIGO = rgb(0.11, 0.07, 0.51);
const ACCENT = rgb(0.84, 0, 0.36);
const TEXT = rgb(0.09, 0.08, 0.18);
const RULE = rgb(0.89, 0.88, 0.93);
const WHITE = rgb(1, 1, 1);
const MARGIN = 56;
const BANNER_HEIGHT = 170;
const ROW_HEIGHT = 64;

const ROWS_BY_HEADING: Record<string, [label: string, text: string][]> = {
  'Order of the evening': [
    ['18:30', 'Welcome and apologies'],
    ['18:45', 'The year in review'],
    ['19:10', 'Treasurer’s report and budget'],
    ['19:40', 'Election of the committee'],
    ['20:00', 'Questions from members'],
    ['20:30', 'Soup and bread in the main hall'],
  ],
  'Plans for the year': [
    ['Spring', 'Planting day in the community garden'],
    ['Summer', 'Camp by the lake, with a sailing course'],
    ['Autumn', 'Coastal walk to the lighthouse'],
    ['Winter', 'Reading evenings in the clubhouse'],
  ],
  'Where the money goes': [
    ['42%', 'Clubhouse rent and heating'],
    ['31%', 'Events and outings'],
    ['17%', 'Equipment for groups'],
    ['10%', 'Reserve'],
  ],
};

/** Creates a three-page A4 document. */
export async function createSamplePdf(title: string): Promise<Buffer> {
  const document = await PDFDocument.create();
  const regularFont = await document.embedFont(StandardFonts.Helvetica);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  const [width, height] = PageSizes.A4;

  for (const [heading, rows] of Object.entries(ROWS_BY_HEADING)) {
    const page = document.addPage(PageSizes.A4);
    const bannerBottom = height - BANNER_HEIGHT;
    page.drawRectangle({ x: 0, y: bannerBottom, width, height: BANNER_HEIGHT, color: INDIGO });
    page.drawText(title, {
      x: MARGIN,
      y: bannerBottom + 96,
      size: 16,
      font: regularFont,
      color: WHITE,
    });
    page.drawText(heading, {
      x: MARGIN,
      y: bannerBottom + 50,
      size: 34,
      font: boldFont,
      color: WHITE,
    });
    rows.forEach(([label, text], index) => {
      const y = bannerBottom - ROW_HEIGHT * (index + 1);
      page.drawText(label, { x: MARGIN, y, size: 18, font: boldFont, color: ACCENT });
      page.drawText(text, { x: MARGIN + 100, y, size: 18, font: regularFont, color: TEXT });
      page.drawRectangle({
        x: MARGIN,
        y: y - 26,
        width: width - 2 * MARGIN,
        height: 1,
        color: RULE,
      });
    });
  }
  return Buffer.from(await document.save());
}
