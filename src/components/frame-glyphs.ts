import type { FrameType } from '@/fits/frame-info';

import type { GlyphName } from './Glyph';

export const FRAME_GLYPHS: Record<FrameType, GlyphName> = {
  light: 'star-four-points',
  bias: 'flash-outline',
  dark: 'moon-waning-crescent',
  flat: 'white-balance-sunny',
};
