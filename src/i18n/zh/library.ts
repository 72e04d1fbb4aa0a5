import type { library as english } from '@/i18n/en/library';

export const library: typeof english = {
  empty: '还没有文件。打开一个 FITS 文件即可开始。',
  open: '打开 FITS',
  samples: '示例帧',
  samplesNote:
    '手头没有文件？“示例帧”会在本机模拟一晚的拍摄：亮场、偏置、暗场和平场。',
  column: {
    name: '名称',
    size: '尺寸',
    exposure: '曝光',
    colour: '色彩格式',
    opened: '上次打开',
    access: '访问状态',
  },
  added_one: '已添加 {{count}} 个文件',
  added_other: '已添加 {{count}} 个文件',
  remove: '从图库移除 {{name}}',
  removed: '已从列表移除 {{name}}，文件本身不受影响。',
};
