import {cleanLine} from './cleanText.js';

const NO_RIGHTS = /^(public domain|dominio público)\.?$/i;
const HYMNS_NOTICE = /^.* \(n\.º [\d, ]+\)$/gm;

/** Whether About has credits besides the notices of single hymns. */
export const hasOwnNotice = about =>
  /\S/.test(`${about?.credits ?? ''}`.replace(HYMNS_NOTICE, ''));

// A Hymn record has no field for a copyright notice, so About shows them.
function copyrightNotices(hymns) {
  const owned = hymns
    .filter(({copyright}) => copyright && !NO_RIGHTS.test(copyright))
    .sort((a, b) => a.number - b.number);
  return [...Map.groupBy(owned, hymn => hymn.copyright)].map(
    ([notice, group]) =>
      `${notice} (n.º ${group.map(hymn => hymn.number).join(', ')})`,
  );
}

/** What the About screen says of a draft book. */
export function aboutRecord({about, hymns}) {
  const notices = copyrightNotices(hymns);
  return {
    ...about,
    title: cleanLine(about.title),
    ...(notices.length > 0 && {
      credits: [about.credits, ...notices].filter(Boolean).join('\n'),
    }),
  };
}
