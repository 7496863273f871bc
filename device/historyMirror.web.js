/**
 * Keeps one entry in the browser's history for each of `getAddresses()`.
 *
 * Calls `goBack(steps)` for the browser's Back, and `open(address, {isReturn})`
 * for an address that arrives. A reload or Forward is a return to it. Gives
 * `update()`, to call when the addresses may have changed, and `stop()`.
 *
 * One spare entry, pushed again after each Back, would be simpler. But Chrome's
 * Back skips entries that were pushed with no tap, and so would leave the site.
 */
export function mirrorInHistory({getAddresses, goBack, open}) {
  let depth = -1;
  let isRewinding = false;
  let timer;

  const urlOf = address => location.pathname + location.search + address;

  function mirror() {
    const addresses = getAddresses();
    const wanted = addresses.length - 1;
    if (depth > wanted) {
      isRewinding = true;
      history.go(wanted - depth);
      return;
    }
    if (history.state?.depth !== depth || location.hash !== addresses[depth]) {
      history.replaceState({depth}, '', urlOf(addresses[depth]));
    }
    while (depth < wanted) {
      depth += 1;
      history.pushState({depth}, '', urlOf(addresses[depth]));
    }
  }

  // A sheet that closes as a page opens is one change, not two.
  function update() {
    clearTimeout(timer);
    timer = setTimeout(() => isRewinding || mirror());
  }

  function arrive() {
    const before = depth;
    // An entry with no state is new: the first visit, or a link in this window.
    depth = history.state?.depth ?? before + 1;
    if (isRewinding) {
      isRewinding = false;
    } else if (depth < before) {
      goBack(before - depth);
    } else {
      open(location.hash, {isReturn: history.state !== null});
    }
    update();
  }

  arrive();
  window.addEventListener('popstate', arrive);
  return {
    update,
    stop() {
      clearTimeout(timer);
      window.removeEventListener('popstate', arrive);
    },
  };
}
