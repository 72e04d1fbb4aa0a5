import type { choice as english } from '@/i18n/en/choice';

export const choice: typeof english = {
  notTaken_one: '未使用{{master}} {{names}}。{{reason}}',
  notTaken_other: '未使用{{master}} {{names}}。{{reason}}',
  noneFor: '没有适合这些亮场的{{master}}',
  untyped: '未使用 {{name}}。无法确定它是主偏置场、主暗场还是主平场',
  silent: '从像素上无法判断',
  lost: '其文件已无法访问',
  calibrated: '亮场已经校准过',
  tooBright: '它比亮场还亮',
  dark: {
    agrees: '其热像素与亮场一致',
    strength: '其热像素在亮场中的强度为 {{percent}}%',
    foreign: '亮场中没有它的热像素',
    needsBias: '它已减去偏置，需要搭配主偏置场',
    tooWeak: '曝光太短或温度太低，无法放大使用',
    tooStrong: '曝光太长或温度太高，不能按原样减去',
  },
  flat: {
    agrees: '它能让亮场变均匀',
    otherDust: '它的部分灰尘不在亮场中',
    lessEven: '另一张平场能让亮场更均匀',
    harms: '它让亮场更不均匀，像是用别的光路拍的',
    needsBias: '没有偏置场或暗场时，它会让亮场更不均匀',
    losesBias: '会从中减去主偏置场',
    doubted: '平场 {{name}} 可能留下灰尘环。{{reason}}',
    keepsBias:
      '平场 {{name}} 制作时未减偏置，四角会偏暗 – 请带上偏置场重新制作',
  },
};
