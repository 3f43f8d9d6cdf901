import type { Mark, MarkPoint } from '../api/types';
import { MAX_POINTS_PER_MARK } from './limits';

export type MarkKind = Mark['kind'];

export interface Size {
  width: number;
  height: number;
}

/** Fractions of the photo's long edge. */
const STROKE_WIDTH = 0.012;
const ARROW_HEAD_LENGTH = 0.06;

const ARROW_HEAD_ANGLE = (28 * Math.PI) / 180;
/** In screen points. A shorter drag is an accidental tap. */
const MIN_DRAG_DISTANCE = 8;

const getLongEdge = ({ width, height }: Size): number => Math.max(width, height);
const getDistance = (from: MarkPoint, to: MarkPoint): number =>
  Math.hypot(to.x - from.x, to.y - from.y);
const formatPoint = ({ x, y }: MarkPoint): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

export function getStrokeWidth(size: Size): number {
  return getLongEdge(size) * STROKE_WIDTH;
}

/** Returns the largest size with the aspect ratio of `content` that fits into `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

function createPolylinePath(points: MarkPoint[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

function createArrowPath(tail: MarkPoint, tip: MarkPoint, size: Size): string {
  const length = Math.min(getLongEdge(size) * ARROW_HEAD_LENGTH, getDistance(tail, tip) / 2);
  const direction = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const getBarbEnd = (angle: number): MarkPoint => ({
    x: tip.x + length * Math.cos(direction + angle),
    y: tip.y + length * Math.sin(direction + angle),
  });
  const head = [getBarbEnd(-ARROW_HEAD_ANGLE), tip, getBarbEnd(ARROW_HEAD_ANGLE)];
  return createPolylinePath([tail, tip]) + createPolylinePath(head);
}

function createEllipsePath(corner: MarkPoint, opposite: MarkPoint): string {
  const y = (corner.y + opposite.y) / 2;
  const radii = { x: Math.abs(opposite.x - corner.x) / 2, y: Math.abs(opposite.y - corner.y) / 2 };
  const createArc = (x: number): string => `A${formatPoint(radii)} 0 0 1 ${formatPoint({ x, y })}`;
  return `M${formatPoint({ x: corner.x, y })}${createArc(opposite.x)}${createArc(corner.x)}Z`;
}

/** Returns the SVG path data of `mark` on a photo of `size`. */
export function createMarkPath(mark: Mark, size: Size): string {
  const points = mark.points.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return '';
  if (mark.kind === 'arrow') return createArrowPath(first, last, size);
  if (mark.kind === 'circle') return createEllipsePath(first, last);
  return createPolylinePath(points);
}

function toFraction(position: number, length: number): number {
  return Number(Math.min(1, Math.max(0, position / length)).toFixed(4));
}

/** Keeps at most `maxCount` evenly spaced points, including the first and the last. */
function samplePoints(points: MarkPoint[], maxCount: number): MarkPoint[] {
  const step = Math.max(1, (points.length - 1) / (maxCount - 1));
  const indexes = new Set(Array.from({ length: maxCount }, (_, index) => Math.round(index * step)));
  return points.filter((_, index) => indexes.has(index));
}

/**
 * Converts the touch positions of one drag, on a photo displayed at `size`, to a mark within the
 * API's limits. Returns null when the drag is too short to be visible.
 */
export function createMark(kind: MarkKind, touches: MarkPoint[], size: Size): Mark | null {
  const points = samplePoints(touches, kind === 'freehand' ? MAX_POINTS_PER_MARK : 2);
  const [first] = points;
  if (!first || points.every((point) => getDistance(first, point) < MIN_DRAG_DISTANCE)) return null;
  return {
    kind,
    points: points.map(({ x, y }) => ({
      x: toFraction(x, size.width),
      y: toFraction(y, size.height),
    })),
  };
}
