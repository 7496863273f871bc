import en from '../../logic/localization/en.json';
import es from '../../logic/localization/es.json';

/** Each phrase's key, with the placeholders that it takes. */
const outline = (phrases, prefix = '') =>
  Object.entries(phrases).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, ...(value.match(/%{\w+}/g) ?? [])].join(' ')]
      : outline(value, `${prefix}${key}.`),
  );

test('Spanish and English have the same phrases and placeholders', () => {
  expect(outline(es).sort()).toEqual(outline(en).sort());
});
