export const image = {
  title: '生成图片',
  help: '预览就是保存下来的样子。图片里只有鸟名、插画和插画出处，不含笔记和日期。二维码只指向本应用，不含你的任何信息。',
  preview: '图片预览：{{title}}',
  format: { label: '图片比例', portrait: '竖版 3:4', square: '方形 1:1' },
  qrCode: '附上应用二维码',
  save: '保存到相册',
  share: '分享',
  saved: '已保存到相册',
  denied: '还没有向相册添加照片的权限。可以在系统设置里开启，或改用“分享”。',
  exportFailed: '没能导出图片。请确认手机还有存储空间，然后重试。',
  loadFailed: '插画没能加载。',
  gardenSubtitle: '枝头的 {{total}} 种鸟',
} as const;
