import type { calibration as english } from '@/i18n/en/calibration';

export const calibration: typeof english = {
  master: { bias: '偏置场', dark: '暗场', flat: '平场' },
  none: '不校准',
  less: {
    bias: '亮场 − 偏置场',
    dark: '亮场 − 暗场',
    both: '亮场 − 偏置场 − 暗场',
    scaled: '亮场 − 偏置场 − {{k}} × (暗场 − 偏置场)',
    scaledBoth: '亮场 − 偏置场 − {{k}} × 暗场',
    scaledDark: '亮场 − {{k}} × 暗场',
  },
  inSomeLights: '{{all}} 张亮场中的 {{some}} 张（如 {{name}}）：{{remark}}',
  onNight: '{{night}}：{{remark}}',
  lightOver: '亮场 / {{divisor}}',
  differenceOver: '({{difference}}) / {{divisor}}',
  flatLessBias: '(平场 − 偏置场)',
  withRange: '{{formula}} · k = {{range}}',
  withHotPixels: '{{formula}} · 热像素 × {{range}}',
  withGlow: '{{formula}} · 辉光 × {{range}}',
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
  darkStrengthInSome:
    '暗场与 {{all}} 张亮场中的 {{some}} 张不匹配：其热像素在这些亮场中的强度为 {{percent}}%。请核对它们的曝光、增益和温度',
  darkScaled: '暗场已按每张不匹配的亮场分别缩放',
  flatNeedsBias: '此平场仍含偏置 – 请同时选择主偏置场',
  flatLevelLost:
    '此平场已除以自身均值，无法再减去偏置 – 请带上主偏置场重新制作',
  corners: {
    bright: '校准后四角偏亮 {{percent}}%。{{cause}}',
    dark: '校准后四角偏暗 {{percent}}%。{{cause}}',
  },
  cause: {
    darkBiasFree: '暗场很可能已扣除偏置 – 请同时选择主偏置场，或核对其偏移',
    darkMisfit: '很可能是暗场不匹配所致',
    darkLevel:
      '暗场不匹配，而缩放其整体水平需要偏置场 – 请选择参数相同的主偏置场',
    tooLittle: '{{master}}很可能扣得太少 – 请核对其偏移和读出模式',
    tooMuch: '{{master}}很可能扣得太多 – 请核对其偏移和读出模式',
    flatHoldsBias:
      '平场可能仍含偏置 – 请在平场栏中注明；否则请核对{{master}}的偏移',
    otherFlat: '平场很可能是用另一套光路拍摄的',
  },
  tooBright:
    '{{master}}比待校准帧更亮，天空背景会变成负值。请核对其类型、偏移和位深',
  otherType: '所选{{master}}的文件头标明它是{{stated}}',
  flatAlone: '只用平场而没有暗场或偏置场，四角会过亮 – 请添加其中之一',
};
