/* global BUILD */

export const language = /^en\b/i.test(navigator.language) ? 'en' : 'es';

export const say = (key, number) =>
  BUILD.phrases[language][key].replace('%{number}', number);

export const element = name =>
  document.querySelector(`[data-testid="plain.${name}"]`);

/** Adds an element to `parent`. Its `text` is never taken for markup. */
export function addText(parent, tag, text) {
  const child = parent.appendChild(document.createElement(tag));
  child.textContent = text;
  return child;
}
