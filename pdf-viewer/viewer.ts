import { AnnotationMode, getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { PdfEvent, PdfOptions } from '../src/services/media/pdfPage';
import { withStallTimeout } from '../src/services/media/withStallTimeout';

/** Defined by build.ts. `RESOURCES` maps the file name of a font or CMap to its Base64 content. */
declare const WORKER_SOURCE: string;
declare const RESOURCES: Record<string, string>;
/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage: (message: string) => void };

/** The viewer keeps 10 pages rendered, which must stay below WebKit's canvas memory limit. */
const MAX_CANVAS_PIXELS = 4_000_000;
const DOCUMENT_ERROR_PATTERN = /^(InvalidPDFException|PasswordException|FormatError|XRef)/;

function postEvent(event: PdfEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function readResource(fileName: string): Uint8Array {
  const base64 = RESOURCES[fileName];
  if (base64 === undefined) throw new Error(`fileName ${fileName} is not bundled`);
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

class BundledCMapFactory {
  fetch({ name }: { name: string }): Promise<unknown> {
    return Promise.resolve({ cMapData: readResource(`${name}.bcmap`), isCompressed: true });
  }
}

class BundledFontFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return Promise.resolve(readResource(filename));
  }
}

async function renderPdf({ downloadUrl, backgroundColor }: PdfOptions): Promise<void> {
  document.body.style.backgroundColor = backgroundColor;
  const container = document.querySelector('div');
  if (container === null) throw new Error('The page has no container element');

  const workerUrl = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));
  GlobalWorkerOptions.workerPort = new Worker(workerUrl);

  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  linkService.externalLinkEnabled = false;
  const viewer = new PDFViewer({
    container,
    eventBus,
    // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- pdf.js declares its interfaces as classes.
    linkService,
    annotationMode: AnnotationMode.ENABLE,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  linkService.setViewer(viewer);

  const postPageEvent = (): void =>
    postEvent({ type: 'page', pageNumber: viewer.currentPageNumber, pageCount: viewer.pagesCount });
  eventBus.on('pagechanging', postPageEvent);
  eventBus.on('pagesinit', () => {
    new ResizeObserver(() => {
      viewer.currentScaleValue = 'page-width';
      viewer.update();
    }).observe(container);
    postPageEvent();
  });

  const loadingTask = getDocument({
    url: downloadUrl,
    isEvalSupported: false,
    useWorkerFetch: false,
    CMapReaderFactory: BundledCMapFactory,
    StandardFontDataFactory: BundledFontFactory,
  });
  const pdfDocument = await withStallTimeout((_signal, reportProgress) => {
    loadingTask.onProgress = reportProgress;
    return loadingTask.promise;
  });
  viewer.setDocument(pdfDocument);
  linkService.setDocument(pdfDocument);
}

/** pdf.js wraps both parser and network errors in `UnknownErrorException`, with the cause in `details`. */
function isDocumentError(error: unknown): boolean {
  const cause = error instanceof Error && 'details' in error ? error.details : error;
  return DOCUMENT_ERROR_PATTERN.test(String(cause));
}

function openPdf(options: PdfOptions): void {
  renderPdf(options).catch((error: unknown) =>
    postEvent({ type: isDocumentError(error) ? 'documentError' : 'error', message: String(error) }),
  );
}

Object.assign(window, { openPdf });
