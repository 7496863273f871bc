import {screen} from '@testing-library/react-native';

import {hymnOfTheDay} from '../../data/hymnal/book';
import {launch, recent, setAppState, tap, wait} from '../../jest/app';

const expectDaily = date => {
  const hymn = hymnOfTheDay(date);
  expect(screen.getByTestId('home.daily')).toHaveTextContent(
    `Hymn of the Day${hymn.number}Open${hymn.title}${hymn.stanzas[0].replace(/\n/g, '')}`,
  );
};

test.each(['home.daily', 'home.daily.open'])(
  '%s opens the hymn of the day, which reaches Recent',
  async testID => {
    const {number, title} = hymnOfTheDay(new Date());
    await launch();
    await tap(testID);
    expect(screen.getByTestId('hymn.header')).toHaveTextContent(number + title);
    await tap('nav.back');
    expect(recent()).toEqual([number]);
  },
);

test('the card changes at midnight while Home is open', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59));
  await launch();
  await wait(58000);
  expectDaily(new Date(2027, 0, 10));
  await wait(2000);
  expectDaily(new Date(2027, 0, 11));
});

test('the card changes on return to the app on a later day', async () => {
  await launch();
  await setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 17, 9, 0));
  await setAppState('active');
  expectDaily(new Date(2027, 0, 17));
});

test('Home says that the book is a sample', async () => {
  await launch();
  expect(screen.getByText(/This is a sample book/)).toBeVisible();
});
