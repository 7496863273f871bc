// `routes` is the stack of pages, the tabs first, each as `{name, params}`.
import {hymnAddress} from './addresses.js';

const isHymn = route => route.name === 'hymn';

/** The pages beneath any hymn. What lies over a hymn belongs to it. */
export function beneathHymns(routes) {
  const first = routes.findIndex(isHymn);
  return first < 0 ? routes : routes.slice(0, first);
}

/** The list with which hymn `number` is open, if it is. */
export const openListOf = (routes, number) =>
  routes.find(route => isHymn(route) && route.params.number === number)?.params
    .list;

/**
 * The pages once a hymn is opened from the number pad. It is an interruption, and
 * takes the place of any other. The service's own hymn stays beneath, for Back to
 * return to, unless that is the one asked for.
 */
export function withDialled(routes, params) {
  const ofService = routes.findLast(
    route => isHymn(route) && route.params.list && !route.params.isInterruption,
  );
  const isInterruption = ofService?.params.number !== params.number;
  return [
    ...beneathHymns(routes),
    ...(ofService && isInterruption ? [ofService] : []),
    {name: 'hymn', params: {...params, isInterruption}},
  ];
}

/**
 * Home, and each thing over it that Back would close: another tab, each page and
 * a sheet. Each is `{address, name?, params?}`, and one that has no address of
 * its own has that of what it covers.
 */
export function layersOf({routes: [{state: tabs}, ...pages]}, hasSheet) {
  const layers = [
    {},
    ...(tabs?.index > 0 ? [tabs.routes[tabs.index]] : []),
    ...pages,
    ...(hasSheet ? [{}] : []),
  ];
  let address = '';
  return layers.map(({name, params}) => {
    address =
      name === 'hymn'
        ? hymnAddress(params.number)
        : (params?.address ?? address);
    return {address, name, params};
  });
}
