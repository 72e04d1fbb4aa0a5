import type { matching as english } from '@/i18n/en/matching';

export const matching: typeof english = {
  matches: '匹配',
  otherSize: '尺寸不同',
  all: { lights: '亮场为', flats: '平场为' },
  some: {
    lights_one: '{{count}} 张亮场为',
    lights_other: '{{count}} 张亮场为',
    flats_one: '{{count}} 张平场为',
    flats_other: '{{count}} 张平场为',
  },
  differs: {
    camera: '相机 {{own}}，{{frames}} {{wanted}}',
    binning: '像素合并 {{own}}，{{frames}} {{wanted}}',
    filter: '滤镜 {{own}}，{{frames}} {{wanted}}',
    exposure: '曝光 {{own}}，{{frames}} {{wanted}}',
    gain: '增益 {{own}}，{{frames}} {{wanted}}',
    offset: '偏移 {{own}}，{{frames}} {{wanted}}',
  },
  warmer: '温度高 {{degrees}} °C',
  cooler: '温度低 {{degrees}} °C',
  earlier_one: '拍摄时间早一天以上',
  earlier_other: '拍摄时间早 {{count}} 天',
  later_one: '拍摄时间晚一天以上',
  later_other: '拍摄时间晚 {{count}} 天',
  unknown: {
    camera: '相机未知',
    binning: '像素合并未知',
    filter: '滤镜未知',
    exposure: '曝光未知',
    gain: '增益未知',
    offset: '偏移未知',
    temperature: '温度未知',
    date: '日期未知',
  },
  mixed: {
    filters: '亮场使用了不同的滤镜（{{values}}），将混合成一幅图像',
    exposures: '亮场的曝光时间不同（{{values}}），合成时不作区分',
  },
  warning: '{{master}}与亮场不一致：{{reason}}',
};
