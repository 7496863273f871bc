import AsyncStorage from '@react-native-async-storage/async-storage';

import {STORAGE_PREFIX} from '../../device/storagePrefix';
import {Refusal} from '../../logic/refusal';
import {unwrap, wrap} from './envelope';

const refusing = phrase => cause => {
  throw new Refusal(phrase, cause);
};
const failRead = refusing('storage.readFailed');
const failWrite = refusing('storage.writeFailed');

const readText = key =>
  AsyncStorage.getItem(STORAGE_PREFIX + key).catch(failRead);

const writeText = (key, text) =>
  text === null
    ? AsyncStorage.removeItem(STORAGE_PREFIX + key)
    : AsyncStorage.setItem(STORAGE_PREFIX + key, text);

async function keysUnder(prefix) {
  const keys = await AsyncStorage.getAllKeys().catch(failRead);
  return keys
    .filter(key => key.startsWith(STORAGE_PREFIX + prefix))
    .map(key => key.slice(STORAGE_PREFIX.length));
}

/** The numbers of the hymns that have a note, in order. */
export async function readNotedNumbers() {
  const keys = await keysUnder('notes.');
  return keys.map(key => Number(key.split('.')[1])).sort((a, b) => a - b);
}

/** The damaged texts that have been set aside, by their keys. */
export async function readSetAside(prefix = 'damaged.') {
  const texts = {};
  for (const key of await keysUnder(prefix)) {
    texts[key] = await readText(key);
  }
  return texts;
}

async function setAside(record, text) {
  const prefix = `damaged.${record.key}.`;
  if (!Object.values(await readSetAside(prefix)).includes(text)) {
    await writeText(prefix + Date.now(), text);
  }
}

/** Stores a record's value. Null removes it. */
export async function writeRecord(record, data) {
  const text = data === null ? null : wrap(record, data);
  await writeText(record.key, text).catch(failWrite);
}

/**
 * Gives `{value, wasDamaged, isOnlyCopy}`. The user's damaged text is set aside,
 * and only then replaced by what could be salvaged. On a full disk it stays
 * where it is, and `isOnlyCopy` warns against writing over it.
 */
export async function readRecord(record) {
  const text = await readText(record.key);
  if (text === null) {
    return {value: record.empty};
  }
  const {value, wasDamaged} = unwrap(record, text);
  if (!wasDamaged || !record.title) {
    return {value};
  }
  try {
    await setAside(record, text);
    await writeRecord(record, value);
    return {value, wasDamaged};
  } catch {
    return {value, wasDamaged, isOnlyCopy: true};
  }
}
