/** Keeps small changes from looking dramatic: the axis spans at least this many points. */
const MINIMUM_SPAN = 10;

/** Returns a function from a value to a y coordinate between `top` and `bottom`. */
export function createTrendScale(
  values: number[],
  top: number,
  bottom: number,
): (value: number) => number {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const span = Math.max(maximum - minimum, MINIMUM_SPAN);
  const axisMinimum = (minimum + maximum - span) / 2;
  return (value) => bottom - ((value - axisMinimum) / span) * (bottom - top);
}

/** Builds an SVG path through `points`. A point whose `y` is null interrupts the line. */
export function buildLinePath(points: { x: number; y: number | null }[]): string {
  return points
    .flatMap(({ x, y }, index) => {
      if (y === null) return [];
      const isConnected = typeof points[index - 1]?.y === 'number';
      return `${isConnected ? 'L' : 'M'}${x} ${y}`;
    })
    .join(' ');
}
