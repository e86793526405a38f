import type { PitchMeasurement } from "@/types/pitchData";

const POINTS_PER_METER = 210;

// The league's zone for a batter 180 cm tall. Its data has no zone per batter.
const ZONE_HALF_WIDTH_METERS = 0.216;
const ZONE_BOTTOM_METERS = 0.486;
const ZONE_TOP_METERS = 0.963;
const ZONE_CENTER_METERS = (ZONE_BOTTOM_METERS + ZONE_TOP_METERS) / 2;

/** The least distance from a marker's center to the edge of the plot. */
export const PLOT_MARGIN = 16;
export const PLOT_SIZE = { width: 288, height: 248 };

export const ZONE_RECTANGLE = {
  ...projectLocation(-ZONE_HALF_WIDTH_METERS, ZONE_TOP_METERS),
  width: 2 * ZONE_HALF_WIDTH_METERS * POINTS_PER_METER,
  height: (ZONE_TOP_METERS - ZONE_BOTTOM_METERS) * POINTS_PER_METER,
};

export type PlotPosition = { x: number; y: number; isClamped: boolean };

/** Returns a pitch's position from the plot's top left corner. An outlier is moved to the edge. */
export function getPlotPosition({
  plate_x,
  plate_z,
}: Pick<PitchMeasurement, "plate_x" | "plate_z">): PlotPosition {
  const projected = projectLocation(plate_x, plate_z);
  const x = clampToPlot(projected.x, PLOT_SIZE.width);
  const y = clampToPlot(projected.y, PLOT_SIZE.height);
  return { x, y, isClamped: x !== projected.x || y !== projected.y };
}

/** The server's `plate_x` is already from the catcher's view: positive is to the right. */
function projectLocation(sideMeters: number, heightMeters: number): { x: number; y: number } {
  return {
    x: PLOT_SIZE.width / 2 + sideMeters * POINTS_PER_METER,
    y: PLOT_SIZE.height / 2 - (heightMeters - ZONE_CENTER_METERS) * POINTS_PER_METER,
  };
}

function clampToPlot(coordinate: number, length: number): number {
  return Math.min(Math.max(coordinate, PLOT_MARGIN), length - PLOT_MARGIN);
}
