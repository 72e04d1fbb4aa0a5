import type { calibration as english } from '@/i18n/en/calibration';

export const calibration: typeof english = {
  master: { bias: '偏置场', dark: '暗场', flat: '平场' },
  withFlat: {
    none: '亮场 / 平场',
    bias: '(亮场 − 偏置场) / 平场',
    dark: '(亮场 − 暗场) / 平场',
    both: '(亮场 − 偏置场 − 暗场) / 平场',
  },
  withoutFlat: {
    none: '不校准',
    bias: '亮场 − 偏置场',
    dark: '亮场 − 暗场',
    both: '亮场 − 偏置场 − 暗场',
  },
  biasNotNeeded: '{{formula}} · 无需偏置场',
  sizeMismatch:
    '校准帧尺寸不匹配：{{master}}为 {{masterSize}}，待校准帧为 {{size}}',
  darkNeedsBias: '此暗场已扣除偏置 – 请同时选择主偏置场',
  biasHoldsNoBias: '用作偏置场的暗场已扣除偏置 – 请改选主偏置场',
  unlitFlat: '此平场没有光信号 – 请另选一个',
  turnedOver: '{{master}}的行序相反，已上下翻转',
  scaledUp: '{{master}}的数值范围为 0 到 1，已乘以 {{factor}}',
  scaledDown: '待校准帧的数值范围较小，{{master}}已除以 {{factor}}',
  eightBit: '{{master}}是 8 位的，而待校准帧不是 – 请改用以相同位深拍摄的',
  darkIsBiasFree: '暗场已扣除偏置，因此两者都会减去',
  darkLooksBiasFree: '暗场含有负值，似乎已扣除偏置 – 请同时选择主偏置场',
  biasTakenTwice: '这些亮场已扣除偏置，暗场会再扣除一次 – 请将暗场设为“无”',
  appliedBefore: '这些亮场此前已用{{master}}校准过',
  darkStrength:
    '暗场与这些亮场不匹配：其热像素在亮场中的强度为 {{percent}}%。请核对相机、曝光、增益和温度',
  tooBright:
    '{{master}}比待校准帧更亮，天空背景会变成负值。请核对其类型、偏移和位深',
  otherType: '所选{{master}}的文件头标明它是{{stated}}',
  flatAlone: '只用平场而没有暗场或偏置场，四角会过亮 – 请添加其中之一',
};
