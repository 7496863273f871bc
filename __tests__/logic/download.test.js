import {fileOutlets} from '../../device/share.web';

const FILE = {
  name: 'a.json',
  bytes: new Uint8Array(1),
  type: 'application/json',
};
const android = view =>
  `Mozilla/5.0 (Linux; Android 10; K${view}) AppleWebKit/537.36 Chrome/130.0 Mobile Safari/537.36`;

function saveIn(userAgent, link) {
  Object.defineProperty(global, 'navigator', {
    configurable: true,
    value: {userAgent},
  });
  global.document = {createElement: () => link};
  return fileOutlets().save(FILE);
}

test('a browser downloads a file under its name', async () => {
  const link = {download: '', click: jest.fn()};
  expect(await saveIn(android(''), link)).toBe('downloaded');
  expect(link.download).toBe('a.json');
  expect(link.click).toHaveBeenCalled();
});

test.each([
  ["an Android app's", android('; wv'), {download: ''}],
  [
    "Facebook's",
    'Mozilla/5.0 (iPhone) Mobile/15E148 [FBAN/FBIOS]',
    {download: ''},
  ],
  ['an old', android(''), {}],
])('%s browser says that it cannot', async (_, userAgent, link) => {
  await expect(saveIn(userAgent, link)).rejects.toThrow('backup.noDownloads');
});
