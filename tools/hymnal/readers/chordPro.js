import {readLines} from '../files.js';
import {checkLimit} from '../limits.js';
import {parseChordProLine} from './chordProLines.js';
import {readHymnBody} from './hymnBody.js';
import {labelOf} from './labels.js';
import {isHymnLine} from './notLyrics.js';
import {fieldNamed, songOf, titleIn} from './songFields.js';

const REMARK = /^(comment(_italic|_box)?|ci|cb|highlight|subtitle)$/;
const FOR_PLAYERS_OR_PRINT =
  /^(key|time|tempo|capo|duration|year|album|ccli|sort\w+|define|chord|transpose|columns?|col|column_break|colb|new_(physical_)?page|npp?|pagetype|titles|diagrams|g|ng|grid|no_grid|image|\w+(font|size|colou?r))$/;
const NEW_SONG = /^\{ ?(new_song|ns)\b.*\}$/i;
const NOTATION = /^start_of_(tab|grid|abc|ly|svg)$/;
const NOTATION_END = /^\{ ?(eo[tg]|end_of_(tab|grid|abc|ly|svg))\b/i;
const KINDS = {start_of_chorus: 'chorus', start_of_verse: 'stanza'};

function opening(kind, {origin, value}) {
  const {rest, ...label} = labelOf(value) ?? {};
  return {origin, opens: {...label, kind}};
}

function readSong(lines, report) {
  const fields = [];
  const body = [];
  let section = null;
  let notation = null;
  // A song that says where its chorus returns has said where it does not.
  let isExact = false;
  const checkEnded = start =>
    start && report.problem(start.origin, `{${start.name}} is never ended`);

  function add(item) {
    const {origin, name, value} = item;
    const field = name && fieldNamed(name.replace(/^x_/, ''));
    if (name === undefined) {
      // Inside a section, a blank line is only spacing.
      body.push(...(section && !item.text ? [] : [item]));
    } else if (NOTATION.test(name)) {
      notation = item;
      report.warn(origin, 'this tablature or notation is left out');
    } else if (name.startsWith('start_of_')) {
      checkEnded(section);
      section = item;
      body.push(opening(KINDS[name] ?? 'other', item));
    } else if (name.startsWith('end_of_')) {
      section = null;
      body.push({closes: true});
    } else if (name === 'chorus') {
      isExact = true;
      body.push(opening('chorus', item), {closes: true});
    } else if (field === 'title' && (titleIn(fields) ?? value) !== value) {
      report.warn(
        origin,
        `a second title, "${value}", is left out; part songs with {new_song}`,
      );
    } else if (field) {
      fields.push({field, value});
    } else if (REMARK.test(name) && isHymnLine(value)) {
      body.push({origin, text: value});
    } else if (!FOR_PLAYERS_OR_PRINT.test(name)) {
      report.warn(origin, `{${name}${value && `: ${value}`}} is left out`);
    }
  }

  for (const line of lines) {
    if (!notation) {
      parseChordProLine(line, report).forEach(add);
    } else if (NOTATION_END.test(line.text)) {
      notation = null;
    }
  }
  [section, notation].forEach(checkEnded);
  const read = readHymnBody(body, report, blocks => ({blocks, isExact}));
  return songOf(lines[0].origin, fields, read);
}

/** The songs in a ChordPro file, as draft hymns. */
export function readChordPro(file, {encoding}, report) {
  const songs = [[]];
  for (const line of readLines(file, encoding)) {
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
