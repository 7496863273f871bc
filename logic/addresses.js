// A hymn's address is a fragment, so that any static host serves it with no rules.

/** The number in an address such as `#/himno/45`, or null. */
export function hymnInAddress(address) {
  // A message's full stop or bracket can stick to the end of a link.
  const match = /^#\/himno\/(\d+)/i.exec(address);
  return match && Number(match[1]);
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
    address = name === 'hymn' ? `#/himno/${params.number}` : address;
    return address;
  });
}
