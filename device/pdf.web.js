import {PAPER} from '../logic/pdfPages';

export const PDF_CSS_MARGIN = PAPER.margin;

let frame;

/** Resolves to a hidden frame that holds the markup, ready to print. */
export function createPdf(html) {
  frame?.remove();
  const latest = Object.assign(document.createElement('iframe'), {
    // Printing lays the pages out afresh, so the screen is spared doing it first.
    srcdoc: `${html}<style media="screen">body{display:none}</style>`,
  });
  latest.style.cssText = 'position:fixed;height:0;border:0;visibility:hidden';
  frame = latest;
  return new Promise(resolve => {
    latest.onload = () => resolve(latest);
    document.body.append(latest);
  });
}
