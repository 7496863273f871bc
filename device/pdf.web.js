import {PAPER} from '../logic/pdfPages';

export const PDF_CSS_MARGIN = PAPER.margin;

let frame;

/** Resolves to a hidden frame that holds the markup, ready to print. */
export function createPdf(html) {
  frame?.remove();
  const latest = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
  });
  latest.style.cssText =
    'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame = latest;
  return new Promise(resolve => {
    latest.onload = () => resolve(latest);
    document.body.append(latest);
  });
}
