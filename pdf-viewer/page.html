<!doctype html>
<meta charset="utf-8" />
<!-- A layout wider than the phone renders pages with enough pixels for pinch zoom. -->
<meta name="viewport" content="width=720" />
<meta
  http-equiv="Content-Security-Policy"
  content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; worker-src blob:; connect-src https: http:; img-src blob: data:; font-src data:; form-action 'none'"
/>
<div class="container" tabindex="0"><div class="pdfViewer"></div></div>
