import type { Translation } from 'app/locales/translation';
import type { image as zh } from 'app/locales/zh/image';

export const image: Translation<typeof zh> = {
  title: '画像を作る',
  help: 'プレビューのとおりに保存されます。画像に入るのは鳥の名前、図版とその出典だけで、メモや日付は入りません。QRコードはこのアプリを指すだけで、あなたの情報は含みません。',
  preview: '画像のプレビュー：{{title}}',
  format: { label: '画像の比率', portrait: '縦長 3:4', square: '正方形 1:1' },
  qrCode: 'アプリのQRコードを入れる',
  save: '写真に保存',
  share: '共有',
  saved: '写真に保存しました',
  denied: '写真への追加が許可されていません。端末の設定で許可するか、「共有」をお使いください。',
  exportFailed: '画像を書き出せませんでした。端末の空き容量を確かめて、もう一度お試しください。',
  loadFailed: '図版を読み込めませんでした。',
  gardenSubtitle: '枝に集う{{total}}種の鳥',
};
