const LEAST_PEEK = 0.3;
const MOST_PEEK = 0.7;

/**
 * The card width nearest to `wanted` at which the strip's far edge cuts through
 * a card, so that people can see that it scrolls.
 */
export function peekingCardWidth({wanted, room, gap}) {
  const fitting = Math.max(room / (wanted + gap), 1);
  const whole = Math.floor(fitting);
  const peek = Math.min(Math.max(fitting - whole, LEAST_PEEK), MOST_PEEK);
  return Math.floor((room - whole * gap) / (whole + peek));
}
