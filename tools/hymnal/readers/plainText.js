import {cleanLine} from '../cleanText.js';
import {readText} from '../files.js';
import {readHymnBody} from './plainTextHymn.js';

const HEADING = /^##(?!#) ?(.*)$/;
const NUMBER_AND_TITLE = /^(\d+)\.(?!\d) ?(.*)$/;
const END_OF_HYMN = /^-{3,}$/;

// Each heading with the lines under it. Lines outside any hymn have no heading.
function sectionsOf(file) {
  const sections = [{lines: []}];
  readText(file)
    .split('\n')
    .forEach((typed, index) => {
      const line = {text: cleanLine(typed), place: {file, line: index + 1}};
      if (HEADING.test(line.text)) {
        sections.push({heading: line, lines: []});
      } else if (END_OF_HYMN.test(line.text)) {
        sections.push({lines: []});
      } else {
        sections.at(-1).lines.push(line);
      }
    });
  return sections;
}

function readSection({heading, lines}, report) {
  if (!heading) {
    const stray = lines.find(line => line.text);
    if (stray) {
      report.problem(
        stray.place,
        'this text belongs to no hymn; a hymn starts like "## 45. Título"',
      );
    }
    return [];
  }

  const {place, text} = heading;
  const body = readHymnBody(lines, report);
  const [, number, title] = NUMBER_AND_TITLE.exec(HEADING.exec(text)[1]) ?? [];
  if (!number) {
    report.problem(
      place,
      `"${text}" needs a whole number and a title, like "## 45. Título"`,
    );
    return [];
  }
  return [{place, number: Number(number), title, ...body}];
}

/** Reads a book typed as text into a draft. docs/hymnbooks.md has the format. */
export function readPlainText(file, report) {
  return {
    place: {file, line: 1},
    hymns: sectionsOf(file).flatMap(section => readSection(section, report)),
  };
}
