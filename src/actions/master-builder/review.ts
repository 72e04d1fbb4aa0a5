import { frameFileOf } from '@/actions/files/files';
import { isUnsaved } from '@/actions/files/outputs';
import { explainFault } from '@/fits/fault';
import { inspectFrame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { createJob } from '@/imaging/job';
import type { CheckedFile } from '@/imaging/masters/checking/profile';
import { isProfile } from '@/imaging/masters/checking/profile';
import type { Review } from '@/imaging/masters/checking/review';
import {
  alikeFrames,
  reviewSet,
  statedType,
} from '@/imaging/masters/checking/review';
import { bestForFlats } from '@/imaging/matching/rank';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { BuilderFrame, Draft } from '@/stores/master-builder.store';
import { useBuilder } from '@/stores/master-builder.store';
import type { ListedMaster } from '@/stores/masters.store';
import { listMasters, masterRecords } from '@/stores/masters.store';

/** The headers of the flats that belong together, which a bias has to fit. */
export const flatInfos = (frames: BuilderFrame[]): FrameInfo[] =>
  alikeFrames(
    'flat',
    frames.map(({ candidate }) => candidate).filter(isProfile),
  ).map(({ frame }) => frame.info);

const biasForDraft = (): ListedMaster | null => {
  const { frames, biasId, biasByUser, setKey } = useBuilder.getState();
  const masters = listMasters();
  const chosen = masters.find(({ id }) => id === biasId);
  if (biasByUser && (chosen || biasId === null)) return chosen ?? null;
  // For a set of Build all, the plan chooses: its bias may not be built yet.
  if (setKey) return null;
  const flats = flatInfos(frames);
  const inReach = masters.filter(({ file }) => file.accessState === 'ok');
  return bestForFlats(inReach, flats) ?? bestForFlats(masters, flats);
};

// A bias that cannot be used blocks the build, but the frames still get their verdicts.
const reviewWith = async (
  type: MasterType,
  candidates: CheckedFile[],
  bias: ListedMaster | null,
): Promise<{ review: Review; biasFault: Phrase | null }> => {
  const job = createJob();
  try {
    const frame = bias && (await inspectFrame(frameFileOf(bias.file)));
    return {
      review: await reviewSet(type, candidates, frame, job),
      biasFault: null,
    };
  } catch (error) {
    const review = await reviewSet(type, candidates, null, job);
    return {
      review: { ...review, warnings: [] },
      biasFault: explainFault(error),
    };
  }
};

let latestReview = 0;

/** Brings the type, the bias and the verdicts up to date with the draft. */
export const reviewDraft = async (): Promise<void> => {
  const mine = ++latestReview;
  const draft = useBuilder.getState();
  const candidates = draft.frames.map(({ candidate }) => candidate);
  const type = draft.typeByUser ? draft.type : statedType(candidates);
  const bias = type === 'flat' ? biasForDraft() : null;
  useBuilder.setState({ type, biasId: bias?.id ?? null, reviewing: true });

  const outcome =
    type && candidates.length > 0
      ? await reviewWith(type, candidates, bias)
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
