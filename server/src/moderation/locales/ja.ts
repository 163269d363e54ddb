import { createDateFormat } from './dateFormat';
import type { Strings } from './zh';

export const ja: Strings = {
  locale: 'ja',
  dateFormat: createDateFormat('ja', 'Asia/Tokyo'),
  languageName: '日本語',
  appName: 'さえずりの枝',
  siteName: '審査',
  navigation: '審査メニュー',
  signOut: 'ログアウト',
  signIn: {
    title: 'モデレーターのログイン',
    username: 'ユーザー名',
    password: 'パスワード',
    submit: 'ログイン',
    hint: 'モデレーターのアカウントはサーバー管理者が作成します。アプリのアカウントとは別のものです。',
    invalidCredentials: 'ユーザー名またはパスワードが正しくありません。',
  },
  sections: {
    pending: {
      label: '審査待ち',
      description: '古い投稿から順に並びます。承認すると、ニックネーム・鳥の名前・本文がすぐに公開されます。',
      emptyTitle: 'すべて審査しました',
      emptyMessage: '新しい投稿は、ページを再読み込みすると表示されます。',
    },
    reports: {
      label: '通報',
      description: '通報を投稿ごとにまとめ、古いものから順に並べています。',
      emptyTitle: '未対応の通報はありません',
      emptyMessage: 'メンバーが通報した投稿がここに表示されます。',
    },
    published: {
      label: '公開中',
      description:
        '広場に出ている投稿を、新しく承認した順に並べています。誤って承認した投稿はここで非公開にできます。',
      emptyTitle: '公開中の投稿はありません',
      emptyMessage: '承認した投稿がここに表示されます。',
    },
    'audit-log': {
      label: '履歴',
      description: 'モデレーターの操作の履歴です。削除されたニックネームや本文は残りません。',
      emptyTitle: '履歴はまだありません',
      emptyMessage: 'モデレーターの操作がここに表示されます。',
    },
  },
  rules: {
    title: 'コミュニティルールを確認',
    items: [
      '巣や希少種の場所を書いていない',
      '鳴き声の再生や餌付けをしたり、勧めたりしていない',
      '暴言・嫌がらせ・差別・個人情報がない（ニックネームも同様）',
      '広告、違法な内容、同じ内容の繰り返しでない',
      '「解放済み」を観察の証明や学術記録として示していない',
    ],
  },
  actions: {
    approve: '承認',
    reject: '却下',
    take_down: '公開を停止',
    dismiss_reports: '通報を棄却',
    remove_member: 'メンバーを削除',
  },
  notices: {
    approve: '承認しました。投稿は公開されています。',
    reject: '却下しました。投稿は公開されません。',
    take_down: '投稿の公開を停止しました。',
    dismiss_reports: '通報を棄却しました。投稿は公開されたままです。',
    remove_member: 'メンバーとそのすべての投稿を削除しました。',
    outdated: '変更はありません。すでに本人が削除したか、対応済みです。',
  },
  reasons: { spam: 'スパム', abusive: '暴言・嫌がらせ', wrong_content: '不適切な内容', other: 'その他' },
  birds: '鳥',
  reportReasons: '通報の理由',
  olderEntries: 'さらに前を見る',
  deletedMember: '削除されたアカウント',
  deletedShare: '投稿は削除されました',
  describeRemainder: (shareCount) => `このあとに、あと${shareCount}件あります。`,
  removal: {
    title: 'このメンバーを削除しますか？',
    effects: [
      'アカウント、すべての投稿、いいね、ブロックが完全に削除され、元に戻せません。',
      'すべての端末でログアウトされ、ユーザー名は再び登録できるようになります。',
      'このメンバーが送った通報は、通報者を伏せて残ります。',
      'このメンバーの端末にある庭とメモには影響しません。',
    ],
    confirm: '完全に削除',
    cancel: 'キャンセル',
  },
  errors: {
    notFound: {
      title: 'ページが見つかりません',
      message: 'アドレスが間違っているか、内容が削除されています。',
    },
    expiredForm: {
      title: 'ページの有効期限が切れました',
      message:
        '何も変更されていません。Cookie が有効で、アドレスが https で始まることを確かめてから、やり直してください。',
    },
    rateLimited: { title: '試行回数が多すぎます', message: 'しばらく待ってからログインしてください。' },
    serverFault: {
      title: 'サーバーが応答できません',
      message: 'しばらくしてから戻り、直前の操作が反映されているか確かめてください。',
    },
  },
  backToQueue: '審査に戻る',
};
