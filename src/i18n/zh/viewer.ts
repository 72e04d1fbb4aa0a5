import type { viewer as english } from '@/i18n/en/viewer';

export const viewer: typeof english = {
  picture: '{{name}} 的图像',
  forgotten: '应用中已没有此文件，请从图库重新打开。',
  constant: '此帧没有任何起伏：所有像素都是 {{value}}',
  noValues: '此帧为空：所有像素都没有数值',
  info: { exposure: '曝光', gain: '增益', temperature: '温度', filter: '滤镜' },
  header: {
    title: '文件头',
    cards_one: '{{count}} 条',
    cards_other: '{{count}} 条',
  },
  pattern: {
    title: '拜耳排列',
    note: '文件头显示此帧为{{stated}}。如果彩色相机的图像发灰且带网格，或红蓝颠倒，请选择相机的排列方式。',
  },
  controls: '图像调整',
  fold: '收起调整面板',
  unfold: '展开调整面板',
  zoom: '缩放 {{percent}}%',
  auto: '自动拉伸',
  reset: '重置',
  type: '输入{{label}}',
  median: '中值',
  medians: '中值 R/G/B',
  clipped: {
    low: '暗部截断 {{share}}',
    high: '亮部饱和 {{share}}',
    counting: '正在统计截断像素…',
  },
  histogram: {
    label: '直方图',
    histLog: { label: '对数直方图', on: '对数', off: '线性' },
    histFull: { label: '全范围直方图', on: '全范围', off: '拉伸区' },
  },
  stretch: {
    black: { name: '黑点', tab: '黑点' },
    highlight: { name: '高光', tab: '高光' },
    gamma: { name: '伽马', tab: '伽马' },
    wbR: { name: '红色增益', tab: '红' },
    wbG: { name: '绿色增益', tab: '绿' },
    wbB: { name: '蓝色增益', tab: '蓝' },
  },
};
