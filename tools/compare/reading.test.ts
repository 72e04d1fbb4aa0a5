import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { before, describe, test } from 'node:test';

import { astropy, engine, FRAMES, needsFrames, readTable } from './peers';

const REFUSALS = {
  'arange.fits': ['unsupported', /11×10×7 data cube/],
  'blank.fits': ['unsupported', /BITPIX 64/],
  'table.fits': ['no-image', /tables only/],
  'ascii.fits': ['no-image', /tables only/],
  'iter_a.fit': ['no-image', /tables only/],
  'zerowidth.fits': ['no-image', /tables only/],
  'test0.fits': ['no-image', /in an extension/],
  'random_groups.fits': [/no-image|unsupported/, /random groups/],
  'history_header.fits': ['no-image', /header only/],
  'comp.fits': ['compressed', /^Unsupported FITS \(compressed\)$/],
  'compressed_float_bzero.fits': ['compressed', /compressed/],
  'compressed_with_nan.fits': ['compressed', /compressed/],
  'm13_rice.fits': ['compressed', /compressed/],
  'm13_gzip.fits': ['compressed', /compressed/],
};

// A large frame's first picture holds at least so many pixels of each colour.
const FEWEST_SAMPLES = 100_000;

// Every pixel, by the plain formulas. A mosaic gives one green a cell, as it does red and blue.
const PLAIN_STATISTICS = `
def error(plane):
    """How far a sample's median may lie from the plane's, as a share: four standard errors of its rank."""
    reach = 4 * 50 / min(plane.size, ${FEWEST_SAMPLES}) ** 0.5
    low, middle, high = np.nanpercentile(plane, [max(0, 50 - reach), 50, min(100, 50 + reach)])
    return max(middle - low, high - middle) / middle

out = []
for path, pattern in args:
    data = fits.getdata(path).astype(float)
    low, high = np.nanmin(data), np.nanmax(data)
    data[(data == 0).all(axis=1)] = np.nan
    x = (data - low) / (high - low)
    cells = [pattern.index(colour) for colour in 'RGB'] if pattern else []
    planes = [x[c // 2::2, c % 2::2] for c in cells] or [x]
    medians = [np.nanmedian(plane) for plane in planes]
    gains = [max(medians) / median for median in medians]
    v = np.concatenate([plane.ravel() * gain for plane, gain in zip(planes, gains)])
    median = np.nanmedian(v)
    ceiling = np.sort(data[data == data])[-20:][0]
    out.append(dict(median=median, mad=np.nanmedian(abs(v - median)), gains=gains,
        gainErrors=[gain * np.hypot(error(plane), error(planes[np.argmax(medians)])) for plane, gain in zip(planes, gains)],
        top=[np.nanpercentile(v, share) for share in (99.92, 99.95, 99.97)],
        atTop=int((data == ceiling).sum()), nearTop=int((data >= ceiling - 0.042 * (ceiling - np.nanmedian(data))).sum())))
print(json.dumps(out))
`;

const near = (actual, expected, tolerance, what) =>
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${what}: ${actual}, not ${expected}`,
  );

describe('the real frames', needsFrames, () => {
  let files;
  before(() => {
    const rows = readTable('FILES.tsv');
    const { results } = engine(
      'info',
      ...rows.map(({ path }) => join(FRAMES, path)),
    );
    assert.equal(results.length, rows.length);
    files = rows.map((row, i) => ({
      row,
      name: basename(row.path),
      ...results[i],
    }));
  });

  test('open with the dimensions, minimum and maximum that astropy gives', () => {
    const opened = files.filter(({ name }) => !REFUSALS[name]);
    assert.ok(opened.length > 40);
    for (const { row, name, width, height, min, max, message } of opened) {
      assert.equal(`${width}x${height}`, row.axes, `${name}: ${message}`);
      near(min, +row.min, 1e-6 * Math.abs(row.min), `${name} minimum`);
      near(max, +row.max, 1e-6 * Math.abs(row.max), `${name} maximum`);
    }
  });

  test('or are refused for their cause', () => {
    for (const [name, [code, words]] of Object.entries(REFUSALS)) {
      const { error, message } = files.find((file) => file.name === name);
      assert.match(error, new RegExp(code), name);
      assert.match(message, words, name);
    }
  });

  test('are auto-stretched as numpy would from every pixel', () => {
    const varied = files.filter(({ min, max }) => max > min);
    const truths = astropy(
      PLAIN_STATISTICS,
      varied.map(({ file, bayerPattern }) => [file, bayerPattern]),
    );
    varied.forEach((frame, i) => {
      const { name, auto, width, height, min, max, clipping } = frame;
      const { median, mad, top, gains, gainErrors, atTop, nearTop } = truths[i];
      const { black, highlight, gamma } = auto;
      // Up to 1024 px every pixel is sampled; a stride may land on the next value.
      const whole = Math.max(width, height) <= 1024;
      const slack = whole ? 2e-5 * mad + 1e-9 : 0.2 * mad;
      const tolerance = frame.bitpix === 16 ? slack : slack + 2e-3 * mad;
      near(
        black,
        Math.max(0, median - 2.8 * mad),
        3.8 * tolerance,
        `${name} black`,
      );
      const sky = black + (highlight - black) * 0.15 ** gamma;
      near(sky, median, tolerance, `${name} median at the target`);
      if (gamma < 5 && gamma > 0.2 && highlight - black > 0.0011) {
        if (whole) near(highlight, top[1], 2e-5, `${name} highlight`);
        else assert.ok(highlight > top[0] && highlight < top[2], name);
      }
      if (gains.length === 3) {
        [auto.wbR, auto.wbG, auto.wbB].forEach((gain, channel) =>
          near(
            gain,
            gains[channel],
            whole ? 1e-4 : gainErrors[channel] + 1e-9,
            `${name} gain ${channel}`,
          ),
        );
      }
      const clipped = Math.round(clipping.high * width * height);
      // Up to 19 outliers may lie above saturation, and a flat top is a band of 4%.
      assert.ok(
        clipped <= nearTop && clipped >= (atTop >= 20 ? atTop : 0),
        `${name}: ${clipped} clipped in ${min}–${max}, not ${atTop}–${nearTop}`,
      );
    });
  });
});
