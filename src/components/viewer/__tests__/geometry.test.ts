import { isCovered } from '../canvas/area';
import {
  carryView,
  confine,
  nextStop,
  panBy,
  placeUnder,
  zoomBy,
} from '../canvas/viewport';
import { frameAt, laneOf, lineThrough, timeTicks } from '../panel/night-plot';
import { scaleFor } from '../panel/scales';

describe('the view', () => {
  const frame = { width: 3000, height: 2000 };
  const viewport = { width: 800, height: 400, frame, turned: false };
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

  it('stops at the edges', () => {
    const far = { x: 1e6, y: -1e6 };
    const close = { ...fit, zoom: 2 };
    expect(panBy(close, viewport, far)).toEqual({ zoom: 2, x: 200, y: 1900 });
  });

  it('follows the finger on a turned frame', () => {
    const turned = { ...viewport, turned: true };
    const close = { ...fit, zoom: 2 };
    expect(confine(fit, turned).zoom).toBe(400 / 3000);
    // Clockwise, the frame's top is at the right of the screen and its left at the top.
    expect(placeUnder(close, turned, focus)).toEqual({ x: 1450, y: 950 });
    const dragged = panBy(close, turned, { x: 30, y: 10 });
    expect(placeUnder(dragged, turned, { x: 530, y: 110 })).toEqual({
      x: 1450,
      y: 950,
    });
  });

  it('stays at fit on a smaller viewport, and on the same part of a binned frame', () => {
    const low = { ...viewport, height: 200 };
    expect(
      confine(carryView({ ...fit, zoom: 0.2 }, viewport, low), low).zoom,
    ).toBe(0.1);
    const binned = { ...viewport, frame: { width: 1500, height: 1000 } };
    expect(carryView({ zoom: 4, x: 600, y: 400 }, viewport, binned)).toEqual({
      zoom: 4,
      x: 300,
      y: 200,
    });
  });
});

test('a corner’s crop does not pass for the tile that it lies in', () => {
  const tile = (x, width, height = 256) => ({ x, y: 0, width, height });
  const area = { x: 100, y: 0, width: 300, height: 200 };
  expect(isCovered(area, [tile(0, 256), tile(256, 256)])).toBe(true);
  expect(isCovered(area, [tile(0, 190, 110), tile(256, 256)])).toBe(false);
  expect(isCovered(area, [area])).toBe(true);
});

describe('the night graph', () => {
  const span = { count: 100, width: 500 };

  it('gives the frame under a tap, or a marked one within a finger of it', () => {
    expect([-20, 4, 252, 900].map((x) => frameAt(x, span))).toEqual([
      0, 0, 50, 99,
    ]);
    expect(frameAt(252, span, [10, 48, 51])).toBe(51);
    expect(frameAt(252, span, [10, 54])).toBe(50);
  });

  it('draws a steady night nearly flat, and shows a cloud beside a dawn', () => {
    const [low, , high] = laneOf([1.98, 2, 2.02], 0, 40).heights;
    expect(low - high).toBeLessThan(4);
    const [clear, , , cloud, dawn] = laneOf(
      [100, 100, 100, 120, 900],
      0,
      40,
    ).heights;
    expect(dawn).toBe(0);
    expect(clear - cloud).toBeGreaterThan(8);
  });

  it('has a scale at both edges, and the header’s times along it', () => {
    expect(laneOf([100, null, 40, 100, 900], 10, 40).scale).toEqual([
      { value: 900, y: 10 },
      { value: 40, y: 40 },
    ]);
    const frames = [
      '2026-08-12T23:58:10.5',
      null,
      null,
      null,
      '2026-08-13T00:06:00',
    ].map((dateObs, index) => ({ index, info: { dateObs } }));
    expect(timeTicks(frames, { count: 5, width: 200 })).toEqual([
      { x: 20, label: '23:58' },
      { x: 100, label: '3' },
      { x: 180, label: '00:06' },
    ]);
  });

  it('breaks its line at a frame with no value', () => {
    expect(lineThrough([1, 2, null, 3], { count: 4, width: 40 })).toBe(
      'M5.0 1.0h0L15.0 2.0M35.0 3.0h0',
    );
  });
});

describe('a slider', () => {
  const sky = {
    median: 0.03,
    mad: 0.0002,
    brightest: 0.2,
    balance: { wbR: 1.6, wbG: 1, wbB: 2 },
  };

  it.each([
    ['black', 0, 1],
    ['highlight', 0, 1],
    ['gamma', 0.2, 5],
    ['midtones', 0.00001, 0.99],
    ['wbR', 0.25, 4],
  ])('for %s runs from %d to %d', (name, min, max) => {
    const scale = scaleFor(name, sky);
    expect([scale.toValue(0), scale.toValue(1)]).toEqual([min, max]);
    expect(scale.toPosition(scale.toValue(0.4))).toBeCloseTo(0.4, 2);
    expect(scale.nudge(min, 1)).toBeGreaterThan(min);
  });

  it('moves the black point by a fraction of the noise a pixel near the sky', () => {
    const { toPosition, toValue } = scaleFor('black', sky);
    const black = sky.median - 2.8 * sky.mad;
    const moved = toValue(toPosition(black) + 1 / 200) - black;
    expect(moved).toBeGreaterThan(0);
    expect(moved).toBeLessThan(sky.mad / 3);
  });
});
