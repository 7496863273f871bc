import {screen, within} from '@testing-library/react-native';

import {getHymn} from '../../data/hymnal/book';
import {launch, openHymn, tap, type} from '../../jest/app';
import {phone} from '../../jest/phone';

const parts = () =>
  screen
    .getAllByTestId(/^hymn\.(stanza|chorus)/)
    .map(part => part.props.testID.slice('hymn.'.length));

beforeEach(launch);

test('three "Coro" blocks in italics, then none in a hymn without a chorus', async () => {
  await openHymn(1);
  expect(screen.getAllByText('Coro')).toHaveLength(3);
  expect(screen.getAllByText(getHymn(1).chorus.split('\n')[0])[0]).toHaveStyle({
    fontStyle: 'italic',
  });
  await tap('nav.back');
  await openHymn(4);
  expect(screen.queryByText('Coro')).toBeNull();
});

test('a chorus sung first comes before stanza 1', async () => {
  await openHymn(5);
  expect(parts().slice(0, 3)).toEqual(['chorus.1', 'stanza.1', 'chorus.2']);
});

test('a different final chorus takes the place of the usual one', async () => {
  const {chorus, chorusAfter} = getHymn(6);
  await openHymn(6);
  const textOf = lines => `Coro${lines.replace(/\n/g, '')}`;
  expect(screen.getByTestId('hymn.chorus.2')).toHaveTextContent(textOf(chorus));
  expect(screen.getByTestId('hymn.chorus.3')).toHaveTextContent(
    textOf(chorusAfter[3]),
  );
});

test('credits show, and a hymn without them has no heading for them', async () => {
  await openHymn(1);
  expect(
    within(screen.getByTestId('hymn.credits')).getByText('Tune: Olivar'),
  ).toBeVisible();
  await tap('nav.back');
  await openHymn(4);
  expect(screen.queryByText('Credits')).toBeNull();
});

test('the screen is held awake on a hymn, and released on leaving it', async () => {
  expect(phone.isScreenHeldAwake).toBe(false);
  await openHymn(1);
  expect(phone.isScreenHeldAwake).toBe(true);
  await tap('nav.back', 'tab.home');
  expect(phone.isScreenHeldAwake).toBe(false);
});

test('the font icon and Settings change the same size', async () => {
  await openHymn(1);
  await tap('hymn.fontSize', 'nav.back', 'tab.settings');
  expect(screen.getByRole('radio', {name: 'L'})).toBeChecked();
  await tap('settings.fontSize.S');
  await openHymn(1);
  expect(screen.getByTestId('hymn.fontSize')).toHaveTextContent(/Text S$/);
});

test("a note's preview skips blank lines", async () => {
  await openHymn(1);
  await tap('hymn.note');
  await type('note.input', '\nEn Sol\n \n\nSin prisa');
  await tap('note.save');
  expect(screen.getByText(/En Sol/).props.children).toBe('En Sol\nSin prisa');
});

test('each kind of phone is asked to balance a wrapped line', async () => {
  await openHymn(4);
  const [line] = getHymn(4).stanzas[1].split('\n');
  expect(screen.getByText(line).props).toMatchObject({
    lineBreakStrategyIOS: 'push-out',
    textBreakStrategy: 'balanced',
  });
});
