import type { ReactNode } from 'react';
import { View } from 'react-native';

export type Fact = 'size' | 'exposure' | 'colour' | 'opened' | 'access';

interface ColumnsProps {
  name: ReactNode;
  fact: (fact: Fact) => ReactNode;
}

/** The Library's six columns. Capture programs write long names, so on a phone the name has a line to itself. */
export const Columns = ({ name, fact }: ColumnsProps): ReactNode => (
  <View className="flex-1 gap-0.5 lg:flex-row lg:items-center lg:gap-4">
    <View className="lg:flex-1">{name}</View>
    {/* The shares are the widths at 667 px, where there is none to spare. */}
    <View className="flex-row items-center gap-1 lg:w-[440px]">
      <View className="flex-[74]">{fact('size')}</View>
      <View className="flex-[58]">{fact('exposure')}</View>
      <View className="flex-[80]">{fact('colour')}</View>
      <View className="flex-[153] flex-row items-center">
        <View className="flex-1">{fact('opened')}</View>
        <View className="max-w-[48%]">{fact('access')}</View>
      </View>
    </View>
  </View>
);
