import type { stacking as english } from '@/i18n/en/stacking';

export const stacking: typeof english = {
  mono: '单色',
  needTwo: '请至少勾选 2 张亮场',
  noTwoAlike: '勾选的亮场中没有 2 张相互匹配。{{reason}}',
  otherSize: '尺寸不匹配：{{size}}，参考帧为 {{wanted}}',
  otherPattern: '色彩格式不匹配：{{pattern}}，参考帧为 {{wanted}}',
};
