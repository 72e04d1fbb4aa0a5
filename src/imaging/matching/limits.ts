/** Share of an exposure by which a dark's may differ. From the specification. */
export const EXPOSURE_TOLERANCE = 0.1;
/** °C by which a dark may differ: a quarter of its current, which doubles every 6 °C. By judgement. */
export const TEMPERATURE_TOLERANCE_C = 2;
/** Days by which a flat may differ, so that dusk's and dawn's both serve a night. By judgement. */
export const FLAT_AGE_DAYS = 1;
/** Days within which a bias or dark is as good as a newer one: a sensor gains hot pixels slowly. By judgement. */
export const SEASON_DAYS = 90;
