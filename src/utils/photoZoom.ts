type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** A scale around the frame's center, then a translation by `x` and `y` points. */
export type ZoomTransform = Point & { scale: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

const MAX_SCALE = 5;

/** Translates `transform` by `offset`, as far as the scaled content still covers `frame`. */
export function panTransform(
  { x, y, scale }: ZoomTransform,
  offset: Point,
  frame: Size,
): ZoomTransform {
  "worklet";
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    x: Math.min(Math.max(x + offset.x, -maxX), maxX),
    y: Math.min(Math.max(y + offset.y, -maxY), maxY),
    scale,
  };
}

/** Scales `transform` by `factor`, and keeps the content under `focalPoint` where it is. */
export function zoomTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  frame: Size,
): ZoomTransform {
  "worklet";
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (frame.width / 2 + transform.x - focalPoint.x) * growth,
    y: (frame.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return panTransform({ ...transform, scale }, offset, frame);
}
