import escapeHtml from 'escape-html';

import {PALETTES} from '../../styles/palettes.js';
import {appSettings} from '../appSettings.js';
import {MANIFEST_FILE} from './manifest.js';

const {light, dark} = PALETTES;

const fontFace = ({family, style, name}) =>
  `@font-face{font-family:"${family}";font-style:${style};src:url("${name}")}`;

// A font that is only preloaded is not decoded until text needs it, and that text
// is then laid out twice.
const FONT_LOADER =
  'document.fonts.forEach(font => font.load().catch(() => {}))';

// A browser gathers a blob off the thread that loads the app. One of another size
// is a host's error page or half an upload, and must not pass for a damaged book.
const bookLoader = ({name, size}) => `
function showCutOff() { document.documentElement.className = "cut-off" }
window.bookBytes = fetch("${name}").then(response => response.blob()).then(blob =>
  blob.size === ${size} ? blob.arrayBuffer() : Promise.reject(new Error("The book did not arrive whole.")));
window.bookBytes.catch(showCutOff);
`;

/**
 * The preview's one HTML page. Its message for a cut download is in both
 * languages, since the app's phrases may be what failed to arrive.
 */
export function previewPage({book, buildID, fonts, icon, script}) {
  const title = escapeHtml(appSettings().displayName);
  return `<!doctype html>
<html lang="es">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${dark.bar}">
<meta name="theme-color" content="${light.bar}">
<meta name="mobile-web-app-capable" content="yes">
<meta name="apple-mobile-web-app-capable" content="yes">
<meta name="apple-mobile-web-app-title" content="${title}">
<title>${title}</title>
<link rel="icon" href="${icon}">
<link rel="apple-touch-icon" href="${icon}">
<link rel="manifest" href="${MANIFEST_FILE}" crossorigin="use-credentials">
<script>${bookLoader(book)}</script>
<style>
${fonts.map(fontFace).join('\n')}
html,body,#root{height:100%;margin:0}
body{overflow:hidden;background:${light.page}}
@media (prefers-color-scheme:dark){body{background:${dark.page}}}
#root{display:flex}
#cut-off{display:none;padding:24px;font:20px/1.4 system-ui,sans-serif}
#cut-off button{min-height:56px;padding:8px 24px;font:inherit}
.cut-off #cut-off{display:block}
</style>
<script>${FONT_LOADER}</script>
<script defer src="${script}" onerror="showCutOff()"></script>
</head>
<body>
<div id="cut-off">
<p>No se pudo descargar el himnario. Revise su conexión.</p>
<p lang="en">The hymnal could not be downloaded. Check your connection.</p>
<button onclick="location.reload()">Reintentar · <span lang="en">Retry</span></button>
</div>
<div id="root" data-build="${buildID}"></div>
</body>
</html>
`;
}
