import { create } from 'zustand';

import type { Tone } from '@/helpers/theme';
import type { Phrase } from '@/i18n/phrase';

/** What a list says of one of its frames. */
export interface Tick {
  ticked: boolean;
  /** The list would refuse a change. */
  locked?: boolean;
  /** The list's own verdict, for frames that are not judged as lights. */
  verdict?: { label: Phrase; tone: Tone; reason?: Phrase | null };
  /** Such a frame's level, for the graph. */
  level?: number;
}

/** The ticks of a project or the builder, which the Viewer's Reject and Keep change. */
export interface Ticks {
  /** A hook, so that the Viewer follows the list. */
  useTicks(): (fileId: string) => Tick;
  setTicked(fileId: string, ticked: boolean): void;
}

/** The frames that the Viewer goes through, in the order of the list that opened it. */
export interface FrameList {
  /** Another for each opening, so that a Viewer which is already open starts again. */
  id: string;
  openedId: string;
  /** May change while the Viewer is open, which stays on its frame. */
  fileIds: string[];
  /** Without them, rejecting marks the file's record, as in the Library. */
  ticks?: Ticks;
  /** The Library's folder whose new frames join the list. */
  folderId?: string | null;
}

interface FrameListState {
  list: FrameList | null;
  /** The frame that the Viewer is on or was left on, until its row has been brought into view. */
  viewedId: string | null;
}

export const useFrameList = create<FrameListState>(() => ({
  list: null,
  viewedId: null,
}));
