export const garden = {
  title: '我的鸟园',
  total: '{{total}} 种',
  help: '每确认一种新的鸟，它就会落上枝头，树也跟着长叶、开花。每页可容纳 30 种。轻点查看鸟卡，长按可以换个位置。褪色带锁的鸟来自备份，再次听到并确认即可解锁。',
  openCollection: '图鉴',
  // A line from Weng Sen's "Joys of Reading in the Four Seasons" (13th century).
  inscription: '好鸟枝头亦朋友',
  seal: '鸣',
  restoredBird: '{{name}}，来自备份，未解锁',
  arrived: '{{name}}来到了鸟园',
  empty: {
    title: '听一听，\n迎来第一只鸟',
    action: '去聆听',
  },
  pages: {
    previous: '上一页',
    next: '下一页',
    position: '第 {{page}} 页，共 {{total}} 页',
  },
  share: {
    title: '分享本页',
    image: '生成图片',
    imageDescription: '把这一页做成一幅花鸟画',
    plaza: '分享到广场',
    plazaDescription: '只公开昵称、鸟名和你另写的文字',
    plazaUnavailable: '本页还没有已解锁的鸟卡',
  },
  move: {
    action: '移动位置',
    instruction: '为{{name}}选个空位，或与另一只鸟交换',
    emptySlot: '移到第 {{row}} 层左起第 {{column}} 个位置',
    swap: '与{{name}}交换位置',
    keep: '让{{name}}留在原位',
    done: '已移动{{name}}',
    failed: '没能移动，鸟卡仍在原位。请确认手机还有存储空间，然后重试。',
  },
} as const;
