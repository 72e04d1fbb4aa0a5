import type { ReactNode } from 'react';
import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { CombineFields } from '@/components/controls/CombineFields';
import { useBusy } from '@/stores/jobs.store';
import { BUILDER, useBuilder } from '@/stores/master-builder.store';
import { useSetting } from '@/stores/settings.store';

import { TypeBar } from './TypeBar';

export const BuildOptions = ({
  onKappaRefused,
}: {
  onKappaRefused: (isRefused: boolean) => void;
}): ReactNode => {
  const method = useBuilder((state) => state.method);
  const kappa = useBuilder((state) => state.kappa);
  const busy = useBusy(BUILDER);
  const scroller = useRef<ScrollView>(null);
  const defaultKappa = useSetting('defaultKappa');

  return (
    <ScrollView
      ref={scroller}
      // With large text, κ appears below the fold.
      onContentSizeChange={() =>
        method === 'sigma' && scroller.current?.scrollToEnd()
      }
      className="grow-0 sm:flex-1"
      contentContainerClassName="gap-2"
      keyboardShouldPersistTaps="handled"
    >
      <TypeBar />
      <CombineFields
        method={method}
        kappa={kappa ?? defaultKappa}
        disabled={busy}
        onMethod={(chosen) => useBuilder.setState({ method: chosen })}
        onKappaRefused={onKappaRefused}
        onKappa={(chosen) => useBuilder.setState({ kappa: chosen })}
      />
    </ScrollView>
  );
};
