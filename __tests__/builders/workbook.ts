import writeExcelFile from 'write-excel-file/universal';

type CellValue = string | number | boolean | Date | null;

/** Returns an `.xlsx` file with the rows of each named sheet. */
export async function buildWorkbook(
  rowsBySheetName: Record<string, CellValue[][]>,
): Promise<Buffer> {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return Buffer.from(await writeExcelFile(sheets, { worker: false }).toArrayBuffer());
}
