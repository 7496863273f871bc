import fc from 'fast-check';

import {withEchoesMarked} from '../../logic/echoes.js';

const echoesIn = lines =>
  withEchoesMarked(lines)
    .flat()
    .filter(run => run.isEcho)
    .map(run => run.text);

test.each([
  [['Voy al río (al río), sí'], ['(al río)']],
  [['[Se repite]', 'Voy al río'], ['[Se repite]']],
  [
    ['Voy (al río', 'de mañana) ya'],
    ['(al río', 'de mañana)'],
  ],
  [['Voy (al río', 'de mañana'], []],
])('the echoes in %j', (lines, echoes) => {
  expect(echoesIn(lines)).toEqual(echoes);
});

test('marking echoes changes no line', () => {
  const line = fc.string({unit: fc.constantFrom(...'a ()[]')});
  fc.assert(
    fc.property(fc.array(line, {minLength: 1}), lines => {
      const textOf = runs => runs.map(run => run.text).join('');
      expect(withEchoesMarked(lines).map(textOf)).toEqual(lines);
    }),
    {seed: 17},
  );
});
