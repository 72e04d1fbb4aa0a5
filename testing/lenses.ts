/** Where a 24 mm lens on a fixed, full-frame camera shows a star on the equator, so many minutes later. */
export const onTripod =
  (minutes, { width, height }) =>
  (star) => {
    const focal = (24 / 36) * width;
    const turn = (minutes / 4) * (Math.PI / 180);
    const u = (star.x - width / 2) / focal;
    const depth = Math.cos(turn) - u * Math.sin(turn);
    return {
      ...star,
      x: width / 2 + (focal * (u * Math.cos(turn) + Math.sin(turn))) / depth,
      y: height / 2 + (star.y - height / 2) / depth,
    };
  };

/** Optics that push the corners out by this share. A flip also leaves the field a tenth of the frame off. */
export const throughReducer =
  (isFlipped, { width, height }, share = 0.03) =>
  (star) => {
    const side = isFlipped ? -1 : 1;
    const u = side * (star.x - width / 2) + (isFlipped ? width / 10 : 0);
    const v = side * (star.y - height / 2);
    const stretch =
      1 + (4 * share * (u * u + v * v)) / (width ** 2 + height ** 2);
    return { ...star, x: width / 2 + u * stretch, y: height / 2 + v * stretch };
  };
