// Jest lays nothing out, so the second tap goes to every control that could be
// under the finger. It arrives late, as on a busy phone, with its own time.
import {picker} from '../../jest/native/picker';

import fs from 'node:fs';

import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import {isEqual, uniqBy} from 'es-toolkit';
import {Linking, ScrollView, TextInput, View} from 'react-native';

import {launch, numbersShown, tap, type, wait} from '../../jest/app';
import {disk} from '../../jest/disk';
import {notifications, shareSheet} from '../../jest/native';
import {
  isRepeatable,
  kindOf,
  PHONE_SCENES,
  SAVED,
  walkTo,
} from '../../e2e/support/ways';
import {HomePage} from '../../pages/Home/HomePage';

global.__LICENCES__ = JSON.stringify([
  {name: 'Literata', licence: 'OFL', text: '…'},
]);

const STANZA_HEIGHT = 500;

async function readOnTo(stanza) {
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    offsetHeight: STANZA_HEIGHT,
  });
  Object.defineProperty(View.prototype, 'offsetTop', {
    configurable: true,
    get() {
      return (this.props.testID.split('.').pop() - 1) * STANZA_HEIGHT;
    },
  });
  fireEvent.scroll(screen.getByTestId('hymn.lyrics'), {
    nativeEvent: {
      contentOffset: {y: (stanza - 1) * STANZA_HEIGHT},
      contentSize: {height: 10 * STANZA_HEIGHT},
      layoutMeasurement: {height: STANZA_HEIGHT},
    },
  });
  await wait();
  expect(JSON.stringify(disk.get('history'))).toContain('stanza');
}

const drawTextField = TextInput.prototype.render;

const user = {
  tap,
  type,
  readOnTo,
  waitFor: testID => screen.getByTestId(testID),
  waitForRows: (prefix, rows) => expect(numbersShown(prefix)).toEqual(rows),
  showOptions: number =>
    fireEvent(screen.getByTestId(`home.recent.card.${number}`), 'longPress'),
  openList(address) {
    const {navigation} = screen.UNSAFE_getByType(HomePage).props;
    act(() => navigation.navigate('theme', {address}));
    return wait();
  },
  failToWriteNotes() {
    disk.beforeWrite = disk.fail;
  },
  breakTextFields() {
    TextInput.prototype.render = null;
    console.error.mockImplementation(() => {});
  },
  denyNotifications() {
    notifications.prompt = async () => 'denied';
  },
  pickCopy(file) {
    picker.choice = fs.readFileSync(file);
    return tap('settings.restore');
  },
};

const nameOf = ({props}) => props.testID ?? `${props.accessibilityLabel}`;
const isEnabled = ({props}) => props.onStartShouldSetResponder();

/** What can be pressed on the sheet, or else on the page. */
function controlsInFront() {
  const [sheet] = screen.UNSAFE_queryAllByType('Modal');
  return (sheet ?? screen.root)
    .findAll(node => node.type === 'View' && node.props.onClick)
    .filter(control => !isHiddenFromAccessibility(control));
}

const outcome = () => ({
  shown: JSON.stringify(screen.toJSON(), [
    ...['props', 'children', 'testID', 'value', 'aria-hidden'],
    ...['accessibilityLabel', 'accessibilityState', 'checked', 'selected'],
  ]),
  stored: disk.contents(),
  exits: [shareSheet.shown.length, Linking.openSettings.mock.calls.length],
});

/** A touch as a phone reports it, always at the same spot. */
function touch(control, timestamp) {
  const point = {pageX: 100, pageY: 100, timestamp};
  const event = {
    currentTarget: {measure() {}},
    nativeEvent: {...point, changedTouches: [point]},
    persist() {},
  };
  const {onResponderGrant, onResponderRelease} = control.props;
  onResponderGrant(event);
  onResponderRelease(event);
}

async function launchAt(scene) {
  await disk.reset();
  picker.reset();
  notifications.reset();
  TextInput.prototype.render = drawTextField;
  await launch(SAVED);
  await walkTo(user, scene);
}

let uptime = 0;

test.each(PHONE_SCENES)(
  'the second half of a double tap does nothing on %s',
  async scene => {
    await launchAt(scene);
    const names = controlsInFront()
      .filter(isEnabled)
      .map(nameOf)
      // Between them, these two lead to every tab.
      .filter(
        name =>
          !name.startsWith('tab.') || ['Home', 'Favorites'].includes(scene),
      );
    expect(names).not.toEqual([]);

    for (const [turn, name] of uniqBy(names, kindOf).entries()) {
      if (turn > 0) {
        screen.unmount();
        await launchAt(scene);
      }
      const before = controlsInFront();
      const tapped = before.find(control => nameOf(control) === name);
      const untouched = outcome();
      const start = (uptime += 60000);
      await act(async () => touch(tapped, start));
      await wait();
      const afterOne = outcome();

      const inFront = controlsInFront();
      const mayBeUnderFinger = control =>
        control === tapped ||
        !before.includes(control) ||
        !inFront.includes(tapped);
      const targets = inFront.filter(isEnabled).filter(mayBeUnderFinger);
      await act(async () =>
        targets.forEach(control => touch(control, start + 400)),
      );
      await wait();

      expect({name, counted: !isEqual(outcome(), afterOne)}).toEqual({
        name,
        counted: isRepeatable(name) && !isEqual(untouched, afterOne),
      });
    }
  },
);
