// `routes` is the stack of pages, the tabs first, each as `{name, params}`.

const isHymn = route => route.name === 'hymn';

/** The pages beneath any hymn. What lies over a hymn belongs to it. */
export function beneathHymns(routes) {
  const first = routes.findIndex(isHymn);
  return first < 0 ? routes : routes.slice(0, first);
}

/**
 * The pages to keep beneath a hymn from the number pad. It takes the place of the
 * hymn showing, except that a list's hymn stays, for Back to return to.
 */
export function beneathDialled(routes, {number, list}) {
  const interrupted = routes
    .filter(route => isHymn(route) && route.params.list)
    .slice(-1)
    .filter(({params}) => params.list !== list || params.number !== number);
  return [...beneathHymns(routes), ...interrupted];
}
