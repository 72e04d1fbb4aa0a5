import type { settings as english } from '@/i18n/en/settings';

export const settings: typeof english = {
  language: '语言',
  languageNote: '所有文字立即切换。',
  languages: { en: 'English', zh: '中文' },
  defaultGamma: '默认伽马',
  defaultGammaNote: '查看器中“重置”后使用的值。',
  autoTarget: '自动拉伸目标背景',
  autoTargetNote: '自动拉伸后天空背景的亮度。',
  defaultKappa: '默认剔除阈值 κ',
  defaultKappaNote: '用于新的主校准帧和项目。越小剔除越多。',
  guard: '内存保护',
  guardNote: '叠加所需内存超过可用内存的 40% 时先提醒。',
  on: '开',
  off: '关',
  oneThread:
    '只能使用一个处理器核心：速度较慢，但结果相同。下一个任务会再次尝试使用多个核心。原因：{{cause}}',
  privacy: 'FieldStack 不联网，也不收集任何数据。你的文件始终留在原处。',
};
