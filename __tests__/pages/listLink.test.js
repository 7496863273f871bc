import {screen} from '@testing-library/react-native';
import Share from 'react-native-share';

import {expectHymn, launch, tap} from '../../jest/app';
import {collectionsOf, historyOf, noteOn} from '../../tools/book/userData';

jest.mock('../../app.json', () => ({
  ...jest.requireActual('../../app.json'),
  webAddress: 'https://example.org/himnario/',
}));

const ADDRESS = '#/lista/D%C3%ADa%201/45-1-300/fin';

test("with a web address, a collection's text ends with its link, which has no note", async () => {
  await launch({
    ...collectionsOf({'Día 1': [45, 1, 300]}),
    ...noteOn(300, 'En Sol'),
  });
  await tap('tab.collections', 'collections.collection.1', 'collection.share');
  await tap('share.includeNote', 'share.text');
  expect(Share.open.mock.lastCall[0].message.split('\n').slice(-3)).toEqual([
    'Note: En Sol',
    '',
    `https://example.org/himnario/${ADDRESS}`,
  ]);
});

test("Recent keeps a link's list with nothing else stored", async () => {
  const place = {list: `link:${ADDRESS}`, leftAt: new Date().toISOString()};
  await launch({history: [{...historyOf(1)[0], place}]});
  expect(screen.getByTestId('home.recent.card.1')).toHaveTextContent(/2 of 3$/);
  await tap('home.recent.card.1', 'hymn.next');
  expectHymn(300);
});
