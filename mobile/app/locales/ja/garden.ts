import type { Translation } from 'app/locales/translation';
import type { garden as zh } from 'app/locales/zh/garden';

export const garden: Translation<typeof zh> = {
  title: 'わたしの庭',
  total: '{{total}}種',
  help: '新しい鳥を確認するたびに枝にとまり、木には葉が茂って花が咲きます。1ページに30種まで。タップでカードを開き、長押しで場所を変えられます。色が薄く鍵のついた鳥はバックアップから復元したもので、もう一度聴いて確認すると解放されます。',
  openCollection: '図鑑',
  // The opening of an anonymous poem in the Kokin Wakashu (10th century).
  inscription: '百千鳥さへづる春は',
  seal: '囀',
  restoredBird: '{{name}}、バックアップから復元、未解放',
  arrived: '{{name}}が庭にやってきました',
  empty: {
    title: '声を聴いて、\n最初の一羽を',
    action: '聴いてみる',
  },
  pages: {
    previous: '前のページ',
    next: '次のページ',
    position: '{{total}}ページ中{{page}}ページ目',
  },
  share: {
    title: 'ページを共有',
    image: '画像を作る',
    imageDescription: 'このページを一枚の花鳥画にします',
    plaza: '広場に投稿',
    plazaDescription: 'ニックネーム、鳥の名前、投稿文だけを公開します',
    plazaUnavailable: 'このページには解放済みのカードがありません',
  },
  move: {
    action: '場所を変える',
    instruction: '{{name}}の移動先か、入れ替える鳥を選択',
    emptySlot: '{{row}}段目の左から{{column}}番目へ移動',
    swap: '{{name}}と入れ替える',
    keep: '{{name}}を今の場所に残す',
    done: '{{name}}を移動しました',
    failed:
      '移動できませんでした。カードは元の場所にあります。端末の空き容量を確かめて、もう一度お試しください。',
  },
};
