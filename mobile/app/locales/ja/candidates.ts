import type { Translation } from 'app/locales/translation';
import type { candidates as zh } from 'app/locales/zh/candidates';

export const candidates: Translation<typeof zh> = {
  title: '候補',
  help: 'スコアは0から1の値で、音がその種にどれだけ似ているかを表します。正解の確率ではありません。声紋はスコアが最も高かった3秒間で、横が時間、上ほど高い音です。\n行をタップすると、カードを解放せずに大きな絵を見られます。目録は「設定」で変更できます。',
  warning:
    '候補は間違っていることがあり、スコアは正解率ではありません。場所・姿・声と照らし合わせてから確認してください。',
  referenceOnly: '参考用：読み込んだ音声の候補は確認できず、庭にも加わりません。',
  listenAgain: 'もう一度聴く',
  importAnother: '別の音声を開く',
  announcement: '候補が{{total}}件見つかりました。1件目は{{name}}です',
  scoreCaption: '正解率ではありません',
  scoreLabel: 'スコア{{score}}、正解率ではありません',
  rowHint: 'カードを解放せずに大きな絵を表示します',
  window: '{{start}}〜{{end}}秒',
  windowLabel: '{{start}}秒から{{end}}秒の声紋',
  confirm: '確認',
  confirmLabel: '{{name}}を確認',
  confirmed: '確認済み',
  confirmFailed: '確認を保存できませんでした。端末の空き容量を確かめて、もう一度お試しください。',
  undo: '取り消す',
  undoLabel: '{{name}}の確認を取り消す',
  undone: '確認を取り消しました',
  undoFailed: '取り消せませんでした。カードは変わっていません。もう一度お試しください。',
  undoDialog: {
    title: 'メモごと取り消しますか？',
    message: '{{name}}のカードは今回の確認で作られました。取り消すと、カードと書いたメモが削除されます。',
    action: '取り消して削除',
  },
  card: { new: 'はじめての鳥', restored: '未解放', confirmed: '確認{{total}}回' },
  checklist: {
    listed: { china: '中国で記録あり', japan: '日本で記録あり', both: '日本と中国で記録あり' },
    unlisted: { china: '中国の目録にない種', japan: '日本の目録にない種', both: '日本と中国の目録にない種' },
  },
  notice: {
    interrupted: '聴き取りが中断されたため、最初の{{seconds}}秒だけを解析しました。',
    noSignal: {
      mic: 'マイクから音が届いていません。ミュートになっていないか、ほかのアプリが使っていないか確かめてください。',
      import: 'この音声には音が入っていません。',
    },
    lowSampleRate: {
      mic: 'マイクのサンプリング周波数が低く、高いさえずりを拾えません。ヘッドセットを外してお試しください。',
      import: 'この音声はサンプリング周波数が低く、高いさえずりが失われています。',
    },
    otherSound: {
      human: '主に人の声が聞こえました。',
      noise: '主に車や機械などの環境音が聞こえました。',
      amphibian: '主にカエルの声が聞こえました。',
      insect: '主に虫の声が聞こえました。',
      mammal: '主に犬などの動物の声が聞こえました。',
    },
  },
  empty: { title: '鳥が見つかりません', message: 'もう少し近づいて、静かなときにお試しください。' },
};
