import type { library as english } from '@/i18n/en/library';

export const library: typeof english = {
  empty: '还没有文件。打开一个 FITS 文件即可开始。',
  open: '打开 FITS',
  openFolder: '打开文件夹',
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
  order: {
    title: '排序方式',
    current: '排序方式：{{order}}',
    opened: '上次打开',
    name: '名称',
    captured: '拍摄时间',
    radius: '星点半径',
  },
  radius: '半径 {{radius}}',
  rejected: '已剔除',
  refused_one: '有 {{count}} 个文件无法打开',
  refused_other: '有 {{count}} 个文件无法打开',
  moreRefused_one: '显示更多（还有 {{count}} 个）',
  moreRefused_other: '显示更多（还有 {{count}} 个）',
  removeAll: {
    label: '全部移除',
    title_one: '从图库移除这 {{count}} 项？',
    title_other: '从图库移除全部 {{count}} 项？',
    message: '文件仍留在原处，主帧和项目也不受影响。',
    done_one: '已移除 {{count}} 项，文件本身不受影响。',
    done_other: '已移除 {{count}} 项，文件本身不受影响。',
  },
  added_one: '已添加 {{count}} 个文件',
  added_other: '已添加 {{count}} 个文件',
  remove: '从图库移除 {{name}}',
  removed: '已从列表移除 {{name}}，文件本身不受影响。',
};
