import type { files as english } from '@/i18n/en/files';

export const files: typeof english = {
  cannotShare: '此处无法分享 – 请改为保存文件',
  saveRefused: '无法保存到该位置 – 请另选一个位置',
  dialogRefused: '无法打开文件浏览器 – 请重试',
};
