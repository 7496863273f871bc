import {PAPER} from '../logic/pdfPages';

export const PDF_CSS_MARGIN = PAPER.margin;

let frame;

/** Resolves to a hidden frame that holds the markup, ready to print. */
export function createPdf(html) {
  frame?.remove();
  const latest = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
  });
  // In a frame of no width each letter would take a line, which is slow to lay out.
  latest.style.cssText = `position:fixed;width:${PAPER.width}pt;height:0;border:0;visibility:hidden`;
  frame = latest;
  return new Promise(resolve => {
    latest.onload = () => resolve(latest);
    document.body.append(latest);
  });
}
