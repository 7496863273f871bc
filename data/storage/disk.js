import AsyncStorage from '@react-native-async-storage/async-storage';

import {Refusal} from '../../logic/refusal';

// Android cannot read back a row over 2 MB, and a character takes up to 3 bytes.
const LONGEST_VALUE = 650000;

async function attempt(phrase, operation) {
  try {
    return await operation();
  } catch (cause) {
    throw new Refusal(phrase, cause);
  }
}

const versionOf = record => 1 + (record.upgrades?.length ?? 0);

/** The stored data in today's format, or undefined if it makes no sense. */
function unwrap(record, text) {
  let version, data;
  try {
    ({version, data} = JSON.parse(text));
  } catch {
    return undefined;
  }
  if (!Number.isInteger(version) || version < 1) {
    return undefined;
  }
  if (version > versionOf(record)) {
    throw new Refusal('storage.newer');
  }
  return (record.upgrades ?? [])
    .slice(version - 1)
    .reduce((older, upgrade) => upgrade(older), data);
}

/** Stores a record's value. Null removes it. */
export async function writeRecord(record, data) {
  if (data === null) {
    return attempt('storage.writeFailed', () =>
      AsyncStorage.removeItem(record.key),
    );
  }
  const text = JSON.stringify({version: versionOf(record), data});
  if (text.length > LONGEST_VALUE) {
    throw new Refusal('storage.tooLarge');
  }
  return attempt('storage.writeFailed', () =>
    AsyncStorage.setItem(record.key, text),
  );
}

/**
 * Gives `{value, wasDamaged}`. Damaged text is copied to another key, and only
 * then replaced by what could be salvaged, so it is reported once.
 */
export async function readRecord(record) {
  const text = await attempt('storage.readFailed', () =>
    AsyncStorage.getItem(record.key),
  );
  if (text === null) {
    return {value: record.empty, wasDamaged: false};
  }
  const data = unwrap(record, text);
  const value = record.salvage(data);
  const wasDamaged = !record.isIntact(data);
  if (wasDamaged) {
    await attempt('storage.readFailed', async () => {
      await AsyncStorage.setItem(`damaged.${record.key}.${Date.now()}`, text);
      await writeRecord(record, value);
    });
  }
  return {value, wasDamaged};
}
