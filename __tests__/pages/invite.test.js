import {screen, waitFor} from '@testing-library/react-native';
import Share from 'react-native-share';

import {aboutBook} from '../../data/hymnal/book';
import {launch, tap} from '../../jest/app';

let mockAddress;
jest.mock('../../device/webAddress', () => ({
  get WEB_ADDRESS() {
    return mockAddress;
  },
}));

test('a phone shares a two-line invitation that ends in the link', async () => {
  mockAddress = 'https://example.org/himnario/';
  await launch();
  await tap('tab.settings', 'settings.invite');
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
  expect(Share.open.mock.lastCall[0].message.split('\n')).toEqual([
    expect.stringContaining(aboutBook.title),
    expect.stringMatching(/ https:\/\/example\.org\/himnario\/$/),
  ]);
});

test('with no web address, a phone’s Settings has no invitation, and leads with the notification', async () => {
  mockAddress = null;
  await launch();
  await tap('tab.settings');
  expect(screen.getAllByTestId(/^settings\./)[0].props.testID).toBe(
    'settings.notify',
  );
  expect(screen.queryByTestId('settings.invite')).toBeNull();
});
