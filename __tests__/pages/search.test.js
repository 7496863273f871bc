import {fireEvent, screen, within} from '@testing-library/react-native';
import {Keyboard, Platform, StyleSheet, TextInput} from 'react-native';

import {getHymn, hymnNumbers} from '../../data/hymnal/book';
import {
  launch,
  numbersShown,
  search,
  tap,
  tapText,
  type,
  wait,
} from '../../jest/app';

const rows = () => numbersShown('search.row');
const row = number => screen.getByTestId(`search.row.${number}`);
const field = () => screen.getByTestId('search.input');

beforeEach(launch);

test('an empty query lists the book in number order', async () => {
  await search('');
  expect(rows().slice(0, 12)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

test('a row has its first line, unless that repeats the title', async () => {
  const hymns = hymnNumbers.map(getHymn);
  const same = hymns.find(
    h => h.titleFolded === h.firstLineFolded && h.title !== h.firstLine,
  );
  const other = hymns.find(h => h.titleFolded[0] !== h.firstLineFolded[0]);
  await search(String(same.number));
  expect(row(same.number)).toHaveTextContent(`${same.number}${same.title}`);
  await search(String(other.number));
  expect(row(other.number)).toHaveTextContent(
    `${other.number}${other.title}${other.firstLine}`,
  );
});

test('rows and the field grow with the text size', async () => {
  const {title} = getHymn(45);
  const sizes = () =>
    [
      field(),
      within(row(45)).getByText(title),
      within(row(45)).getByText('45'),
    ].map(({props}) => StyleSheet.flatten(props.style).fontSize);
  await search('45');
  expect(sizes()).toEqual([19, 19, 26]);
  await tap('search.row.45', 'hymn.fontSize', 'hymn.fontSize', 'nav.back');
  expect(sizes()).toEqual([25, 28, 32]);
});

test.each([
  ['Coro', getHymn(45).chorus],
  ['Stanza 3', getHymn(45).stanzas[2]],
])('words of the lyrics show their line, marked %j', async (label, text) => {
  const line = text.split('\n')[1];
  await search(line);
  expect(rows()[0]).toBe(45);
  expect(within(row(45)).getByText(`${label}: ${line}`)).toBeVisible();
  expect(within(row(45)).getByTestId('match')).toBeVisible();
});

test('a number that the book lacks is no hymn', () => {
  expect([0, 44, 9999].map(getHymn)).toEqual([undefined, undefined, undefined]);
});

test('dragging the list puts the keyboard away', async () => {
  await search('');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  fireEvent(screen.getByTestId('search.list'), 'scrollBeginDrag');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test.each(['android', 'ios'])(
  'on %s, focus selects the old query once, and never what is typed after it',
  async system => {
    await search('');
    const platform = jest.replaceProperty(Platform, 'OS', system);
    const render = TextInput.prototype.render;
    const selections = [];
    const spy = jest
      .spyOn(TextInput.prototype, 'render')
      .mockImplementation(function () {
        selections.push(this.props.selection);
        return render.call(this);
      });
    fireEvent(field(), 'focus');
    await type('search.input', '45');
    expect(selections.filter(Boolean)).toEqual([]);

    fireEvent(field(), 'focus');
    await type('search.input', '3');
    expect(selections.filter(Boolean)).toEqual([{start: 0, end: 2}]);
    expect('selectTextOnFocus' in field().props).toBe(system === 'ios');
    spy.mockRestore();
    platform.restore();
  },
);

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

test('"1,1" and Enter add no hymn to a collection, and "1,45" lists both to tap', async () => {
  await tap('tab.collections', 'collections.new');
  await type('name.input', 'Domingo');
  await tap('name.save', 'collection.add');
  for (const query of ['1,1', '1,45']) {
    await type('search.input', query);
    fireEvent(field(), 'submitEditing');
    await wait(200);
  }
  expect(rows()).toEqual([1, 45]);
  await tap('search.row.45', 'search.row.1', 'add.done');
  expect(numbersShown('collection.row')).toEqual([45, 1]);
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
  ['Nº 45', true],
  [`45 ${getHymn(45).title}`, true],
  [`45 ${getHymn(9).title}`, false],
  ['el 45', true],
  ['4500', false],
  ['4,5', false],
  ['1.45', false],
  ['senor', false],
  ['', false],
])('Enter on %j opens a hymn: %s', async (query, opens) => {
  await search(query);
  fireEvent(screen.getByTestId('search.input'), 'submitEditing');
  await wait();
  expect(screen.queryAllByTestId('hymn.header')).toHaveLength(Number(opens));
});
