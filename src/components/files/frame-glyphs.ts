import type { GlyphName } from '@/components/layout/Glyph';
import type { FrameType } from '@/fits/frame-info';

export const FRAME_GLYPHS: Record<FrameType, GlyphName> = {
  light: 'star-four-points',
  bias: 'flash-outline',
  dark: 'moon-waning-crescent',
  flat: 'white-balance-sunny',
};
