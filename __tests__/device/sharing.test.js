// The real PDF and share adapters and their libraries' JavaScript, over fake
// native modules.
import fs from 'node:fs';

import {caches, printer, shareSheet, startOn, SYSTEMS} from '../../jest/native';

/** Resolves to what `job` gives or throws, once all its timers have run. */
async function outcomeOf(job) {
  const outcome = job.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}

describe.each(SYSTEMS)('on %s', os => {
  let createPdf;
  let sendPdf;
  let sendText;

  beforeEach(() => {
    startOn(os);
    ({createPdf} = require('../../device/pdf'));
    ({sendPdf, sendText} = require('../../device/share'));
  });

  test('a white A4 PDF reaches the share sheet, from the cache folder', async () => {
    await outcomeOf(createPdf('<p>Señor</p>', '45. Señor').then(sendPdf));
    expect(printer.jobs).toMatchObject([
      {width: 595, height: 842, bgColor: '#FFFFFF'},
    ]);
    const [{type, url, urls}] = shareSheet.shown;
    const file = caches.pathOf('pdf/45-senor.pdf');
    expect(type).toBe('application/pdf');
    expect(os === 'ios' ? urls : [url]).toEqual([`file://${file}`]);
    expect(fs.readFileSync(file, 'utf8')).toBe('<p>Señor</p>');
  });

  test.each([
    ['Yo', 'yo.pdf'],
    ['../¿Día 1/2?', 'dia-12.pdf'],
    ['🎵', 'himnario.pdf'],
  ])('the title %s gives the file %s', async (title, name) => {
    await outcomeOf(createPdf('<p>', title));
    expect(caches.namesIn('pdf')).toEqual([name]);
  });

  test('two PDFs at once take turns, and only the last is kept', async () => {
    const titles = ['Uno', 'Dos'];
    const paths = await outcomeOf(
      Promise.all(titles.map(title => createPdf('<p>', title))),
    );
    expect(paths).toHaveLength(2);
    expect(caches.namesIn('.')).toEqual(['pdf']);
    expect(caches.namesIn('pdf')).toEqual(['dos.pdf']);
  });

  test.each([
    ['never loads', 'timed out'],
    ['writes nothing', 'ENOENT'],
  ])('a job that %s rejects, and the next works', async (fault, message) => {
    printer.fault = fault;
    expect((await outcomeOf(createPdf('<p>', 'Uno'))).message).toMatch(message);
    printer.fault = null;
    await outcomeOf(createPdf('<p>', 'Dos'));
    expect(caches.namesIn('pdf')).toEqual(['dos.pdf']);
  });

  test('text reaches the share sheet, and dismissing it is no error', async () => {
    shareSheet.isDismissed = true;
    expect(await outcomeOf(sendText('45. Señor'))).toBeUndefined();
    expect(shareSheet.shown).toMatchObject([{message: '45. Señor'}]);
  });
});
