export const common = {
  appName: '鸣枝',
  back: '返回',
  help: '帮助',
  cancel: '取消',
  close: '关闭',
  done: '完成',
  delete: '删除',
  retry: '重试',
  loading: '正在加载…',
  openSettings: '前往系统设置',
  tabs: { listen: '聆听', garden: '鸟园', plaza: '广场', settings: '设置' },
  gardenTabWithTotal: '鸟园，{{total}} 种',
  permissionPrompts: {
    microphone: '鸣枝用麦克风聆听鸟鸣。声音只在本机识别，不保存，不上传。',
    addPhoto: '鸣枝把你生成的图片添加到相册，不会读取你的照片。',
  },
  databaseError: {
    title: '暂时打不开鸟园',
    message:
      '你的记录没有被改动。请确认手机还有存储空间、应用已是最新版本，然后重试。卸载应用会清除记录，请不要卸载。',
  },
  unexpectedError: {
    title: '出了点问题',
    message: '已保存的鸟卡和笔记不受影响。请重试。',
  },
} as const;
