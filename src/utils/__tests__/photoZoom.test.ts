import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from "../photoZoom";

const FRAME = { width: 400, height: 800 };
const TOP_LEFT = { x: 0, y: 0 };

test("zooming keeps the content under the focal point", () => {
  expect(zoomTransform(IDENTITY_TRANSFORM, 2, { x: 100, y: 500 }, FRAME)).toEqual({
    x: 100,
    y: -100,
    scale: 2,
  });
});

test.each([
  [0.5, 1],
  [20, 5],
])("a factor of %d is limited to scale %d", (factor, expectedScale) => {
  expect(zoomTransform(IDENTITY_TRANSFORM, factor, TOP_LEFT, FRAME).scale).toBe(expectedScale);
});

test("panning stops at the content's edges", () => {
  expect(panTransform({ x: 0, y: 0, scale: 2 }, { x: 999, y: -999 }, FRAME)).toEqual({
    x: 200,
    y: -400,
    scale: 2,
  });
});
