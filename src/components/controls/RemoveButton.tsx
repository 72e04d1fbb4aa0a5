import type { ReactNode } from 'react';

import { DOUBLE_TAP_MS } from '@/helpers/double-tap';
import { useNotice } from '@/stores/notice.store';

import { GlyphButton } from './GlyphButton';
import type { TappableProps } from './Tappable';

/** The notices of removals that a second tap may still be part of. */
const justShown = new Set<unknown>();

/**
 * A row's ✕, for a removal that offers Undo. The next row's slides under the
 * finger, so the second half of a double tap does nothing on any of them.
 */
export const RemoveButton = ({
  onPress,
  ...tappable
}: TappableProps): ReactNode => {
  const press = (): void => {
    if (justShown.has(useNotice.getState().notice)) return;
    onPress();
    const { notice } = useNotice.getState();
    justShown.add(notice);
    // Counted from the redrawing, behind which a tap may have waited.
    setTimeout(() => setTimeout(() => justShown.delete(notice), DOUBLE_TAP_MS));
  };
  return <GlyphButton icon="close" tone="dim" {...tappable} onPress={press} />;
};
