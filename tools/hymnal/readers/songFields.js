// What a song says of itself in directives, properties, front matter or JSON.
import {fold} from '../../../logic/fold.js';
import {creditsIn, joinCredits, rolesOf} from './credits.js';
import {hymnNumber} from './numberedTitle.js';

export const ROLES = ['lyricist', 'composer', 'translator', 'tune'];

const FIELDS = Object.entries({
  title: /^(title|titulo)$/,
  number: /^(number|numero|num|nro|himno)$/,
  tags: /^(tags?|themes?|topic|keywords|temas?)$/,
  artist: /^artista?$/,
  copyright: /^copyright$/,
});

/** The field that a name such as "Número" stands for, if any. */
export const fieldNamed = (name, table = FIELDS) =>
  table.find(([, names]) => names.test(fold(name)))?.[0] ?? rolesOf(name)?.[0];

const JSON_FIELDS = Object.entries({
  // Elsewhere, "letra", "lyrics" and "texto" name the lyricist.
  lyrics:
    /^(letra|lyric|texto?|estrofa|stanza|vers[eo]|linea?|body|cuerpo|content|contenido|parrafo|paragraph|slide)s?\d*$|^(parte?s|sections|secciones)$/,
  chorus: /^(is|es)?(coros?|chorus|estribillo|refrain)(\d*|final)$/,
  number: /^(n|no|nr)$/,
  id: /^id$/,
  name: /^(name|nombre)$/,
  kind: /^(type|tipo|kind|role?|label|etiqueta|parte?|section|seccion)$/,
  tags: /^(categor(y|ies|ias?)|etiquetas|topics)$/,
  lyricist: /^(credito?s|writers?|autor(de)?(la)?letra|(lyrics|words)by)$/,
  composer: /^(autor(de)?(la)?musica|musicby)$/,
}).concat(FIELDS);

// As in "song_title" or "numeroDelHimno".
const OF_SONG = /^(song|hymn|himno)(?=..)|(?<=.)(del?)?(himno|canto|cancion)$/;

/** The same for a JSON key, whose `text` tells whether "himno" is the title. */
export function jsonFieldNamed(name, text) {
  const bare = fold(name).replaceAll(' ', '').replace(OF_SONG, '');
  const isName = bare === 'himno' && /^\D/.test(text);
  return isName ? 'name' : bare && fieldNamed(bare, JSON_FIELDS);
}

export const titleIn = fields =>
  fields.find(({field, value}) => field === 'title' && value)?.value;

/** A draft hymn, from its `{field, value}` pairs and what readHymnBody gave. */
export function songOf(origin, fields, body) {
  const given = name =>
    fields.filter(each => each.field === name && each.value);
  const all = name => given(name).map(({value}) => value);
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
    songbooks: given('number').map(({value, songbook}) => ({
      number: hymnNumber(value),
      source: songbook ? `the songbook "${songbook}"` : 'its own text',
    })),
    ...body,
    credits: joinCredits([...artists, ...named]),
    copyright: [...all('copyright'), body.copyright].join(' ').trim(),
    tags: [...all('tags').flatMap(list => list.split(/[,;]/)), ...body.tags],
  };
}
