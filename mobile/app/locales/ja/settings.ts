import type { Translation } from 'app/locales/translation';
import type { settings as zh } from 'app/locales/zh/settings';

export const settings: Translation<typeof zh> = {
  title: '設定',
  saveFailed: '設定を保存できませんでした。端末の空き容量を確かめて、もう一度お試しください。',
  language: { title: '言語 / 语言', name: '日本語' },
  checklist: {
    title: '鳥類目録',
    footer: '選んだ目録にない候補には印が付きますが、表示も確認もできます。位置情報は使いません。',
    china: '中国',
    japan: '日本',
    both: '両方',
  },
  images: {
    title: '画像',
    qrDefault: 'QRコードを最初から付ける',
    footer: 'QRコードはこのアプリを指すだけで、個人を識別する情報は含みません。',
  },
  helpSection: 'ヘルプ',
  community: {
    title: 'コミュニティとプライバシー',
    account: 'コミュニティアカウント',
    rules: 'コミュニティルール',
  },
  licencesSection: 'ライセンスと謝辞',
  about: {
    title: 'このアプリについて',
    feedback: 'ご意見・お問い合わせ',
    feedbackFailed: 'この連絡先を開けるアプリが見つかりません。下の連絡先を長押ししてコピーしてください。',
    version: 'バージョン {{version}}',
    tagline: '声を聴いて、鳥を知る',
  },
};
