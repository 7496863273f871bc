import {
  hymnAddress,
  hymnInAddress,
  isListAddress,
  listInAddress,
} from '../../../logic/addresses.js';
import {partAt} from '../../../logic/readingPlace.js';
import {addText, element, say} from './dom.js';
import {fetchHymn} from './pieces.js';

/**
 * Shows the hymn or the list in the address, and any hymn that is dialled. Gives
 * a function that ends this, and tells what the reader was doing.
 */
export function startReader(book) {
  const frame = element('frame');
  const header = element('header');
  const list = element('list');
  const lyrics = element('lyrics');
  const message = element('message');
  const field = element('number');
  let shown;
  let wanted;

  function tell(phrase, number) {
    message.textContent = phrase && say(phrase, number);
  }

  function draw(number, {title, markup}) {
    shown = number;
    header.textContent = '';
    addText(header, 'b', `${number} `);
    addText(header, 'span', title);
    lyrics.innerHTML = markup;
    frame.scrollTop = 0;
    if (!list.firstChild && hymnInAddress(location.hash) !== number) {
      history.replaceState(null, '', hymnAddress(number));
    }
  }

  function open(number) {
    wanted = number;
    tell('plain.fetching', number);
    fetchHymn(book, number, (hymn, whyNot) => {
      if (number !== wanted) {
        return;
      }
      tell(hymn ? '' : whyNot, number);
      if (hymn) {
        draw(number, hymn);
      }
      wanted = shown;
    });
  }

  function offer({name, hymnNumbers, problem}) {
    if (problem) {
      return tell(problem);
    }
    addText(list, 'h2', name);
    hymnNumbers.forEach(number => {
      addText(list, 'button', number).onclick = () => open(number);
    });
  }

  function followAddress() {
    list.textContent = '';
    tell('');
    if (isListAddress(location.hash)) {
      offer(listInAddress(location.hash));
    } else if (hymnInAddress(location.hash) !== null) {
      open(hymnInAddress(location.hash));
    }
  }

  field.form.onsubmit = event => {
    event.preventDefault();
    const numbers = field.value.match(/\d+/g);
    if (numbers?.length === 1) {
      field.value = '';
      // This also puts away the keyboard, which would cover the hymn.
      frame.focus();
      open(Number(numbers[0]));
    } else if (field.value) {
      tell('pad.hint');
    }
  };
  window.addEventListener('hashchange', followAddress);
  followAddress();

  function partBeingRead() {
    const tops = [].map.call(lyrics.children, part => part.offsetTop);
    return partAt(tops, {
      offset: frame.scrollTop,
      height: frame.clientHeight,
      pageHeight: frame.scrollHeight,
    });
  }

  return () => {
    const isTyping = field.value !== '' || document.activeElement === field;
    const digits = isTyping ? field.value : undefined;
    const part = wanted === shown ? partBeingRead() : undefined;
    const activity = {number: wanted, part, digits};
    // Lyrics that arrive after this must not change the app's address.
    wanted = undefined;
    window.removeEventListener('hashchange', followAddress);
    return activity;
  };
}
