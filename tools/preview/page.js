import {PALETTES} from '../../styles/palettes.js';

const ICON = encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 16 16"><rect width="16" height="16" rx="3" fill="${PALETTES.light.accent}"/></svg>`,
);

/**
 * The preview's one HTML page. `fonts` are `{family, style, name}`. The book is
 * fetched as a blob, which a browser gathers off the thread that loads the app.
 */
export const previewPage = ({script, book, fonts}) => `<!doctype html>
<html lang="es">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="color-scheme" content="light dark">
<title>Himnario</title>
<link rel="icon" href="data:image/svg+xml,${ICON}">
<script>window.bookBytes = fetch("${book}").then(response => response.blob()).then(blob => blob.arrayBuffer())</script>
${fonts
  .map(
    ({name}) =>
      `<link rel="preload" as="font" type="font/ttf" crossorigin href="${name}">`,
  )
  .join('\n')}
<style>
${fonts
  .map(
    ({family, style, name}) =>
      `@font-face{font-family:"${family}";font-style:${style};src:url("${name}")}`,
  )
  .join('\n')}
html,body,#root{height:100%;margin:0}
body{overflow:hidden;background:${PALETTES.light.page}}
@media (prefers-color-scheme:dark){body{background:${PALETTES.dark.page}}}
#root{display:flex}
</style>
<script defer src="${script}"></script>
</head>
<body><div id="root"></div></body>
</html>
`;
