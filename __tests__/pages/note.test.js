import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {
  launch,
  openHymn,
  relaunch,
  setAppState,
  tap,
  tapText,
  type,
  wait,
} from '../../jest/app';
import {disk} from '../../jest/disk';
import {phone} from '../../jest/phone';
import {NotePage} from '../../pages/Note/NotePage';

const listen = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(async () => {
  listen.mockClear();
  await disk.put('notes.4', {body: 'En Sol', updatedAt: '2027-01-03'});
  await launch();
  await openHymn(4);
  await tap('hymn.note');
});

test("the system's back asks before discarding changes", async () => {
  await type('note.input', 'En Re');
  expect(screen.getByText('5 / 5000')).toBeVisible();
  act(() => listen.mock.calls.some(([, onBack]) => onBack()));
  await wait();
  await tapText('Discard');
  expect(screen.getByTestId('hymn.notePreview')).toHaveTextContent(/En Sol/);
});

test('Delete asks first, and coming back records no open', async () => {
  disk.writes = [];
  await tap('note.delete', 'confirm.no', 'note.delete', 'confirm.yes');
  expect(screen.getByTestId('hymn.note')).toHaveAccessibleName('Add a note');
  expect(disk.writes).toEqual(['notes.4']);
});

const input = () => screen.getByTestId('note.input');

async function reopenAfterKill() {
  // A killed app writes nothing as it goes.
  const left = disk.contents();
  screen.unmount();
  await wait();
  await disk.reset();
  await Promise.all(Object.entries(left).map(entry => disk.putText(...entry)));
  await launch();
  await openHymn(4);
  await tap('hymn.note');
}

test.each(['En Re', ''])(
  'the draft %j outlives the app, still unsaved',
  async draft => {
    fireEvent.changeText(input(), draft);
    await act(async () => phone.setAppState('background'));
    await wait(0);
    await reopenAfterKill();
    expect(input()).toHaveDisplayValue(draft);
    expect(screen.getByText(/has not been saved/)).toBeVisible();
    expect(disk.get('notes.4').body).toBe('En Sol');
    await tap('nav.back');
    expect(screen.getByText('Discard')).toBeVisible();
  },
);

test.each([
  ['saved', ['note.save'], 'En Re'],
  ['discarded', ['nav.back', 'confirm.yes'], 'En Sol'],
  ['deleted', ['note.delete', 'confirm.yes'], ''],
])('a draft goes once it is %s', async (_, taps, text) => {
  await type('note.input', 'En Re');
  await tap(...taps, 'hymn.note');
  expect(input()).toHaveDisplayValue(text);
  expect(disk.get('drafts.4')).toBeUndefined();
});

test('Save straight after typing leaves no draft behind', async () => {
  fireEvent.changeText(input(), 'En Re');
  await tap('note.save');
  expect(disk.get('notes.4').body).toBe('En Re');
  expect(disk.get('drafts.4')).toBeUndefined();
});

test('a hymn shows that it has a draft, which is then saved without a question', async () => {
  await type('note.input', 'En Re');
  await relaunch();
  await openHymn(4);
  expect(screen.getByTestId('hymn.notePreview')).toHaveTextContent(
    /unsaved draft.*En Sol/,
  );
  await tap('hymn.notePreview', 'note.save');
  expect(screen.queryByTestId('hymn.noteDraft')).toBeNull();
  expect(screen.getByTestId('hymn.notePreview')).toHaveTextContent(/En Re/);
});

test.each([
  ['note.save', 'En Re menor'],
  ['note.delete', undefined],
])('over a newer note, %s first shows that note', async (button, result) => {
  await type('note.input', 'En Re');
  await disk.put('notes.4', {body: 'Ofrenda', updatedAt: '2027-01-02'});
  await reopenAfterKill();
  await type('note.input', 'En Re menor');
  await reopenAfterKill();
  await tap(button);
  expect(screen.getByTestId('confirm')).toHaveTextContent(/Ofrenda/);
  expect(disk.get('notes.4').body).toBe('Ofrenda');
  await tap('confirm.yes');
  expect(disk.get('notes.4')?.body).toBe(result);
});

test('a note of only invisible characters is no note', async () => {
  await type('note.input', '\u200b\u3164');
  await tap('note.save');
  expect(disk.get('notes.4')).toBeUndefined();
  await disk.put('notes.4', {body: '\u200b', updatedAt: '2027-01-03'});
  await setAppState('active');
  expect(screen.queryByTestId('hymn.notePreview')).toBeNull();
});

test('a reset of the stack, as by a notification, asks nothing and keeps the draft', async () => {
  const {navigation} = screen.UNSAFE_getByType(NotePage).props;
  const routes = navigation.getState().routes.slice(0, -1);
  fireEvent.changeText(input(), 'En Re');
  act(() => navigation.reset({index: 1, routes}));
  await wait();
  await tap('hymn.note');
  expect(input()).toHaveDisplayValue('En Re');
});

test('a paste that is cut says so', async () => {
  await type('note.input', 'x'.repeat(5000));
  expect(screen.queryByRole('alert')).toBeNull();
  await type('note.input', 'y'.repeat(5001));
  expect(input()).toHaveDisplayValue('y'.repeat(5000));
  expect(screen.getByRole('alert')).toHaveTextContent(/was cut/);
});

test('the editor does not open over a note that could not be read', async () => {
  disk.beforeRead = key => key === 'notes.4' && disk.fail();
  await relaunch();
  await openHymn(4);
  await tap('notice.close', 'hymn.note');
  expect(screen.queryByTestId('note.input')).toBeNull();
  expect(screen.getByText(/Could not read/)).toBeVisible();
  disk.beforeRead = null;
  await setAppState('active');
  expect(input()).toHaveDisplayValue('En Sol');
});
