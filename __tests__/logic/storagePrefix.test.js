const OURS = '{"version":1,"data":[{"hymnNumber":2}]}';
const THEIRS = '["sermon-12"]';

/** Opens the app in `folder`, on a host whose storage is the object `stored`. */
function prefixIn(folder, stored, overrides) {
  global.location = {href: `https://iglesia.example${folder}#/himno/4`};
  global.localStorage = Object.setPrototypeOf(stored, {
    getItem: key => stored[key] ?? null,
    setItem: (key, text) => (stored[key] = text),
    ...overrides,
  });
  jest.resetModules();
  return require('../../device/storagePrefix.web').STORAGE_PREFIX;
}

describe.each(['/', '/himnario/'])('in %s', folder => {
  test.each([
    ['an empty host', {}],
    ["another page's values", {favorites: THEIRS, settings: '{"version":1}'}],
    ["another page's envelope", {sermons: OURS}],
    ["another book's plain keys", {firstFolder: '/coros/', favorites: OURS}],
    ["another book's own keys", {'/coros/favorites': OURS}],
  ])('a new install beside %s takes no plain key', (_, before) => {
    const stored = {...before};
    expect(prefixIn(folder, stored)).toBe(folder);
    expect({...stored}).toEqual(before);
  });

  test("version 2's first folder keeps its plain keys", () => {
    expect(prefixIn(folder, {firstFolder: folder})).toBe('');
  });

  test.each(['favorites', 'notes.12'])(
    "version 1's %s goes to the first folder that is opened, and to no other",
    key => {
      const stored = {[key]: OURS, history: THEIRS, '/coros/items': OURS};
      expect(prefixIn(folder, stored)).toBe('');
      expect(prefixIn('/salmos/', stored)).toBe('/salmos/');
      expect(prefixIn(folder, stored)).toBe('');
    },
  );

  test("version 1's data is found on a full disk too", () => {
    const setItem = () => {
      throw new Error('QuotaExceededError');
    };
    expect(prefixIn(folder, {favorites: OURS}, {setItem})).toBe('');
  });

  test('an install keeps its own keys when a plain one appears later', () => {
    const stored = {[`${folder}history`]: OURS, favorites: OURS};
    expect(prefixIn(folder, stored)).toBe(folder);
  });
});
