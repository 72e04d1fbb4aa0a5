import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import { giveWay } from '@/actions/figures/measuring';
import type { Fault } from '@/fits/fault';
import { toFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { Tile } from '@/imaging/basics/tile';
import type { Job } from '@/imaging/job';
import { createJob } from '@/imaging/job';
import type { Clipping } from '@/imaging/preview/clipping';
import type { Distribution } from '@/imaging/preview/distribution';
import type { Range } from '@/imaging/preview/picture';
import { readFullPreview, readQuickPreview } from '@/imaging/preview/preview';
import { readTiles } from '@/imaging/preview/tiles';
import { devicePool } from '@/services/pool.service';

import type { Layer } from './layer';
import { releaseLayers, toLayer } from './layer';

/** What is known of a frame so far. */
export interface Preview {
  frame: Frame;
  overview: Layer;
  /** Full-resolution pixels, in the order in which they were read. */
  tiles: Layer[];
  channels: Distribution[];
  /** `channels` holds only some of the pixels. */
  isSampled: boolean;
  /** Of the first samples until `clipping` is known, then of every pixel. */
  range: Range;
  clipping: Clipping | null;
}

export type Outcome =
  | { file: FrameFile; preview: Preview; fault?: undefined }
  | { file: FrameFile; preview?: undefined; fault: Fault };

interface CacheState {
  outcomes: Map<FrameFile, Outcome>;
  /** The file that was asked for or, until it has a picture, the one before. */
  shown: FrameFile | null;
  /** The parts of the frame shown that are needed at full resolution. */
  needed: Tile[];
}

/** The pictures of the frame in view and of its neighbours, read in the order in which they are needed. */
export interface PreviewCache {
  store: StoreApi<CacheState>;
  /** The file to show, then those to read ahead. With none, everything is given back. */
  want(files: FrameFile[]): void;
  setTiles(needed: Tile[]): void;
  /** Nothing more would be drawn of it in this view. */
  isSettled(file: FrameFile): boolean;
}

/** The frame in view and its neighbours. */
const FRAMES_KEPT = 3;
/** Tiles of the frame shown that are held beyond those in view: 6 MB in colour. */
const SPARE_TILES = 8;

/** After a step the screen is left alone for this long, to draw it. */
const DRAWING_MS = 80;

interface Read {
  file: FrameFile;
  /** Tells it from the file's other reads. */
  part: 'quick preview' | 'full pass' | Tile[];
  run(job: Job, leaving: AbortSignal): Promise<void>;
}

/** Runs one read at a time, and gives it up for another that is needed more. */
const createLane = (
  run: (read: Read, leaving: AbortSignal) => Promise<void>,
): ((read: Read | undefined) => void) => {
  let running: (Read & { leaving: AbortController }) | undefined;
  return (read) => {
    if (read?.file === running?.file && read?.part === running?.part) return;
    running?.leaving.abort();
    running = read && { ...read, leaving: new AbortController() };
    if (running) void run(running, running.leaving.signal);
  };
};

const layersOf = ({ preview }: Outcome): Layer[] =>
  preview ? [preview.overview, ...preview.tiles] : [];

const samePlace = (a: Tile, b: Tile): boolean =>
  a.x === b.x && a.y === b.y && a.width === b.width && a.height === b.height;

export const createPreviewCache = (): PreviewCache => {
  const store = createStore<CacheState>(() => ({
    outcomes: new Map(),
    shown: null,
    needed: [],
  }));
  let wanted: FrameFile[] = [];
  /** Settles when no picture is awaited. */
  let awaited = Promise.resolve();
  let drawn = Promise.resolve();

  const previewOf = (file: FrameFile | null): Preview | undefined =>
    file ? store.getState().outcomes.get(file)?.preview : undefined;

  const tilesInView = ({ frame: { info } }: Preview): Tile[] => {
    const { needed, shown } = store.getState();
    const like = previewOf(shown)?.frame.info;
    return like?.width === info.width &&
      like.height === info.height &&
      like.rowOrder === info.rowOrder
      ? needed
      : [];
  };

  const missingTiles = (preview: Preview): Tile[] =>
    tilesInView(preview).filter(
      (tile) => !preview.tiles.some((held) => samePlace(held, tile)),
    );

  const withoutSpareTiles = (outcome: Outcome): Outcome => {
    const { file, preview } = outcome;
    if (!preview) return outcome;
    const isShown = file === store.getState().shown;
    const inView = isShown || wanted.includes(file) ? tilesInView(preview) : [];
    const dropped = preview.tiles
      .filter((held) => !inView.some((tile) => samePlace(held, tile)))
      .slice(0, isShown ? -SPARE_TILES : undefined);
    if (dropped.length === 0) return outcome;
    const tiles = preview.tiles.filter((held) => !dropped.includes(held));
    return { file, preview: { ...preview, tiles } };
  };

  /** Takes in what has been read, gives back what is no longer needed, and starts the next reads. */
  const update = (news?: Outcome): void => {
    const before = store.getState();
    const known = new Map(before.outcomes);
    if (news) known.set(news.file, news);
    const [asked = null] = wanted;
    const shown = !asked || known.has(asked) ? asked : before.shown;
    const kept = [...new Set([shown!, ...wanted, ...known.keys()])]
      .flatMap((file) => known.get(file) ?? [])
      .slice(0, asked ? FRAMES_KEPT + Number(!wanted.includes(shown!)) : 0);
    const publish = (outcomes: Outcome[]): void =>
      store.setState({
        shown,
        outcomes: new Map(outcomes.map((it) => [it.file, it])),
      });
    publish(kept);
    publish(kept.map(withoutSpareTiles));

    const held = new Set(
      [...store.getState().outcomes.values()].flatMap(layersOf),
    );
    const had = [...before.outcomes.values(), ...(news ? [news] : [])];
    releaseLayers(
      [...new Set(had.flatMap(layersOf))].filter((it) => !held.has(it)),
    );
    pictures(wanted.map(pictureRead).find(Boolean));
    fullPasses(wanted.map(fullRead).find(Boolean));
  };

  const amend = (
    file: FrameFile,
    change: (preview: Preview) => Partial<Preview>,
  ): void => {
    const preview = previewOf(file)!;
    update({ file, preview: { ...preview, ...change(preview) } });
  };

  const quickRead = (file: FrameFile): Read => ({
    file,
    part: 'quick preview',
    async run(job, leaving) {
      const { texture, ...first } = await withFrame(file, async (open) => {
        const { source, ...frame } = open;
        return { frame, ...(await readQuickPreview(open, job)) };
      });
      if (leaving.aborted) return;
      const overview = toLayer(texture);
      update({
        file,
        preview: { ...first, overview, tiles: [], clipping: null },
      });
    },
  });

  const pictureRead = (file: FrameFile): Read | undefined => {
    const { outcomes, needed } = store.getState();
    if (!outcomes.has(file)) return quickRead(file);
    const preview = previewOf(file);
    const missing = preview ? missingTiles(preview) : [];
    if (!preview || missing.length === 0) return undefined;
    return {
      file,
      part: needed,
      run: (job, leaving) =>
        withFrame(preview.frame, (open) =>
          readTiles(open, missing, job, (row) => {
            if (!leaving.aborted)
              amend(file, ({ tiles }) => ({
                tiles: [...tiles, ...row.map(toLayer)],
              }));
          }),
        ),
    };
  };

  const fullRead = (file: FrameFile): Read | undefined => {
    const preview = previewOf(file);
    if (!preview || preview.clipping) return undefined;
    return {
      file,
      part: 'full pass',
      async run(job, leaving) {
        const { texture, ...full } = await withFrame(preview.frame, (open) =>
          readFullPreview(open, job),
        );
        if (!leaving.aborted)
          amend(file, () => ({ ...full, overview: toLayer(texture) }));
      },
    };
  };

  const attempt = (read: Read, job: Job, leaving: AbortSignal): Promise<void> =>
    read.run(job, leaving).catch((error: unknown) => {
      if (!leaving.aborted) update({ file: read.file, fault: toFault(error) });
    });

  const pictures = createLane((read, signal) => {
    const start = (): Promise<void> =>
      attempt(read, createJob({ signal }), signal);
    awaited = giveWay(read.file === wanted[0] ? start() : drawn.then(start));
    return awaited;
  });

  const fullPasses = createLane((read, signal) => {
    const job = createJob({ signal, pool: devicePool() });
    const checkpoint = async (): Promise<void> => {
      for (let last; last !== awaited;) await (last = awaited);
      await drawn;
      await job.checkpoint();
    };
    return attempt(read, { ...job, checkpoint }, signal);
  });

  return {
    store,
    want(files) {
      wanted = files;
      drawn = new Promise((resolve) => setTimeout(resolve, DRAWING_MS));
      update();
    },
    setTiles(needed) {
      store.setState({ needed });
      update();
    },
    isSettled(file) {
      const outcome = store.getState().outcomes.get(file);
      if (!outcome?.preview) return outcome !== undefined;
      return tilesInView(outcome.preview).length > 0
        ? missingTiles(outcome.preview).length === 0
        : outcome.preview.clipping !== null;
    },
  };
};
