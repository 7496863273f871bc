import {render, screen} from '@testing-library/react-native';

import {hasRealBooks, realBook} from '../../e2e/support/books';
import {sungOrder} from '../../logic/hymnLayout';
import {SungPart} from '../../pages/Hymn/SungPart';

const textOf = node => node.children?.map(textOf).join('') ?? node;

(hasRealBooks ? test : test.skip).each([
  ['text/himnario-majestuoso.txt', 634],
  ['chordpro', 119],
  ['openlyrics', 18],
])('each hymn of %s is drawn with all of its lines', (source, count) => {
  const {hymns} = realBook(source);
  expect(hymns).toHaveLength(count);
  for (const hymn of hymns) {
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
});
