import {mergeNote} from '../../logic/mergeNote.js';

const ES = '(Lo que sigue es de una copia)';
const EN = '(What follows is from a copy)';

test.each([
  ['another text', 'En Sol', 'En Re', 'En Re'],
  ['a longer line', 'En Sol', 'En Sol mayor', 'En Sol mayor'],
  ['a shorter line', 'No repetir', 'repetir', 'repetir'],
  ['two new paragraphs', 'b\n\nd', 'a\n\nb\n\n\nc', 'a\n\nc'],
  [
    'a paragraph that shares a line',
    'Estrofa\nG C',
    'Coro\n G C',
    'Coro\n G C',
  ],
  ['text from a third device', 'a', `b\n\n${EN}\na\n\nc`, 'b\n\nc'],
  ['a line like the mark', 'a', '(Coro)', '(Coro)'],
])('%s is added under the mark', (_, mine, theirs, added) => {
  expect(mergeNote(mine, theirs, 'es')).toBe(`${mine}\n\n${ES}\n${added}`);
  expect(mergeNote(mine, theirs, 'en')).toBe(`${mine}\n\n${EN}\n${added}`);
});

test.each([
  ['spacing and line ends', 'a\nb\n\nc', ' a \r\nb\r\n\r\nc\r\n'],
  ['how an accent is encoded', 'Más', 'Ma\u0301s'],
  ['the order of paragraphs', 'a\n\nb', 'b\n\na'],
  ['lines added on the device', 'a\nb\nc', 'a\nb'],
  ['the mark, in either language', `a\n\n${ES}\nb`, `b\n\n${EN}\na`],
])('a copy that differs only in %s adds nothing', (_, mine, theirs) => {
  expect(mergeNote(mine, theirs, 'es')).toBe(mine);
});

test("where the device has no note to see, the copy's arrives as it is", () => {
  expect(mergeNote('\u200b', ' a\n\n\nb', 'es')).toBe(' a\n\n\nb');
});
