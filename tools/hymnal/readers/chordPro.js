import {readLines} from '../files.js';
import {checkLimit} from '../limits.js';
import {parseChordProLine} from './chordProLines.js';
import {readHymnBody} from './hymnBody.js';
import {labelOf} from './labels.js';
import {isHymnLine} from './notLyrics.js';
import {fieldNamed, songOf} from './songFields.js';

const REMARK = /^(comment(_italic|_box)?|ci|cb|highlight|subtitle)$/;
const FOR_PLAYERS_OR_PRINT =
  /^(key|time|tempo|capo|duration|year|album|ccli|sort\w+|define|chord|transpose|columns?|col|column_break|colb|new_(physical_)?page|npp?|pagetype|titles|diagrams|g|ng|grid|no_grid|image|\w+(font|size|colou?r))$/;
const NEW_SONG = /^\{ ?(new_song|ns)\b.*\}$/i;
const NOTATION = /^\{ ?(?:so([tg])|start_of_(tab|grid|abc|ly|svg))\b/i;
const NOTATION_END = /^\{ ?(eo[tg]|end_of_(tab|grid|abc|ly|svg))\b/i;
const KINDS = {chorus: 'chorus', verse: 'stanza'};

function withoutNotation(lines, report) {
  let start = null;
  const kept = lines.filter(line => {
    if (start) {
      start = NOTATION_END.test(line.text) ? null : start;
      return false;
    }
    start = NOTATION.test(line.text) ? line : null;
    if (start) {
      report.warn(line.origin, 'this tablature or notation is left out');
    }
    return !start;
  });
  if (start) {
    report.problem(start.origin, `${start.text} is never ended`);
  }
  return kept;
}

// Sorts a song's lines into its `fields` and the `body` that readHymnBody takes.
function sortLines(items, report) {
  const fields = [];
  const body = [];
  let section = null;
  const checkEnded = () =>
    section &&
    report.problem(section.origin, `{${section.name}} is never ended`);
  const opening = (kind, {origin, value}) => {
    const {rest, ...label} = labelOf(value) ?? {};
    return {origin, opens: {...label, kind}};
  };

  for (const item of items) {
    const {origin, name, value} = item;
    const field = name && fieldNamed(name.replace(/^x_/, ''));
    if (name === undefined) {
      // Inside a section, a blank line is only spacing.
      body.push(...(section && !item.text ? [] : [item]));
    } else if (name.startsWith('start_of_')) {
      checkEnded();
      section = item;
      body.push(
        opening(KINDS[name.slice('start_of_'.length)] ?? 'other', item),
      );
    } else if (name.startsWith('end_of_')) {
      section = null;
      body.push({closes: true});
    } else if (name === 'chorus') {
      body.push(opening('chorus', item), {closes: true});
    } else if (field) {
      fields.push({field, value});
    } else if (REMARK.test(name) && isHymnLine(value)) {
      body.push({origin, text: value});
    } else if (!FOR_PLAYERS_OR_PRINT.test(name)) {
      report.warn(origin, `{${name}${value && `: ${value}`}} is left out`);
    }
  }
  checkEnded();
  return {fields: fields.filter(({value}) => value), body};
}

function readSong(lines, report) {
  const items = withoutNotation(lines, report).flatMap(line =>
    parseChordProLine(line, report),
  );
  const {fields, body} = sortLines(items, report);
  // A song that says where its chorus returns has said where it does not.
  const isExact = items.some(({name}) => name === 'chorus');
  const [title, second] = fields
    .filter(({field}) => field === 'title')
    .map(({value}) => value);
  if (second && second !== title) {
    report.warn(
      lines[0].origin,
      `a second title, "${second}", is left out; part songs with {new_song}`,
    );
  }
  return songOf(
    lines[0].origin,
    fields,
    readHymnBody(body, report, blocks => ({blocks, isExact})),
  );
}

/** The songs in a ChordPro file, as draft hymns. */
export function readChordPro(file, {encoding}, report) {
  const lines = readLines(file, encoding);
  const songs = [[]];
  for (const line of lines) {
    if (NEW_SONG.test(line.text)) {
      songs.push([]);
    } else if (line.text ? !line.text.startsWith('#') : songs.at(-1).length) {
      songs.at(-1).push(line);
    }
  }
  const written = songs.filter(song => song.length > 0);
  checkLimit('hymns', written.length, {file});
  if (written.length === 0) {
    report.problem({file, line: 1}, 'this file holds no song');
  }
  return written.map(song => readSong(song, report));
}
