import type { ReactNode } from 'react';
import { View } from 'react-native';

const COLUMNS = [
  'name',
  'size',
  'exposure',
  'colour',
  'opened',
  'access',
] as const;
export type Column = (typeof COLUMNS)[number];

const WIDTHS: Record<Column, string> = {
  name: 'flex-1 flex-row items-center gap-2',
  size: 'w-[72px] lg:w-28',
  exposure: 'w-14 lg:w-24',
  colour: 'w-14 md:w-20 lg:w-28',
  opened: 'w-[70px] lg:w-32',
  access: 'w-14 items-end lg:w-28',
};

/** The Library's six columns, so that rows and their headings line up. */
export const Columns = ({
  cell,
}: {
  cell: (column: Column) => ReactNode;
}): ReactNode => (
  <View className="flex-row items-center gap-1.5 px-3">
    {COLUMNS.map((column) => (
      <View key={column} className={WIDTHS[column]}>
        {cell(column)}
      </View>
    ))}
  </View>
);
