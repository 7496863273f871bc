import {readLines} from '../files.js';
import {groupBy} from '../groupBy.js';
import {checkLimit} from '../limits.js';
import {parseChordProLine} from './chordProLines.js';
import {creditsIn, joinCredits} from './credits.js';
import {readHymnBody} from './hymnBody.js';
import {labelOf} from './labels.js';
import {hymnNumber, splitSongTitle} from './numberedTitle.js';

const ROLES = ['lyricist', 'composer', 'translator', 'tune'];
const FIELDS = new Map([
  ...[...ROLES, 'title', 'artist', 'copyright'].map(name => [name, name]),
  ['author', 'lyricist'],
  ['arranger', 'composer'],
  ...['number', 'numero', 'número'].map(name => [name, 'number']),
  ...['tag', 'theme', 'topic', 'keywords'].map(name => [name, 'tags']),
]);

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
      report.warn(line.place, 'this tablature or notation is left out');
    }
    return !start;
  });
  if (start) {
    report.problem(start.place, `${start.text} is never ended`);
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
    report.problem(section.place, `{${section.name}} is never ended`);
  const opening = (kind, {place, value}) => {
    const {number, isFinal} = labelOf(value) ?? {};
    return {place, opens: {kind, number, isFinal}};
  };

  for (const item of items) {
    const {place, name, value} = item;
    const field = FIELDS.get(name?.replace(/^x_/, ''));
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
    } else if (REMARK.test(name) && (labelOf(value) || creditsIn(value)[0])) {
      body.push({place, text: value});
    } else if (!FOR_PLAYERS_OR_PRINT.test(name)) {
      report.warn(place, `{${name}${value && `: ${value}`}} is left out`);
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
  const byField = groupBy(fields, ({field}) => field);
  const all = field => (byField.get(field) ?? []).map(({value}) => value);
  // A song that says where its chorus returns has said where it does not.
  const isExact = items.some(({name}) => name === 'chorus');
  const {creditPairs, tags, copyright, ...lyrics} = readHymnBody(
    body,
    report,
    isExact,
  );

  const named = [
    ...ROLES.flatMap(role => all(role).flatMap(name => creditsIn(name, role))),
    ...creditPairs,
  ];
  // Hymn collections put the author under {artist}, for want of a performer.
  const artists = named.some(([role]) => role === 'lyricist')
    ? []
    : all('artist').flatMap(name => creditsIn(name, 'lyricist'));
  const [title = '', second] = all('title');
  if (second && second !== title) {
    report.warn(
      lines[0].place,
      `a second title, "${second}", is left out; part songs with {new_song}`,
    );
  }
  return {
    place: lines[0].place,
    ...splitSongTitle(title),
    songbooks: all('number').map(typed => ({number: hymnNumber(typed)})),
    ...lyrics,
    credits: joinCredits([...artists, ...named]),
    copyright: [...all('copyright'), copyright].join(' ').trim(),
    tags: [...all('tags').flatMap(list => list.split(/[,;]/)), ...tags],
  };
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
