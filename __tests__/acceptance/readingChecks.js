// Acceptance checks 1 to 5, for whichever book is bundled.
import {screen, within} from '@testing-library/react-native';

import {getHymn, hymnNumbers} from '../../data/hymnal/book';
import {
  launch,
  numbersShown,
  openHymn,
  recent,
  relaunch,
  search,
  tap,
  visit,
} from '../../jest/app';

const hymns = hymnNumbers.map(getHymn);

const dailyNumber = () =>
  within(screen.getByTestId('home.daily')).getByText(/^\d+$/).props.children;

export function readingChecks() {
  test('check 1: the daily hymn is stable, and changes the next day', async () => {
    await launch();
    const first = dailyNumber();
    jest.setSystemTime(new Date(2027, 0, 10, 23, 50));
    await relaunch();
    expect(dailyNumber()).toBe(first);
    expect(screen.queryByTestId('home.recent')).toBeNull();

    jest.setSystemTime(new Date(2027, 0, 11, 9, 0));
    await relaunch();
    expect(dailyNumber()).not.toBe(first);
  });

  test('check 2: opening 12, 300 and 12 leaves Recent as 12, 300', async () => {
    await launch();
    await visit(12, 300, 12);
    expect(recent()).toEqual([12, 300]);
  });

  test('check 3: "45" finds hymn 45 first', async () => {
    await launch();
    await search('45');
    expect(numbersShown('search.row').slice(0, 3)).toEqual([45, 450, 451]);
  });

  test('check 4: "senor" finds a title with "Señor"', async () => {
    const hymn = hymns.find(({title}) => title.startsWith('Señor'));
    await launch();
    await search('senor');
    expect(screen.getByTestId(`search.row.${hymn.number}`)).toHaveTextContent(
      hymn.title,
      {exact: false},
    );
  });

  test('check 5: the chorus follows each stanza, and the size cycles and is kept', async () => {
    const hymn = hymns.find(each => each.stanzas.length === 3 && each.chorus);
    const firstLine = () =>
      within(screen.getByTestId('hymn.stanza.1')).getByText(hymn.firstLine);
    await launch();
    await openHymn(hymn.number);

    const parts = screen.getAllByTestId(/^hymn\.(stanza|chorus)/);
    expect(parts.map(part => part.props.testID)).toEqual(
      [1, 2, 3].flatMap(i => [`hymn.stanza.${i}`, `hymn.chorus.${i}`]),
    );
    expect(parts[5]).toHaveTextContent(`Coro${hymn.chorus.replace(/\n/g, '')}`);

    for (const points of [23, 28, 16, 19, 23]) {
      await tap('hymn.fontSize');
      expect(firstLine()).toHaveStyle({
        fontSize: points,
        lineHeight: points * 1.4,
      });
    }
    await relaunch();
    await openHymn(hymn.number);
    expect(firstLine()).toHaveStyle({fontSize: 23});
  });
}
