import escape from 'escape-html';

import {
  CHORUS_LABEL,
  creditLines,
  hymnHeading,
  sungOrder,
} from './hymnLayout.js';
import {PAGE_WIDTH, PAPER, pdfPages, PRINT} from './pdfPages.js';

// iOS prints 1.25 CSS pixels to the point, not 1.333, which turns 12 pt into 12.8.
// But it shrinks a body that is too wide for the paper, so giving the body the
// page's width restores the scale, and changes nothing where it was right.
// A fixed height, or a break after the last page, would make iOS add a blank page.
const styleSheet = margin => `
@page { size: A4; margin: ${margin}pt }
body { margin: 0; min-width: ${PAGE_WIDTH}pt; color: #000; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  font: ${PRINT.fontSize}pt/${PRINT.lineHeight}pt Georgia, "Noto Serif", "Times New Roman", serif }
section + section { page-break-before: always }
h1 { font-size: ${PRINT.headingSize}pt; line-height: ${PRINT.headingHeight}pt; margin: 0 0 ${PRINT.headingGap}pt }
p { margin: 0 }
.columns { display: flex; column-gap: ${PRINT.columnGap}pt }
.columns > div { flex: 1; min-width: 0 }
.stanza, .chorus { page-break-inside: avoid; padding-bottom: ${PRINT.partGap}pt }
.stanza { padding-left: ${PRINT.stanzaIndent}pt }
.stanza > b { float: left; margin-left: -${PRINT.stanzaIndent}pt }
.chorus { padding-left: ${PRINT.chorusIndent}pt; font-style: italic }
.columns p { padding-left: ${PRINT.wrapIndent}pt; text-indent: -${PRINT.wrapIndent}pt }
.note { margin-top: ${PRINT.partGap}pt; white-space: pre-wrap; tab-size: 1 }`;

const paragraphs = lines =>
  lines.map(line => `<p>${escape(line)}</p>`).join('');

const partMarkup = ({kind, index, lines}) =>
  `<div class="${kind}"><b>${kind === 'chorus' ? CHORUS_LABEL : index}</b>${paragraphs(lines)}</div>`;

const columnMarkup = parts => `<div>${parts.map(partMarkup).join('')}</div>`;

const pageMarkup = (heading, {columns = [], credits = [], note}, noteLabel) =>
  `<section><h1>${escape(heading)}</h1>` +
  `<div class="columns">${columns.map(columnMarkup).join('')}</div>${paragraphs(credits)}` +
  (note ? `<p class="note"><b>${noteLabel}:</b> ${escape(note)}</p>` : '') +
  '</section>';

function hymnMarkup({hymn, note}, labelOf) {
  const heading = hymnHeading(hymn);
  const credits = creditLines(hymn, labelOf);
  return pdfPages({heading, credits, note, parts: sungOrder(hymn)})
    .map(page => pageMarkup(heading, page, labelOf('note')))
    .join('');
}

/**
 * The HTML that becomes a PDF, with each of `entries`, `{hymn, note?}`, starting
 * a page. `margin` is 0 where the printer adds its own.
 */
export const pdfMarkup = ({title, entries, labelOf, margin = PAPER.margin}) =>
  `<!doctype html><html lang="es"><head><meta charset="utf-8"><title>${escape(title)}</title>` +
  `<style>${styleSheet(margin)}</style></head><body>` +
  entries.map(entry => hymnMarkup(entry, labelOf)).join('') +
  '</body></html>';
