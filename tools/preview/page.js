import escapeHtml from 'escape-html';

import {PALETTES} from '../../styles/palettes.js';
import {appSettings} from '../appSettings.js';
import {MANIFEST_FILE} from './manifest.js';
import {phrasesIn, plainScript, plainStyles} from './plainView.js';

const {light, dark} = PALETTES;

/** The preview's one HTML page, with the plain view that shows until the app runs. */
export async function previewPage({about, buildID, icon, ...build}) {
  const title = escapeHtml(about.title);
  const phrases = phrasesIn('es');
  const description = escapeHtml(phrases['plain.preview']);
  return `<!doctype html>
<html lang="es">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${dark.bar}">
<meta name="theme-color" content="${light.bar}">
<meta name="mobile-web-app-capable" content="yes">
<meta name="apple-mobile-web-app-capable" content="yes">
<meta name="apple-mobile-web-app-title" content="${escapeHtml(appSettings().displayName)}">
<title>${title}</title>
<meta name="description" content="${description}">
<meta property="og:type" content="website">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">
<link rel="icon" href="${icon}">
<link rel="apple-touch-icon" href="${icon}">
<link rel="manifest" href="${MANIFEST_FILE}" crossorigin="use-credentials">
<style>${await plainStyles()}</style>
</head>
<body>
<noscript>${escapeHtml(phrases['plain.noScript'])}</noscript>
<div id="plain" data-testid="plain.view">
<header><h1 lang="es" data-testid="plain.header">${title}</h1></header>
<nav data-testid="plain.list"></nav>
<main tabindex="0" data-testid="plain.frame">
<p role="status" data-testid="plain.status"></p>
<button data-testid="plain.retry"></button>
<div lang="es" data-testid="plain.lyrics"></div>
</main>
<form role="search" novalidate>
<p role="status" data-testid="plain.message"></p>
<div>
<label for="number" data-testid="plain.label"></label>
<input id="number" inputmode="numeric" pattern="[0-9]*" maxlength="15" autocomplete="off" data-testid="plain.number">
<button data-testid="plain.open"></button>
</div>
</form>
</div>
<script>${await plainScript(build)}</script>
<div id="root" data-build="${buildID}"></div>
</body>
</html>
`;
}
