export const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isString = value => typeof value === 'string';

export const isText = value => isString(value) && value.trim() !== '';

export const isHymnNumber = value => Number.isSafeInteger(value) && value > 0;

export const asList = value => (Array.isArray(value) ? value : []);

export const isListOf = (value, isItem) =>
  Array.isArray(value) && value.every(isItem);

/** Whether all that `part` holds is in `whole`, unaltered and in the same place. */
export const isWithin = (part, whole) =>
  part !== whole && typeof part === 'object' && part !== null
    ? (Array.isArray(part) ? Array.isArray(whole) : isObject(whole)) &&
      Object.keys(part).every(key => isWithin(part[key], whole[key]))
    : part === whole;
