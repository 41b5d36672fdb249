import { MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_VIEW_BOX } from '@/models/signature';

export interface Point {
  x: number;
  y: number;
}

const MIN_SIGNATURE_POINT_COUNT = 4;

function formatPoint({ x, y }: Point, padWidth: number): string {
  const scale = SIGNATURE_VIEW_BOX.width / padWidth;
  const clamp = (value: number, max: number) =>
    Math.round(Math.min(Math.max(value * scale, 0), max) * 10) / 10;
  return `${clamp(x, SIGNATURE_VIEW_BOX.width)} ${clamp(y, SIGNATURE_VIEW_BOX.height)}`;
}

function appendCommand(path: string, command: string): string {
  return path.length + command.length > MAX_SIGNATURE_PATH_LENGTH ? path : path + command;
}

/** `point` is in the coordinates of a pad that is `padWidth` wide. A tap leaves a dot. */
export function startStroke(path: string, point: Point, padWidth: number): string {
  const position = formatPoint(point, padWidth);
  return appendCommand(path, `M${position}L${position}`);
}

/** Curves through the midpoints between touches, which hides their coarse sampling. */
export function extendStroke(
  path: string,
  previous: Point,
  point: Point,
  padWidth: number,
): string {
  if (path === '') return startStroke(path, point, padWidth);
  const midpoint = { x: (previous.x + point.x) / 2, y: (previous.y + point.y) / 2 };
  return appendCommand(
    path,
    `Q${formatPoint(previous, padWidth)} ${formatPoint(midpoint, padWidth)}`,
  );
}

/** False for an empty pad and for an accidental touch. */
export function isSignatureDrawn(path: string): boolean {
  return path.split('Q').length > MIN_SIGNATURE_POINT_COUNT;
}
