/**
 * Keeps one entry in the browser's history for each of `getLayers()`, under that
 * layer's `address`.
 *
 * Calls `goBack(steps)` for the browser's Back, `reopen(layer)` for each layer that
 * Forward passes, and `open(address)` for a link that arrives in this window. Gives
 * `update()`, to call when the layers may have changed, and `stop()`.
 *
 * One spare entry, pushed again after each Back, would be simpler. But Chrome's
 * Back skips entries that were pushed with no tap, and so would leave the site.
 */
export function mirrorInHistory({getLayers, goBack, reopen, open}) {
  // The layer of each entry, those that Back has left included.
  let entries = [];
  let depth = history.state?.depth ?? 0;
  let isRewinding = false;
  let timer;

  const urlOf = address => location.pathname + location.search + address;

  function mirror() {
    const layers = getLayers();
    const addresses = layers.map(({address}) => address);
    const wanted = layers.length - 1;
    entries = [...layers, ...entries.slice(layers.length)];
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
    // An entry with no state is new: a link in this window.
    depth = history.state?.depth ?? before + 1;
    const isOurOwnStep = isRewinding && history.state;
    isRewinding = false;
    if (isOurOwnStep) {
      return update();
    }
    if (depth < before) {
      // Entries past the last layer were only waiting to be rewound.
      goBack(Math.min(before, getLayers().length - 1) - depth);
    } else if (history.state && entries[depth]) {
      entries.slice(before + 1, depth + 1).forEach(reopen);
    } else {
      open(location.hash);
    }
    update();
  }

  update();
  window.addEventListener('popstate', arrive);
  return {
    update,
    stop() {
      clearTimeout(timer);
      window.removeEventListener('popstate', arrive);
    },
  };
}
