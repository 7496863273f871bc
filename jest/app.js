// Drives the whole app, through its real store and navigation.
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {App} from '../App';
import {disk} from './disk';
import {phone} from './phone';

/** Lets time pass: by default, enough for writes and screen transitions. */
export async function wait(ms = 1000) {
  // React renders only between steps, and what it renders starts more timers.
  const STEPS = 4;
  for (let step = 0; step < STEPS; step++) {
    await act(() => jest.advanceTimersByTimeAsync(ms / STEPS));
  }
}

/** Starts the app, after storing `saved`, an object of keys and values. */
export async function launch(saved = {}) {
  for (const [key, data] of Object.entries(saved)) {
    await disk.put(key, data);
  }
  render(<App />);
  await wait();
}

export async function relaunch() {
  screen.unmount();
  await launch();
}

export async function setAppState(state) {
  act(() => phone.setAppState(state));
  await wait();
}

export async function tap(...testIDs) {
  for (const testID of testIDs) {
    fireEvent.press(screen.getByTestId(testID));
    await wait();
  }
}

export async function tapText(text) {
  fireEvent.press(screen.getByText(text));
  await wait();
}

export async function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
  await wait();
}

export async function accessibilityAction(testID, actionName) {
  fireEvent(screen.getByTestId(testID), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await wait();
}

export async function search(query) {
  await tap('tab.search');
  await type('search.input', query);
}

export async function openHymn(number) {
  await search(String(number));
  await tap(`search.row.${number}`);
}

/** Opens and leaves each hymn in turn, then goes Home. */
export async function visit(...numbers) {
  for (const number of numbers) {
    await openHymn(number);
    await tap('nav.back');
  }
  await tap('tab.home');
}

/** The numbers that end the visible test ids starting with `prefix`, in order. */
export const numbersShown = (prefix, options) =>
  screen
    .queryAllByTestId(new RegExp(`^${prefix}\\.\\d+$`), options)
    .map(element => Number(element.props.testID.split('.').pop()));

export const recent = options => numbersShown('home.recent.card', options);

export const expectHymn = number =>
  expect(screen.getByTestId('hymn.header')).toHaveTextContent(
    new RegExp(`^${number}\\D`),
  );
