import fc from 'fast-check';

import {fold} from '../../logic/fold.js';

test.each([
  ['Señor', 'senor'],
  ['¡Santo! ¡Santo!', 'santo santo'],
  ['¿QUIÉN   irá?', 'quien ira'],
  ['Sen\u0303or Jesu\u0301s', 'senor jesus'],
  ['«Vergüenza» — “no”…', 'verguenza no'],
  ['\u00a0paz\u00a0y\tluz\n', 'paz y luz'],
  ['¡¿…?!', ''],
])('%j folds to %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('folding is the same for either Unicode form, and a second fold changes nothing', () => {
  const unit = fc.constantFrom(...'aeiounsÁÉÍÓÚÜÑáéíóúüñ ¿?¡!,.-"45\u00a0');
  fc.assert(
    fc.property(fc.string({unit}), text => {
      expect(fold(text.normalize('NFD'))).toBe(fold(text));
      expect(fold(fold(text))).toBe(fold(text));
      expect(fold(text)).toMatch(/^([a-z0-9]+( [a-z0-9]+)*)?$/);
    }),
    {seed: 1},
  );
});
