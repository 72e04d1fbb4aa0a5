import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { FileName } from '@/components/files/FileName';
import { joinFacts } from '@/helpers/format';
import { nameWith } from '@/helpers/namesakes';

import { useIsNarrow } from './use-is-narrow';
import { Words } from './Words';

interface RowCardProps {
  title: string;
  /** The title takes more lines rather than lose its middle, and `small` type if it may be very long. */
  wraps?: boolean | 'small';
  /** Leads the second line, to tell the row from others of its title. */
  mark?: string | null;
  /** The grey second line. */
  detail?: string;
  /** An icon or a thumbnail. */
  picture?: ReactNode;
  /** Further lines, under the second. */
  children?: ReactNode;
  /** On the title's line, which leaves the lines below their full width. */
  chip?: ReactNode;
  /** Chips, at the end of the part that is tapped; in a narrow window, under the second line. */
  status?: ReactNode;
  /** An icon at the end of that part. */
  end?: ReactNode;
  /** What the chips say, for screen readers, which hear no text inside a button. */
  spoken?: (string | null | false)[];
  /** Controls of their own, before and after the part that is tapped. */
  before?: ReactNode;
  after?: ReactNode;
  className?: string;
  onPress?: () => unknown;
}

const BODY = 'min-h-14 flex-1 flex-row items-center gap-3 py-1.5 pr-3';

export const RowCard = ({
  title,
  wraps,
  mark = null,
  detail,
  picture,
  children,
  chip,
  status,
  end,
  spoken = [],
  before,
  after,
  className = '',
  onPress,
}: RowCardProps): ReactNode => {
  const isNarrow = useIsNarrow();
  const body = (
    <>
      {picture}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          {wraps ? (
            <Words
              kind={wraps === 'small' ? 'caption' : 'strong'}
              className="flex-1"
            >
              {title}
            </Words>
          ) : (
            <FileName name={title} className="flex-1" />
          )}
          {chip}
        </View>
        {!!detail && (
          <Words kind="caption" tone="dim">
            {!!mark && <Words kind="caption">{mark} · </Words>}
            {detail}
          </Words>
        )}
        {status && isNarrow && (
          <View className="flex-row flex-wrap gap-x-3">{status}</View>
        )}
        {children}
      </View>
      {status && !isNarrow && (
        <View className="max-w-[45%] items-end gap-0.5">{status}</View>
      )}
      {end}
    </>
  );
  return (
    <View
      className={`mb-1.5 flex-row items-center rounded-lg bg-card ${before ? '' : 'pl-3'} ${className}`}
    >
      {before}
      {onPress ? (
        <Tappable
          label={nameWith(title, mark)}
          accessibilityHint={joinFacts([detail ?? null, ...spoken])}
          onPress={onPress}
          className={BODY}
        >
          {body}
        </Tappable>
      ) : (
        <View className={BODY}>{body}</View>
      )}
      {after}
    </View>
  );
};
