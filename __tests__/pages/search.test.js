import {fireEvent, screen} from '@testing-library/react-native';

import {getHymn} from '../../data/hymnal/book';
import {launch, numbersShown, search, tapText, wait} from '../../jest/app';

const rows = () => numbersShown('search.row');

beforeEach(launch);

test('an empty query lists the book in number order, with first lines', async () => {
  await search('');
  const {title, firstLine} = getHymn(3);
  expect(rows().slice(0, 12)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  expect(screen.getByTestId('search.row.3')).toHaveTextContent(
    `3${title}${firstLine}`,
  );
});

test('results change 150 ms after typing stops', async () => {
  await search('');
  fireEvent.changeText(screen.getByTestId('search.input'), '30');
  await wait(100);
  fireEvent.changeText(screen.getByTestId('search.input'), '300');
  await wait(148);
  expect(rows()[0]).toBe(1);
  await wait(4);
  expect(rows()).toEqual([300]);
});

test('"santo santo" finds a title written "¡Santo! ¡Santo!"', async () => {
  await search('santo santo');
  expect(rows()[0]).toBe(9);
});

test('"11" gives 11, then 110 onward, and never 211', async () => {
  await search('11');
  expect(rows()).toEqual([11, 110, 111, 112, 118]);
});

test('no results offers Clear, which brings back the whole list', async () => {
  await search('zzz');
  expect(screen.getByText('No hymns found')).toBeVisible();
  await tapText('Clear');
  expect(screen.getByTestId('search.input')).toHaveDisplayValue('');
  expect(rows()[0]).toBe(1);
});

test.each([
  ['himno 045', true],
  ['4500', false],
  ['senor', false],
  ['', false],
])('Enter on %j opens a hymn: %s', async (query, opens) => {
  await search(query);
  fireEvent(screen.getByTestId('search.input'), 'submitEditing');
  await wait();
  expect(screen.queryAllByTestId('hymn.header')).toHaveLength(Number(opens));
});
