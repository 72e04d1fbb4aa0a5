import type { ReactNode } from 'react';
import { View } from 'react-native';

const FACTS = ['size', 'exposure', 'colour', 'opened', 'access'] as const;
export type Fact = (typeof FACTS)[number];

const WIDTHS: Record<Fact, string> = {
  size: 'flex-[5]',
  exposure: 'flex-[4]',
  colour: 'flex-[5]',
  opened: 'flex-[7]',
  access: 'flex-[5] items-end',
};

interface ColumnsProps {
  name: ReactNode;
  fact: (fact: Fact) => ReactNode;
}

/** The Library's six columns. Capture programs write long names, so on a phone the name has a line to itself. */
export const Columns = ({ name, fact }: ColumnsProps): ReactNode => (
  <View className="flex-1 gap-0.5 lg:flex-row lg:items-center lg:gap-3">
    <View className="lg:flex-1">{name}</View>
    <View className="flex-row items-center gap-1 lg:w-[500px]">
      {FACTS.map((column) => (
        <View key={column} className={WIDTHS[column]}>
          {fact(column)}
        </View>
      ))}
    </View>
  </View>
);
