import type { Translation } from 'app/locales/translation';
import type { common as zh } from 'app/locales/zh/common';

export const common: Translation<typeof zh> = {
  appName: 'さえずりの枝',
  back: '戻る',
  help: 'ヘルプ',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  delete: '削除',
  retry: '再試行',
  loading: '読み込み中…',
  openSettings: '端末の設定を開く',
  tabs: { listen: '聴く', garden: '庭', plaza: '広場', settings: '設定' },
  gardenTabWithTotal: '庭、{{total}}種',
  permissionPrompts: {
    microphone: '鳥の声を聴くためにマイクを使います。音はこの端末の中だけで識別し、保存も送信もしません。',
    addPhoto: '作成した画像を写真に追加します。写真を読み取ることはありません。',
  },
  databaseError: {
    title: '庭を開けませんでした',
    message:
      '記録は変更されていません。端末の空き容量と、アプリが最新版であることを確かめてから、もう一度お試しください。アプリを削除すると記録も消えますので、削除しないでください。',
  },
  unexpectedError: {
    title: '問題が発生しました',
    message: '保存済みのカードとメモに影響はありません。もう一度お試しください。',
  },
};
