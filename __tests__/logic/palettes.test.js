import {PALETTES} from '../../styles/palettes.js';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const GROUNDS = {
  ink: ['bar', 'page', 'card'],
  deepAccent: ['bar', 'page', 'card'],
  softInk: ['page', 'card'],
  danger: ['page', 'card'],
  accent: ['card'],
  echoInk: ['card'],
  onAccent: ['accent', 'danger'],
};

describe.each(Object.keys(PALETTES))('in the %s palette', name => {
  test.each(Object.entries(GROUNDS))('%s reads on %j', (text, grounds) => {
    for (const ground of grounds) {
      const pair = [text, ground].map(key => luminance(PALETTES[name][key]));
      expect(Math.max(...pair) / Math.min(...pair)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
