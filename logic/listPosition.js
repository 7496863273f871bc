/**
 * Where hymn `number` stands in `numbers`, as `{position, previous, next}`.
 *
 * If it has left the list, it has no position, and its neighbours are those
 * around the gap that it left in `former`, the list as it last held the hymn.
 */
export function positionIn(numbers, number, former) {
  const index = numbers.indexOf(number);
  if (index >= 0) {
    return {
      position: index + 1,
      previous: numbers[index - 1],
      next: numbers[index + 1],
    };
  }
  const next = former
    .slice(former.indexOf(number) + 1)
    .find(other => numbers.includes(other));
  const gap = next ? numbers.indexOf(next) : numbers.length;
  return {previous: numbers[gap - 1], next};
}
