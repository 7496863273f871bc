import {launch, recent, tap} from '../../jest/app';
import {disk} from '../../jest/disk';
import {historyOf} from '../../tools/book/userData';

const mockRenders = [];

// Each of Home's components notes its name whenever React calls it.
function mockCounted(path, name) {
  const actual = jest.requireActual(path);
  const Counted = props => {
    mockRenders.push(props.title ?? name);
    return actual[name](props);
  };
  return {...actual, [name]: Counted};
}
jest.mock('../../pages/Home/HomePage', () =>
  mockCounted('../../pages/Home/HomePage', 'HomePage'),
);
jest.mock('../../pages/Home/DailyCard', () =>
  mockCounted('../../pages/Home/DailyCard', 'DailyCard'),
);
jest.mock('../../pages/Recent/RecentStrip', () =>
  mockCounted('../../pages/Recent/RecentStrip', 'RecentStrip'),
);
jest.mock('../../components/bars/TitleBar', () =>
  mockCounted('../../components/bars/TitleBar', 'TitleBar'),
);

test('an open makes one write, and re-renders only the strip on Home, once', async () => {
  await disk.put('history', historyOf(1, 2, 3));
  await launch();
  expect(mockRenders).toEqual([
    'HomePage',
    'Hymnal',
    'RecentStrip',
    'DailyCard',
  ]);
  mockRenders.length = 0;
  disk.writes = [];

  await tap('home.recent.card.2', 'nav.back');

  expect(recent()).toEqual([2, 1, 3]);
  expect(disk.writes).toEqual(['history']);
  // Home's title bar is noted by its title. The one with none is the hymn's.
  expect(mockRenders.filter(name => name !== 'TitleBar')).toEqual([
    'RecentStrip',
  ]);
});
