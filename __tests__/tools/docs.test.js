import fs from 'node:fs';
import path from 'node:path';

import {ROOT} from '../../tools/paths.cjs';

const read = file => fs.readFileSync(path.join(ROOT, file), 'utf8');

const anchorsOf = file =>
  read(file)
    .match(/(?<=^#+ ).*/gm)
    .map(heading =>
      heading
        .toLowerCase()
        .replace(/[^\p{L}\d _-]/gu, '')
        .replaceAll(' ', '-'),
    );

const PAGES = [
  'README.md',
  'CHANGELOG.md',
  ...fs.readdirSync(path.join(ROOT, 'docs')).map(name => `docs/${name}`),
].filter(name => name.endsWith('.md'));

test.each(PAGES)(
  "%s links only to the project's real files and headings",
  page => {
    const links = read(page).match(/(?<=\]\()[^):]+(?=\))/g) ?? [];
    const broken = links.filter(link => {
      const [name, anchor] = link.split('#');
      const file = name ? path.join(path.dirname(page), name) : page;
      return (
        !fs.existsSync(path.join(ROOT, file)) ||
        (anchor && !anchorsOf(file).includes(anchor))
      );
    });
    expect(broken).toEqual([]);
  },
);
