import type { stacking as english } from '@/i18n/en/stacking';

export const stacking: typeof english = {
  mono: '单色',
  verdict: {
    good: '良好',
    soft: '模糊',
    trailed: '拖线',
    cloud: '有云',
    brightSky: '天光过亮',
  },
  judged: '{{name}}：{{grounds}}',
  good: '{{stars}} 颗星点，半径 {{hfr}} 像素，当晚为 {{usual}}',
  soft: '半径 {{hfr}} 像素，当晚为 {{usual}}',
  trailed: '拉长比 {{elongation}}，当晚为 {{usual}}',
  brightSky: '噪声是当晚的 {{times}} 倍',
  starsLost: '{{stars}} 颗星点，当晚为 {{usual}} 颗',
  starsDimmed: '四分之一的星点暗至 {{percent}}% 或更低',
  skipped: {
    size: '尺寸不同',
    colour: '色彩格式不同',
    processed: '已经处理过',
    raw: '未像其余亮场那样处理',
    notALight: '不是亮场',
    blank: '空白',
    blocked: '部分被遮挡',
    copy: '其他亮场的副本',
    turned: '画面已旋转：需要“旋转”对齐',
    unmatched: '无法对齐',
  },
  needTwo: '请至少勾选 2 张亮场',
  noTwoAlike: '勾选的亮场中没有 2 张相互匹配。{{reason}}',
  otherSize: '尺寸不匹配：{{size}}，参考帧为 {{wanted}}',
  otherPattern: '色彩格式不匹配：{{pattern}}，参考帧为 {{wanted}}',
  unstatedMosaic:
    '这些亮场似乎来自彩色相机，但未注明拜耳阵列，因此按单色叠加。请打开第一张亮场并设置阵列',
  xTrans: '无法在此叠加 X-Trans 阵列的图像，请先将亮场转换为 RGB',
  aStack: '这是叠加完成的图像，而其余是单张亮场',
  notAStack: '这是单张亮场，而其余是叠加完成的图像',
  calibrated: '此帧已校准，而其余亮场未经校准',
  notCalibrated: '此帧未经校准，而其余亮场已校准',
  copy: '这是 {{name}} 的副本',
  turned:
    '画面旋转了 {{degrees}}° 或重新对焦过，四角偏移 {{pixels}} 像素。请将对齐设为“旋转”',
  notALight: '文件头标明它是{{type}}，而不是亮场',
  blank: '所有像素均缺失',
  blocked: '约 {{percent}}% 的画面被遮挡，可能是屋顶、树木或厚云',
  oneLeft: '可用的亮场不足 2 张。{{name}}：{{reason}}',
  fewStars:
    '星点太少，无法对齐（找到 {{found}} 颗，至少需要 {{least}} 颗）：可能有云、结露或星点拖线',
  sparseMatch:
    '它的 {{found}} 颗星点中与参考帧匹配的太少：可能星点太暗，或画面是镜像或另一个目标',
  noMatch: '星点与参考帧不匹配：画面可能是镜像或另一个目标',
  poorFrame: '星点太少，无法对齐：几乎看不到参考帧中的星点',
  poorReference: '参考帧的星点太少：几乎看不到此帧中的星点',
  starlessReference:
    '参考帧 {{name}} 的星点太少，无法作为对齐基准（找到 {{found}} 颗，至少需要 {{least}} 颗）。请取消勾选它，或将对齐设为“无”',
  noneAligned: '没有其他亮场能与 {{reference}} 对齐。{{name}}：{{reason}}',
};
