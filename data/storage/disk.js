import AsyncStorage from '@react-native-async-storage/async-storage';

import {STORAGE_PREFIX} from '../../device/storagePrefix';
import {Refusal} from '../../logic/refusal';
import {unwrap, wrap} from './envelope';

function failRead(cause) {
  throw new Refusal('storage.readFailed', cause);
}

const readText = key =>
  AsyncStorage.getItem(STORAGE_PREFIX + key).catch(failRead);

const writeText = (key, text) =>
  text === null
    ? AsyncStorage.removeItem(STORAGE_PREFIX + key)
    : AsyncStorage.setItem(STORAGE_PREFIX + key, text);

// The whole key must match, since in a browser other pages' keys lie among these.
async function keysLike(pattern) {
  const keys = await AsyncStorage.getAllKeys().catch(failRead);
  return keys
    .filter(key => key.startsWith(STORAGE_PREFIX))
    .map(key => key.slice(STORAGE_PREFIX.length))
    .filter(key => pattern.test(key));
}

/** The numbers of the hymns that have a note, in order. */
export async function readNotedNumbers() {
  const keys = await keysLike(/^notes\.\d+$/);
  return keys.map(key => Number(key.split('.')[1])).sort((a, b) => a - b);
}

/** The damaged texts that have been set aside, by their keys. */
export async function readSetAside() {
  const texts = {};
  for (const key of await keysLike(/^damaged\.\w+(\.\d+)+$/)) {
    texts[key] = await readText(key);
  }
  return texts;
}

async function setAside(record, text) {
  const prefix = `damaged.${record.key}.`;
  const kept = Object.entries(await readSetAside());
  if (!kept.some(([key, other]) => key.startsWith(prefix) && other === text)) {
    await writeText(prefix + Date.now(), text);
  }
}

/** Stores a record's value. Null removes it. */
export async function writeRecord(record, data) {
  await writeText(record.key, data === null ? null : wrap(record, data));
}

async function inspect(record) {
  const text = await readText(record.key);
  return text === null
    ? {value: record.empty}
    : {text, ...(await unwrap(record, text))};
}

const valueOf = async record => (await inspect(record)).value;

/**
 * Gives `{value, wasDamaged, isIrreplaceable}`. The user's damaged text is set
 * aside, and only then replaced by what could be salvaged. On a full disk it
 * stays where it is, and `isIrreplaceable` warns against writing over it.
 */
export async function readRecord(record) {
  const {text, value: salvaged, wasDamaged} = await inspect(record);
  if (!wasDamaged || !record.title) {
    return {value: salvaged};
  }
  const value = (await record.recover?.(salvaged, valueOf)) ?? salvaged;
  // The code that repairs may have been long in coming, and the key written since.
  if ((await readText(record.key)) !== text) {
    return readRecord(record);
  }
  try {
    await setAside(record, text);
    await writeRecord(record, value);
    return {value, wasDamaged};
  } catch {
    return {value, wasDamaged, isIrreplaceable: true};
  }
}
