import { MAX_POINTS_PER_MARK } from './limits';
import { createMark, createMarkPath, fitSize } from './marks';

const SIZE = { width: 400, height: 200 };

const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

describe('createMark', () => {
  it('stores an arrow as the fractions of its first and last touch', () => {
    const mark = createMark('arrow', toPoints([40, 20], [90, 150], [200, 100]), SIZE);

    expect(mark).toEqual({ kind: 'arrow', points: toPoints([0.1, 0.1], [0.5, 0.5]) });
  });

  it('clamps a drag that leaves the photo', () => {
    const mark = createMark('circle', toPoints([-30, 100], [900, 900]), SIZE);

    expect(mark.points).toEqual(toPoints([0, 0.5], [1, 1]));
  });

  it.each([[[]], [toPoints([5, 5])], [toPoints([5, 5], [7, 6])]])(
    'ignores the tap %j',
    (touches) => {
      expect(createMark('freehand', touches, SIZE)).toBeNull();
    },
  );

  it('keeps a freehand loop that ends where it began', () => {
    const mark = createMark('freehand', toPoints([40, 20], [200, 100], [40, 20]), SIZE);

    expect(mark.points).toHaveLength(3);
  });

  it('reduces a long freehand stroke to the point limit and keeps both ends', () => {
    const touches = Array.from({ length: 1001 }, (_, index) => ({ x: index * 0.4, y: 100 }));

    const { points } = createMark('freehand', touches, SIZE);

    expect(points).toHaveLength(MAX_POINTS_PER_MARK);
    expect([points[0].x, points.at(-1).x]).toEqual([0, 1]);
  });
});

describe('createMarkPath', () => {
  it('puts the arrow head at the last point', () => {
    const path = createMarkPath({ kind: 'arrow', points: toPoints([0, 0.5], [1, 0.5]) }, SIZE);

    expect(path).toBe('M0.0 100.0L400.0 100.0M378.8 111.3L400.0 100.0L378.8 88.7');
  });

  it('inscribes a circle in the rectangle of its two points', () => {
    const path = createMarkPath({ kind: 'circle', points: toPoints([0.5, 1], [0, 0.5]) }, SIZE);

    expect(path).toBe('M200.0 150.0A100.0 50.0 0 0 1 0.0 150.0A100.0 50.0 0 0 1 200.0 150.0Z');
  });

  it('joins all points of a freehand mark', () => {
    const points = toPoints([0, 0], [0.5, 1], [1, 0]);

    expect(createMarkPath({ kind: 'freehand', points }, SIZE)).toBe(
      'M0.0 0.0L200.0 200.0L400.0 0.0',
    );
  });
});

it('fits a portrait photo into landscape bounds', () => {
  expect(fitSize({ width: 1200, height: 1600 }, SIZE)).toEqual({ width: 150, height: 200 });
});
