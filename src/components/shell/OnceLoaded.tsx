import type { ReactElement, ReactNode } from 'react';

import { Reading } from '@/components/viewer/Reading';
import { useIsLoading } from '@/stores/loading.store';

/** The routes that work with only the Library's first rows. */
const EARLY_ROUTES = ['(rail)', 'index', 'settings', 'viewer/[id]'];

const OnceLoaded = ({ children }: { children: ReactNode }): ReactNode =>
  useIsLoading() ? <Reading /> : children;

/** A navigator's `screenLayout`. Other screens would take a file that is not read yet for a lost one. */
export const waitForRecords = ({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement =>
  EARLY_ROUTES.includes(route.name) ? (
    children
  ) : (
    <OnceLoaded>{children}</OnceLoaded>
  );
