import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { buildSync } from 'esbuild';

const OUTPUT_PATH = join(__dirname, '../assets/generated/pdf-viewer.html');
const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));
/** System fonts substitute for the other 12 standard fonts. */
const FONT_FILE_NAMES = ['FoxitSymbol.pfb', 'FoxitDingbats.pfb'];

function bundleEntry(entryPoint: string, define: Record<string, string> = {}): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    absWorkingDir: __dirname,
    bundle: true,
    minify: true,
    write: false,
    define,
    loader: { '.svg': 'empty', '.gif': 'empty' },
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}

/** CMaps decode Chinese, Japanese and Korean text. */
function readResources(): Record<string, string> {
  const paths = [
    ...readdirSync(join(PDFJS_DIRECTORY, 'cmaps')).map((fileName) => join('cmaps', fileName)),
    ...FONT_FILE_NAMES.map((fileName) => join('standard_fonts', fileName)),
  ];
  return Object.fromEntries(
    paths.map((path) => [basename(path), readFileSync(join(PDFJS_DIRECTORY, path), 'base64')]),
  );
}

const page = readFileSync(join(__dirname, 'page.html'), 'utf8');
const style = bundleEntry('./viewer.css');
const script = bundleEntry('./viewer.ts', {
  WORKER_SOURCE: JSON.stringify(bundleEntry('pdfjs-dist/legacy/build/pdf.worker.mjs')),
  RESOURCES: JSON.stringify(readResources()),
});

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${page}<style>${style}</style><script>${script}</script>`);
