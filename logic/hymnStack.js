// `routes` is the stack of pages, the tabs first, each as `{name, params}`.
import {hymnAddress} from './addresses.js';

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

/**
 * An address for Home, and one for each thing over it that Back would close:
 * another tab, each page and a sheet. What covers a hymn has that hymn's.
 */
export function addressesOf({routes: [tabs, ...pages]}, hasSheet) {
  const layers = [
    {},
    ...(tabs.state?.index > 0 ? [tabs] : []),
    ...pages,
    ...(hasSheet ? [{}] : []),
  ];
  let address = '';
  return layers.map(({name, params}) => {
    address = name === 'hymn' ? hymnAddress(params.number) : address;
    return address;
  });
}
