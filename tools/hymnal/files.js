import fs from 'node:fs';
import path from 'node:path';

import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding.js';
import {attempt} from 'es-toolkit/util/attempt';

import {cleanLine} from './cleanText.js';
import {checkLimit} from './limits.js';
import {refuse} from './report.js';

const CAUSES = {
  ENOENT: 'there is no such file',
  EISDIR: 'this is a folder, not a file',
  ENOTDIR: 'this is a file, not a folder',
  EACCES: 'permission denied',
};

// What a wrong encoding leaves in the text, and what puts it right.
const GARBLED = [
  [/\0/, 'it holds NUL bytes; try --encoding utf-16le or utf-16be'],
  [
    /Ã[¡©\u00ad³º±]/,
    'its accents are garbled; try --encoding utf-8, with every file saved so',
  ],
  [/\ufffd/, 'try --encoding windows-1252'],
  // eslint-disable-next-line no-control-regex
  [/[\x01-\x08\x0e-\x19\x1b]/, 'it holds a control character; remove it'],
];

function onFile(file, verb, action) {
  try {
    return action();
  } catch (error) {
    refuse({file}, `cannot ${verb} it: ${CAUSES[error.code] ?? error.message}`);
  }
}

export const statOf = file => onFile(file, 'read', () => fs.statSync(file));

/** A folder's entries in name order. */
export const listFolder = folder =>
  onFile(folder, 'read', () =>
    fs.readdirSync(folder, {withFileTypes: true}),
  ).sort((a, b) => (a.name < b.name ? -1 : 1));

// A hidden "._song.xml" is what macOS leaves beside a file, and holds no song.
export const isShown = ({name}) => !path.basename(name).startsWith('.');

/** The name of "mi_libro.txt" as "Mi libro". */
export function nameInWords(file) {
  const {name} = path.parse(path.resolve(file));
  const words = cleanLine(name.replace(/_|(?<! )-/g, ' '));
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Gives the origin of an offset. Rising offsets cost one pass over the text. */
export function originFinder(file, text) {
  let line = 1;
  let lineEnd = text.indexOf('\n');
  return offset => {
    while (lineEnd >= 0 && lineEnd < offset) {
      line++;
      lineEnd = text.indexOf('\n', lineEnd + 1);
    }
    return {file, line};
  };
}

/** A file's text, with "\n" between its lines. A BOM outranks `encoding`. */
export function readText(file, encoding = 'utf-8') {
  const name =
    normalizeEncoding(encoding) ??
    refuse({file: '--encoding'}, `"${encoding}" is not a known encoding`);
  checkLimit('bytes', statOf(file).size, {file});
  const bytes = onFile(file, 'read', () => fs.readFileSync(file));
  const text = legacyHookDecode(bytes, name).replace(/\r\r\n|\r\n?/g, '\n');
  for (const [sign, advice] of GARBLED) {
    const offset = text.search(sign);
    if (offset >= 0) {
      refuse(
        originFinder(file, text)(offset),
        `this does not read as ${name} text: ${advice}`,
      );
    }
  }
  return text;
}

/** What an earlier import saved, or null if the file is missing or not JSON. */
export const savedJson = file => attempt(() => JSON.parse(readText(file)))[1];

/** The cleaned lines of a text that has one `origin`, as `{text, origin}`. */
export const linesAt = (origin, typed) =>
  // Word processors have line breaks of their own, which editors do not count.
  typed.split(/[\n\v\u2028\u2029]/).map(piece => {
    checkLimit('lineLength', piece.length, origin);
    return {text: cleanLine(piece), origin};
  });

/** The same for a file's `whole` text, where each line has its own. */
export function linesOf(file, whole) {
  checkLimit('lines', originFinder(file, whole)(whole.length).line, {file});
  return whole
    .split('\n')
    .flatMap((typed, index) => linesAt({file, line: index + 1}, typed));
}

export const readLines = (file, encoding) =>
  linesOf(file, readText(file, encoding));

/** A file's first bytes, one character each, by which to tell its format. */
export function headOf(file) {
  const bytes = Buffer.alloc(200);
  if (statOf(file).isFile()) {
    const opened = onFile(file, 'read', () => fs.openSync(file));
    fs.readSync(opened, bytes);
    fs.closeSync(opened);
  }
  return bytes.toString('latin1');
}

/** Whether a folder forbids writing, or is marked so: root could ignore that. */
export function isReadOnly(folder) {
  try {
    fs.accessSync(folder, fs.constants.W_OK);
    // eslint-disable-next-line no-bitwise
    return (fs.statSync(folder).mode & 0o222) === 0;
  } catch (error) {
    return error.code !== 'ENOENT';
  }
}

/**
 * Saves `[file, value]` pairs as JSON. All are drafted before any is replaced,
 * and each is replaced in one step, so that a failure leaves the old ones whole.
 */
export function writeJsonFiles(pairs) {
  const drafts = new Map();
  try {
    for (const [file, value] of pairs) {
      onFile(file, 'write', () => {
        if (fs.statSync(file, {throwIfNoEntry: false})?.isDirectory()) {
          throw new Error(CAUSES.EISDIR);
        }
        fs.mkdirSync(path.dirname(file), {recursive: true});
        const draft = `${file}.${process.pid}.draft`;
        drafts.set(file, draft);
        fs.writeFileSync(draft, `${JSON.stringify(value, null, 2)}\n`);
      });
    }
    drafts.forEach((draft, file) =>
      onFile(file, 'write', () => fs.renameSync(draft, file)),
    );
  } finally {
    drafts.forEach(draft => fs.rmSync(draft, {force: true}));
  }
}
