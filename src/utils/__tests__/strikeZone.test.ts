import { getPlotPosition, PLOT_MARGIN, PLOT_SIZE, ZONE_RECTANGLE } from "../strikeZone";

test("the zone's high third-base corner is at the top left", () => {
  const { x, y } = getPlotPosition({ plate_x: -0.216, plate_z: 0.963 });

  expect(x).toBeCloseTo((PLOT_SIZE.width - ZONE_RECTANGLE.width) / 2);
  expect(y).toBeCloseTo(ZONE_RECTANGLE.y);
});

test("the zone's low first-base corner is at the bottom right", () => {
  const { x, y } = getPlotPosition({ plate_x: 0.216, plate_z: 0.486 });

  expect(x).toBeCloseTo(ZONE_RECTANGLE.x + ZONE_RECTANGLE.width);
  expect(y).toBeCloseTo(ZONE_RECTANGLE.y + ZONE_RECTANGLE.height);
});

test("a ball outside the zone but inside the plot is not clamped", () => {
  expect(getPlotPosition({ plate_x: 0.5, plate_z: 0.3 }).isClamped).toBe(false);
});

test.each([
  [{ plate_x: 0, plate_z: -0.4 }, { y: PLOT_SIZE.height - PLOT_MARGIN }],
  [{ plate_x: 0, plate_z: 2.1 }, { y: PLOT_MARGIN }],
  [{ plate_x: -1.2, plate_z: 0.7 }, { x: PLOT_MARGIN }],
  [{ plate_x: 1.2, plate_z: 0.7 }, { x: PLOT_SIZE.width - PLOT_MARGIN }],
])("the outlier %j is clamped to %j", (location, expectedEdge) => {
  expect(getPlotPosition(location)).toMatchObject({ ...expectedEdge, isClamped: true });
});
