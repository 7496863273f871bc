import {properNames} from '../../../tools/hymnal/properNames.js';
import {readableTitle} from '../../../tools/hymnal/readableTitle.js';

test.each([
  ['AL ALBA, SEÑOR JESÚS', 'Al alba, Señor Jesús'],
  ['ÁNIMO, PUEBLO DE DIOS', 'Ánimo, pueblo de Dios'],
  ['¡MIRA! ¡LLEGA A BELÉN!', '¡Mira! ¡Llega a Belén!'],
  ['DIME, ¿QUIÉN VELA? NADIE', 'Dime, ¿quién vela? Nadie'],
  ['"SÍGUEME", ME DIJO', '"Sígueme", me dijo'],
  [
    'SOPLA, ESPÍRITU SANTO, EN TU PUEBLO SANTO',
    'Sopla, Espíritu Santo, en tu pueblo santo',
  ],
  ['40 DÍAS DE CAMINO', '40 días de camino'],
  ['SI ANDAMOS (ROMANOS 14:8)', 'Si andamos (Romanos 14:8)'],
  ['Tal Como se Escribió', 'Tal Como se Escribió'],
])('%s reads %s', (typed, shown) => {
  expect(readableTitle(typed, properNames([]))).toBe(shown);
});

test('names are learned from capitals inside lines, but not from one slip', () => {
  const names = properNames([
    'Camino de Betania\nCamino con Prisa',
    'Llegamos a Betania. Camino abajo',
  ]);
  expect(readableTitle('CON PRISA, CAMINO DE BETANIA', names)).toBe(
    'Con prisa, camino de Betania',
  );
});
