// Seeded books of any size, for tests and the benchmark. They never ship.
import {fold} from '../../logic/fold.js';

const WORDS = `Señor gracia camino corazón mañana canción alabanza río montaña
  esperanza paz luz fiel amor pueblo pastor refugio promesa perdón verdad cielo
  tierra aurora semilla cosecha fuente roca sendero gozo consuelo bondad reino
  oración jardín lámpara puerta rebaño estrella hogar ofrenda bendición guía
  eterno santo humilde nuevo firme sereno glorioso tierno canta brilla llama
  sostiene renueva escucha levanta guarda vive nace el la de en tu mi su con por
  y que al del sin`.split(/\s+/);

const THEME_NAMES = ['Navidad', 'Bautismo', 'Día de la Madre'];

/** Gives `between(low, high)`, a repeatable source of whole numbers. */
export function seededIntegers(seed) {
  const MODULUS = 2147483647;
  let state = (seed * 7654321 + 1) % MODULUS;
  return (low, high) => {
    state = (state * 48271) % MODULUS;
    return low + Math.floor((state / MODULUS) * (high - low + 1));
  };
}

/** A valid book numbered 1 to `size`. Each hymn but every third has a chorus. */
export function generateBook(size, seed = 1) {
  const between = seededIntegers(seed);
  const times = (count, make) => Array.from({length: count}, make);
  const phrase = (fewest, most) => {
    const text = times(
      between(fewest, most),
      () => WORDS[between(0, WORDS.length - 1)],
    ).join(' ');
    return text[0].toUpperCase() + text.slice(1);
  };
  const verse = lines => times(lines, () => phrase(5, 8)).join('\n');

  const hymns = times(size, (_, position) => {
    const number = position + 1;
    const title = number % 20 ? phrase(2, 5) : `¡${phrase(2, 4)}!`;
    const lines = between(4, 6);
    const stanzas = times(between(3, 5), () => verse(lines));
    const [firstLine] = stanzas[0].split('\n');
    return {
      number,
      title,
      titleFolded: fold(title),
      firstLine,
      firstLineFolded: fold(firstLine),
      stanzas,
      chorus: number % 3 ? verse(between(2, 4)) : null,
      credits: number % 2 ? {lyricist: 'Texto generado'} : {},
      audioKey: null,
    };
  });

  const themes = THEME_NAMES.map((name, position) => ({
    id: fold(name).replace(/ /g, '-'),
    name,
    hymnNumbers: hymns
      .slice(position * 30, position * 30 + 20)
      .map(hymn => hymn.number),
  }));
  return {about: {title: `Libro generado de ${size} himnos`}, hymns, themes};
}
