import type { files as english } from '@/i18n/en/files';

export const files: typeof english = {
  cannotShare: '此处无法分享 – 请改为保存文件',
  cannotShareList: '此处无法分享',
  saveRefused: '无法保存到该位置 – 请另选一个位置',
  dialogRefused: '无法打开文件浏览器 – 请重试',
  access: {
    ok: '正常',
    short: '文件不完整',
    stale: '需要重新链接',
    replaced: '文件已被替换',
    cleared: '已被清除',
  },
  replaced: '此文件已被另一帧替换 – 请重新链接',
  leftOut: '{{name}} 不完整，未使用',
  leftOutMany: '有 {{count}} 个文件不完整，未使用，例如 {{name}}',
  needsTap: '浏览器只在点按后才允许访问此文件 – 请重试',
  tooMany:
    'FieldStack 最多保存 {{limit}} 个文件，加上这些将有 {{total}} 个 – 请从图库中移除一些，或删除一个项目',
  relinking: '正在查找丢失的文件',
  relink: '重新链接',
  relinkFolder: '按文件夹重新链接',
  relinked_one: '已重新链接 {{count}} 个文件',
  relinked_other: '已重新链接 {{count}} 个文件',
  noneInFolder: '该文件夹中没有任何丢失的文件',
  manyCompressed_one: '{{cause}}，另有 {{count}} 个文件也是如此',
  manyCompressed_other: '{{cause}}，另有 {{count}} 个文件也是如此',
  emptyFolder: '该文件夹中没有 FITS 文件',
  otherFrame: {
    title: '这似乎是另一帧',
    message: '原来：{{was}}\n所选：{{picked}}',
    accept: '仍然链接',
  },
  fleeting: {
    title: '这些文件之后需要重新链接',
    message:
      'FieldStack 关闭后，Android 不会保留这 {{count}} 个文件的访问权限。改为选择它们所在的文件夹即可全部保留。',
    moveFirst:
      'FieldStack 关闭后，Android 不会保留这 {{count}} 个文件的访问权限。整个文件夹的权限可以保留，但“Download”本身和存储根目录除外。请把文件放入单独的文件夹，再选择该文件夹。',
    accept: '仍然添加',
  },
  saved: '已保存为 {{name}}',
  source: { files: '添加文件', folder: '添加文件夹', library: '从图库添加' },
  fromLibrary: {
    title: '从图库添加',
    add_one: '添加 {{count}} 帧',
    add_other: '添加 {{count}} 帧',
  },
  foldersUnavailable: '此版本无法打开文件夹 – 请直接选择文件',
  notSeekable: '该应用只能以数据流方式提供文件 – 请先保存到本机再打开',
};
