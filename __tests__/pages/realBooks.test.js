import {render, screen} from '@testing-library/react-native';

import {BOOKS, hasRealBooks} from '../../e2e/support/books';
import {sungOrder} from '../../logic/hymnLayout';
import {SungPart} from '../../pages/Hymn/SungPart';

const textOf = node => node.children?.map(textOf).join('') ?? node;

(hasRealBooks ? test : test.skip).each(['real', 'chordPro', 'openLyrics'])(
  'each hymn of the %s book is drawn with all of its lines',
  book => {
    for (const hymn of BOOKS[book]().hymns) {
      const parts = sungOrder(hymn);
      render(
        <>
          {parts.map((part, key) => (
            <SungPart key={key} part={part} size="M" views={[]} />
          ))}
        </>,
      );
      const drawn = [screen.toJSON()].flat();
      expect(drawn.map(({children}) => children.slice(1).map(textOf))).toEqual(
        parts.map(part => part.lines),
      );
      screen.unmount();
    }
  },
);
