import {screen} from '@testing-library/react-native';

import {launch, openHymn} from '../../jest/app';
import {PALETTES} from '../../styles/palettes';

jest.mock('bundled-book', () => {
  const book = require('../../tools/book/generate').generateBook(60);
  book.hymns[0].stanzas.push('Voy al río (al río)');
  return require('../../jest/books').packed(book);
});

test('an echo is quieter than its line', async () => {
  const {ink, echoInk} = PALETTES.light;
  await launch();
  await openHymn(1);
  expect(screen.getByText('Voy al río (al río)')).toHaveStyle({color: ink});
  expect(screen.getByText('(al río)')).toHaveStyle({color: echoInk});
});
