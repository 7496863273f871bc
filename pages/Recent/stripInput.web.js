const DRAG_DISTANCE = 10;

const swallow = event => {
  event.preventDefault();
  event.stopPropagation();
};

/** Lets a mouse drag the strip as a finger does. A drag does not open a card. */
function followMouse({currentTarget: strip, clientX: startX}, onEnd) {
  const startLeft = strip.scrollLeft;
  const gesture = new AbortController();
  const {signal} = gesture;
  let isDragging = false;

  function move({clientX}) {
    isDragging ||= Math.abs(clientX - startX) > DRAG_DISTANCE;
    if (isDragging) {
      strip.scrollLeft = startLeft + startX - clientX;
    }
  }
  function end() {
    if (isDragging) {
      window.addEventListener('click', swallow, {capture: true, signal});
    }
    setTimeout(() => gesture.abort());
    onEnd();
  }
  // A press on the strip itself, and not on its content, is on the scroll bar.
  strip.firstChild.addEventListener('mousemove', move, {signal});
  window.addEventListener('mouseup', end, {signal});
}

export const stripInput = (hold, letGo) => ({
  onTouchStart: () => hold('touch'),
  onTouchEnd: () => letGo('touch'),
  onTouchCancel: () => letGo('touch'),
  onPointerDown(event) {
    if (event.pointerType === 'mouse' && event.button === 0) {
      hold('mouse');
      followMouse(event, () => letGo('mouse'));
    }
  },
});

export const optionsInput = showOptions => ({
  // A right click or the keyboard's menu key. A finger keeps the longer wait.
  onContextMenu(event) {
    event.preventDefault();
    if (event.nativeEvent.pointerType !== 'touch') {
      showOptions();
    }
  },
  onKeyDown({key}) {
    if (key === 'Delete' || key === 'Backspace') {
      showOptions();
    }
  },
});
