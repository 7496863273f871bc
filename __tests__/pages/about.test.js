import {screen} from '@testing-library/react-native';

import {launch, tap, tapText} from '../../jest/app';
import {version} from '../../package.json';

test("About shows the version, and a library's licence in paragraphs", async () => {
  global.__LICENCES__ = JSON.stringify([
    {
      name: 'some-library 1.2.3',
      licence: 'MIT',
      text: 'Title\r\n\r\nA wrapped\r\n  line.\r\n',
    },
  ]);
  await launch();
  await tap('tab.settings', 'settings.about');
  expect(screen.getByText(version, {exact: false})).toBeVisible();
  await tapText('some-library 1.2.3');
  expect(screen.getByText('A wrapped line.')).toBeVisible();
});
