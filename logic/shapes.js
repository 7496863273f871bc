export const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isString = value => typeof value === 'string';

export const isText = value => isString(value) && value.trim() !== '';

export const isHymnNumber = value => Number.isSafeInteger(value) && value > 0;

export const isListOf = (value, isItem) =>
  Array.isArray(value) && value.every(isItem);
