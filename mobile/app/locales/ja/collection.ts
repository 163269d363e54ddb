import type { Translation } from 'app/locales/translation';
import type { collection as zh } from 'app/locales/zh/collection';

export const collection: Translation<typeof zh> = {
  title: '図鑑',
  help: '図版のある鳥を科ごとに並べています。未収集の鳥はシルエットで、図版のない鳥は確認すると「文字の記録」に入ります。識別できる全{{total}}種とメモを、かな・中国語名・ピンイン・学名で検索できます。見るだけではカードは解放されません。',
  progress: {
    all: '図版のある鳥',
    china: '図版のある中国の鳥',
    japan: '図版のある日本の鳥',
    label: '{{total}}種のうち{{collected}}種を収集',
    completeFamilies: 'そろった科 {{total}}',
    textOnly: '文字の記録 {{total}}種',
    invitation: '声を聴いて確認するたびに、シルエットが色づきます。',
    recent: '最近の収集',
  },
  filter: { collected: '収集済み', china: '中国', japan: '日本', clear: '絞り込みを解除' },
  order: {
    family: '科順',
    date: '日付順',
  },
  orderLabels: { family: '科順。タップで日付順に変更', date: '日付順。タップで科順に変更' },
  sections: { textOnly: '文字の記録', uncollected: '未収集' },
  speciesTotal: '{{total}}種',
  restored: '未解放',
  openIndex: '目次を開く',
  index: '目次',
  empty: {
    title: '収集した鳥はまだいません',
    message: '「聴く」で鳥の声を識別して確認すると、ここに並びます。',
  },
  search: {
    label: '鳥とメモを検索',
    placeholder: '名前・学名・メモ',
    clear: '検索をクリア',
    resultTotal: '{{total}}種見つかりました',
    emptyTitle: '見つかりませんでした',
    emptyMessage: '和名は、かなで入力してください。\n名前の一部や学名でも探せます。',
    filteredMessage: '検索に一致する{{total}}種が、絞り込みで非表示になっています。',
    failedTitle: '検索できませんでした',
    failedMessage: '端末の空き容量を確認して、もう一度お試しください。',
  },
};
