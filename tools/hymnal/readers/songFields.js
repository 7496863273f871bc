// What a song says of itself in directives, properties or front matter.
import {fold} from '../../../logic/fold.js';
import {creditsIn, joinCredits, rolesOf} from './credits.js';
import {hymnNumber} from './numberedTitle.js';

const ROLES = ['lyricist', 'composer', 'translator', 'tune'];

const FIELDS = Object.entries({
  title: /^(title|titulo)$/,
  number: /^(number|numero|num|nro|himno)$/,
  tags: /^(tags?|themes?|topic|keywords|temas?)$/,
  lyricist: /^(lyricist|authors?)$/,
  composer: /^(composer|arranger)$/,
  translator: /^translator$/,
  artist: /^artist$/,
  copyright: /^copyright$/,
});

/** The field that a name such as "Número" stands for, if any. */
export const fieldNamed = name =>
  FIELDS.find(([, names]) => names.test(fold(name)))?.[0] ?? rolesOf(name)?.[0];

export const titleIn = fields =>
  fields.find(({field, value}) => field === 'title' && value)?.value;

/** A draft hymn, from its `{field, value}` pairs and what readHymnBody gave. */
export function songOf(origin, fields, body) {
  const all = name =>
    fields
      .filter(({field, value}) => field === name && value)
      .map(({value}) => value);
  const named = [
    ...ROLES.flatMap(role => all(role).flatMap(name => creditsIn(name, role))),
    ...Object.entries(body.credits),
  ];
  // Hymn collections put the author under "artist", for want of a performer.
  const artists = named.some(([role]) => role === 'lyricist')
    ? []
    : all('artist').flatMap(name => creditsIn(name, 'lyricist'));
  return {
    origin,
    title: titleIn(fields) ?? '',
    songbooks: all('number').map(typed => ({number: hymnNumber(typed)})),
    ...body,
    credits: joinCredits([...artists, ...named]),
    copyright: [...all('copyright'), body.copyright].join(' ').trim(),
    tags: [...all('tags').flatMap(list => list.split(/[,;]/)), ...body.tags],
  };
}
