import {startOf} from './typedText.js';

export const LONGEST_NOTE = 5000;

/**
 * `after`, an edit of `before`, cut to the limit. Only what the edit put in is
 * cut, so a long paste in the middle of a note spares the note's end.
 */
export function withinNoteLimit(before, after) {
  const limit = Math.max(LONGEST_NOTE, before.length);
  if (after.length <= limit) {
    return after;
  }
  const [old, edited] = [[...before], [...after]];
  const editStart = old.findIndex((letter, index) => letter !== edited[index]);
  let end = '';
  while (editStart >= 0 && old.length > editStart) {
    const letter = old.pop();
    if (letter !== edited.pop()) {
      break;
    }
    end = letter + end;
  }
  return startOf(after, limit - end.length) + end;
}
