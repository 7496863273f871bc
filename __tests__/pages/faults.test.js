import {fireEvent, screen} from '@testing-library/react-native';

import {
  expectHymn,
  launch,
  openHymn,
  recent,
  tap,
  tapText,
  wait,
} from '../../jest/app';
import {collectionsOf} from '../../tools/book/userData';

// What fails to draw: a route's name, a field's text, or the navigator.
let broken;

function mockDraw(name, Component, props) {
  if (name === broken) {
    throw new Error('A fault in drawing');
  }
  return <Component {...props} />;
}

jest.mock('../../pages/shared/Page', () => {
  const {useRoute} = require('@react-navigation/native');
  const {Page} = jest.requireActual('../../pages/shared/Page');
  return {Page: props => mockDraw(useRoute().name, Page, props)};
});
jest.mock('../../components/inputs/TextField', () => {
  const {TextField} = jest.requireActual('../../components/inputs/TextField');
  return {TextField: props => mockDraw(props.value, TextField, props)};
});
jest.mock('../../navigation/Routes', () => {
  const {Routes} = jest.requireActual('../../navigation/Routes');
  return {Routes: props => mockDraw('navigator', Routes, props)};
});

const MESSAGE = /This screen could not be shown/;

beforeEach(() => {
  broken = null;
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
});

const TO_COLLECTION = ['tab.collections', 'collections.collection.1'];

test.each(
  Object.entries({
    home: [],
    navigator: [],
    search: ['tab.search'],
    collections: ['tab.collections'],
    favorites: ['tab.favorites'],
    settings: ['tab.settings'],
    hymn: ['tab.search', 'search.row.1'],
    note: ['tab.search', 'search.row.1', 'hymn.note'],
    collection: TO_COLLECTION,
    addHymns: [...TO_COLLECTION, 'collection.add'],
    theme: ['tab.collections', 'collections.theme.1'],
    about: ['tab.settings', 'settings.about'],
  }),
)('a fault in %s shows a message, with a way to Home', async (name, way) => {
  broken = name;
  await launch(collectionsOf({Culto: [1, 2]}));
  await tap(...way);
  expect(screen.getByText(MESSAGE)).toBeVisible();
  expect(screen.queryByText('Reinstall the app')).toBeNull();

  broken = null;
  await tapText('Back to Home');
  expect(screen.getByTestId('home.daily')).toBeVisible();
  await tap(...way);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('while Home is broken the other screens work, and it is tried again', async () => {
  broken = 'home';
  await launch();
  await tapText('Back to Home');
  expect(screen.getByText(MESSAGE)).toBeVisible();
  await openHymn(45);
  expectHymn(45);

  broken = null;
  await tap('nav.back', 'tab.home');
  expect(recent()).toEqual([45]);
});

test('a fault while a note is typed keeps the draft, to its last letter', async () => {
  await launch();
  await openHymn(45);
  await tap('hymn.note');
  broken = 'En Sol mayor';
  fireEvent.changeText(screen.getByTestId('note.input'), broken);
  await wait();

  broken = null;
  await tap('fault.home', 'home.recent.card.45', 'hymn.note');
  expect(screen.getByTestId('note.input')).toHaveDisplayValue('En Sol mayor');
});
