import { confine, nextStop, panBy, zoomBy } from '../canvas/viewport';
import { scaleFor } from '../panel/scales';

describe('the view', () => {
  const frame = { width: 3000, height: 2000 };
  const viewport = { width: 800, height: 400, frame, covered: 0 };
  const fit = { zoom: 0, x: 1500, y: 1000 };
  const focus = { x: 500, y: 100 };
  const under = ({ zoom, x, y }) => [x + 100 / zoom, y - 100 / zoom];

  it('stays between fit and 800%', () => {
    expect(zoomBy(fit, viewport, 0.1, focus)).toEqual({ ...fit, zoom: 0.2 });
    expect(zoomBy(fit, viewport, 1000, focus).zoom).toBe(8);
    const tiny = { ...viewport, frame: { width: 16, height: 16 } };
    expect(confine(fit, tiny)).toEqual({ zoom: 8, x: 8, y: 8 });
  });

  it('keeps what is under the fingers there', () => {
    expect(under(zoomBy(fit, viewport, 10, focus))).toEqual([2000, 500]);
  });

  it('goes round fit, 100% and 800%', () => {
    let view = fit;
    const zooms = [1, 2, 3].map(
      () => (view = nextStop(view, viewport, focus)).zoom,
    );
    expect(zooms).toEqual([1, 8, 0.2]);
    expect(view).toMatchObject({ x: 1500, y: 1000 });
  });

  it('stops at the edges, and lets the bottom come out from under a panel', () => {
    const far = { x: 1e6, y: -1e6 };
    const close = { ...fit, zoom: 2 };
    expect(panBy(close, viewport, far)).toEqual({ zoom: 2, x: 200, y: 1900 });
    expect(panBy(close, { ...viewport, covered: 120 }, far).y).toBe(1960);
  });
});

describe('a slider', () => {
  const sky = {
    median: 0.03,
    spread: 0.0002,
    brightest: 0.2,
    balance: { wbR: 1.6, wbG: 1, wbB: 2 },
  };

  it.each([
    ['black', 0, 1],
    ['highlight', 0, 1],
    ['gamma', 0.2, 5],
    ['wbR', 0.25, 4],
  ])('for %s runs from %d to %d', (name, min, max) => {
    const scale = scaleFor(name, sky);
    expect([scale.toValue(0), scale.toValue(1)]).toEqual([min, max]);
    expect(scale.toPosition(scale.toValue(0.4))).toBeCloseTo(0.4, 2);
    expect(scale.nudge(min, 1)).toBeGreaterThan(min);
  });

  it('moves the black point by a fraction of the noise a pixel near the sky', () => {
    const { toPosition, toValue } = scaleFor('black', sky);
    const black = sky.median - 2.8 * sky.spread;
    const moved = toValue(toPosition(black) + 1 / 200) - black;
    expect(moved).toBeGreaterThan(0);
    expect(moved).toBeLessThan(sky.spread / 3);
  });
});
