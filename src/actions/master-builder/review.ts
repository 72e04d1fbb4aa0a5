import { frameFileOf } from '@/actions/files/files';
import { isUnsaved } from '@/actions/files/outputs';
import { explainFault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { createJob } from '@/imaging/job';
import type { CheckedFile, Profile } from '@/imaging/masters/checking/profile';
import { isProfile } from '@/imaging/masters/checking/profile';
import type { Review } from '@/imaging/masters/checking/review';
import {
  alikeFrames,
  reviewSet,
  statedType,
} from '@/imaging/masters/checking/review';
import {
  nearestForFlats,
  warnOfBias,
} from '@/imaging/masters/checking/subtraction';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { BuilderFrame, Draft } from '@/stores/master-builder.store';
import {
  canTick,
  tickedProfiles,
  useBuilder,
} from '@/stores/master-builder.store';
import type { ListedMaster } from '@/stores/masters.store';
import { listMasters, masterRecords } from '@/stores/masters.store';

const alikeFlats = (frames: BuilderFrame[]): Profile[] =>
  alikeFrames(
    'flat',
    frames.map(({ candidate }) => candidate).filter(isProfile),
  );

/** The flats that are ticked, as far as headers and the user decide. Their pixels' verdicts depend on the bias. */
const wantedFlats = (
  frames: BuilderFrame[],
): { wanted: BuilderFrame[]; overrulesHeaders: boolean } => {
  const alike = new Set<CheckedFile>(alikeFlats(frames));
  const wanted = frames.filter(
    (frame) =>
      canTick(frame) &&
      (frame.tickedByUser ??
        (alike.has(frame.candidate) && !frame.file?.rejected)),
  );
  return {
    wanted,
    overrulesHeaders: wanted.some(({ candidate }) => !alike.has(candidate)),
  };
};

/** The headers of the flats that a bias has to fit: most of those ticked. */
export const flatInfos = (frames: BuilderFrame[]): FrameInfo[] => {
  const { wanted } = wantedFlats(frames);
  return alikeFlats(wanted.length > 0 ? wanted : frames).map(
    ({ frame }) => frame.info,
  );
};

const biasForDraft = (): ListedMaster | null => {
  const { frames, biasId, biasByUser, setKey } = useBuilder.getState();
  const masters = listMasters();
  const chosen = masters.find(({ id }) => id === biasId);
  if (biasByUser && (chosen || biasId === null)) return chosen ?? null;
  // For a set of Build all, the plan chooses: its bias may not be built yet.
  if (setKey) return null;
  const flats = flatInfos(frames);
  const inReach = masters.filter(({ file }) => file.accessState === 'ok');
  return nearestForFlats(inReach, flats) ?? nearestForFlats(masters, flats);
};

/** Flats that were ticked against their headers are judged again, among those that they go in with. */
const reviewTicked = async (
  type: MasterType,
  frames: BuilderFrame[],
  bias: Frame | null,
): Promise<Review> => {
  const review = (some: BuilderFrame[], off: Frame | null): Promise<Review> =>
    reviewSet(
      type,
      some.map(({ candidate }) => candidate),
      off,
      createJob(),
    );
  const { wanted, overrulesHeaders } = wantedFlats(frames);
  if (type !== 'flat' || !overrulesHeaders) return review(frames, bias);

  const { verdicts, groups } = await review(frames, null);
  const ticked = await review(wanted, bias);
  return {
    ...ticked,
    groups,
    // Only a tick by hand stays put whatever the verdict.
    verdicts: frames.map((frame, n) =>
      frame.tickedByUser && wanted.includes(frame)
        ? ticked.verdicts[wanted.indexOf(frame)]!
        : verdicts[n]!,
    ),
    warnings: [
      ...ticked.warnings.filter(({ key }) => key !== 'checks.biasDiffers'),
      ...(bias && ticked.subtraction
        ? warnOfBias(bias, tickedProfiles(wanted))
        : []),
    ],
  };
};

// A bias that cannot be used blocks the build, but the frames still get their verdicts.
const reviewWith = async (
  type: MasterType,
  frames: BuilderFrame[],
  bias: ListedMaster | null,
): Promise<{ review: Review; biasFault: Phrase | null }> => {
  try {
    const frame = bias && (await inspectFrame(frameFileOf(bias.file)));
    return { review: await reviewTicked(type, frames, frame), biasFault: null };
  } catch (error) {
    const review = await reviewTicked(type, frames, null);
    return {
      review: { ...review, warnings: [] },
      biasFault: explainFault(error),
    };
  }
};

/** All of the ticks that a review of flats depends on. */
const basisOfReview = (): string => {
  const { type, frames } = useBuilder.getState();
  if (type !== 'flat') return '';
  const { wanted, overrulesHeaders } = wantedFlats(frames);
  return [
    biasForDraft()?.id,
    ...(overrulesHeaders ? wanted.map(({ key }) => key) : []),
  ].join();
};

let latestReview = 0;
let latestBasis = '';

/** Brings the type, the bias and the verdicts up to date with the draft. */
export const reviewDraft = async (): Promise<void> => {
  const mine = ++latestReview;
  const draft = useBuilder.getState();
  const candidates = draft.frames.map(({ candidate }) => candidate);
  const type = draft.typeByUser ? draft.type : statedType(candidates);
  const bias = type === 'flat' ? biasForDraft() : null;
  useBuilder.setState({ type, biasId: bias?.id ?? null, reviewing: true });
  latestBasis = basisOfReview();

  const outcome =
    type && candidates.length > 0
      ? await reviewWith(type, draft.frames, bias)
      : { review: null, biasFault: null };
  if (mine !== latestReview) return;
  useBuilder.setState(({ frames }) => ({
    ...outcome,
    reviewing: false,
    frames: frames.map((frame, index) => ({
      ...frame,
      verdict: outcome.review?.verdicts[index] ?? null,
    })),
  }));
};

/** Reviews again if the ticks now ask for another bias, or other warnings. */
export const followTicks = async (): Promise<void> => {
  if (basisOfReview() !== latestBasis) await reviewDraft();
};

export const changeDraft = (change: Partial<Draft>): Promise<void> => {
  useBuilder.setState(change);
  return reviewDraft();
};

/** The bias and the frames that a relink would bring back. */
export const lostFilesOf = ({
  frames,
  biasId,
}: Pick<Draft, 'frames' | 'biasId'>): FileRecord[] =>
  [
    masterRecords.find(biasId)?.fileRefId ?? null,
    ...frames.map(({ key }) => key),
  ]
    .flatMap((id) => fileRecords.find(id) ?? [])
    .filter((file) => file.accessState === 'stale' && !isUnsaved(file));
