import type { Translation } from 'app/locales/translation';
import type { card as zh } from 'app/locales/zh/card';

export const card: Translation<typeof zh> = {
  title: 'カード',
  speciesTitle: '鳥の情報',
  textOnly: '文字の記録',
  checklists: {
    both: '日本と中国で記録あり',
    china: '中国で記録あり',
    japan: '日本で記録あり',
    neither: '日本と中国の目録にない種',
  },
  seal: { unlocked: '初音', restored: '旧蔵' },
  state: { unlocked: '解放済み', restored: 'バックアップから復元、未解放', uncollected: '未収集' },
  restoredNotice:
    'バックアップから復元した未解放のカードです。この端末でもう一度声を聴いて確認すると解放され、広場に投稿できます。',
  uncollectedNotice: '声を聴いて確認すると、庭にやってきます。\n見るだけではカードは解放されません。',
  disclaimer: '「解放」は識別結果を確認したしるしです。野外で出会った証明や、学術的な記録ではありません。',
  firstConfirmed: '初めて確認した日',
  confirmations: '確認回数',
  confirmationTotal: '{{total}}回',
  makeImage: '画像を作る',
  shareToPlaza: '広場に投稿',
  move: '場所を変える',
  gardenPage: '庭の{{page}}ページ目',
  zoom: {
    open: '{{name}}の図版を拡大する',
    illustration: '{{name}}の図版',
    zoomIn: '拡大',
    zoomOut: '縮小',
  },
  note: {
    label: 'メモ',
    placeholder: 'どこで、どんな様子でしたか？メモはこの端末にだけ保存されます。',
    saved: '保存済み',
    saving: '保存中…',
    unsaved: '未保存',
    tooLong: '{{excess}}文字多いため、保存できません。',
    joinedOverLimit:
      'バックアップとの統合で{{limit}}文字を超えました。全文が残っています。短くはできますが、これ以上長くはできません。',
    saveFailed:
      'メモを保存できませんでした。入力した文章はここに残っています。端末の空き容量を確かめてください。',
    loadFailed: 'メモを読み込めませんでした。内容は変更されていません。',
    leaveTitle: 'メモが保存されていません',
    leaveMessage: 'このまま戻ると、最後に保存したあとの変更は失われます。',
    discard: '変更を破棄',
  },
  deletion: {
    title: '「{{name}}」のカードを削除しますか？',
    message: '確認した日、確認回数、メモも削除され、元に戻せません。広場への投稿には影響しません。',
    confirm: 'カードを削除',
    failed: '削除できませんでした。カードは残っています。もう一度お試しください。',
    done: '「{{name}}」のカードを削除しました',
  },
};
