export const settings = {
  title: '设置',
  saveFailed: '设置没能保存。请确认手机还有存储空间，然后重试。',
  language: { title: '语言 / 言語', name: '简体中文' },
  checklist: {
    title: '鸟类名录',
    footer: '不在所选名录上的候选鸟种会加上标记，但仍然列出，也可以确认。不会读取你的位置。',
    china: '中国',
    japan: '日本',
    both: '中国和日本',
  },
  images: {
    title: '图片',
    qrDefault: '默认附上二维码',
    footer: '二维码只指向本应用，不含任何个人标识。',
  },
  helpSection: '帮助',
  community: { title: '社区与隐私', account: '社区账号', rules: '社区规则' },
  licencesSection: '许可与致谢',
  about: {
    title: '关于',
    feedback: '意见反馈',
    feedbackFailed: '没有找到可以打开这个地址的应用。请长按复制下面的地址：',
    version: '版本 {{version}}',
    tagline: '听见一只鸟，认识一只鸟',
  },
} as const;
