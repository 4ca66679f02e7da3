@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

body {
  margin: 0;
}

.container {
  position: absolute;
  inset: 0;
  overflow: hidden auto;
}
