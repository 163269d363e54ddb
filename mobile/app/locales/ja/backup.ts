import type { Translation } from 'app/locales/translation';
import type { backup as zh } from 'app/locales/zh/backup';

export const backup: Translation<typeof zh> = {
  title: 'バックアップ',
  footer:
    '庭はこの端末にだけ保存され、コミュニティのアカウントとは同期されません。機種変更やアプリの削除の前に書き出してください。ファイルにはメモも含まれます。',
  export: {
    action: 'バックアップを書き出す',
    lastExported: '前回：{{date}}',
    neverExported: 'まだ書き出していません',
    emptyGarden: '庭にまだカードがありません',
    failed: '書き出せませんでした。端末の空き容量を確かめて、もう一度お試しください。',
    confirmTitle: 'ファイルを保存できましたか？',
    confirmMessage:
      'カード{{total}}枚とそのメモが入っています。クラウドや別の端末にも保管しておくと安心です。',
    confirm: '保存した',
    deny: '保存していない',
    dateNotRecorded: '書き出した日を記録できませんでした。ファイルには影響ありません。',
  },
  import: {
    action: 'バックアップを読み込む',
    description: '今の記録を上書きせずに統合します',
    doneTitle: '読み込みました',
    added: '追加',
    merged: '統合',
    skipped: 'スキップ',
    addedNotice: '追加したカードは未解放です。この端末でもう一度声を聴いて確認すると、広場に投稿できます。',
    unchanged: '{{total}}枚は同じ内容がすでにあるため、スキップしました。',
    unknownSpecies:
      '次の{{total}}種はこのバージョンにないため、スキップしました。ファイルを残しておき、アプリの更新後にもう一度読み込んでください。',
    moreSpecies: '…ほか{{total}}種',
    failedTitle: '読み込めませんでした',
    nothingChanged: '庭は何も変更されていません。',
    writeFailed: '記録を保存できませんでした。端末の空き容量を確かめて、もう一度お試しください。',
  },
  refusal: {
    tooLarge: 'ファイルが{{limit}} MBを超えています。このアプリで書き出したバックアップか確認してください。',
    unreadable: 'ファイルを開けません。クラウド上にある場合は、先に端末へダウンロードしてください。',
    empty: 'ファイルが空です。ダウンロードか書き出しをやり直してください。',
    notUtf8:
      'UTF-8のテキストとして読めません。書き出した元のファイルを選ぶか、編集した場合はUTF-8で保存し直してください。',
    malformedJson: 'ファイルが途中で切れているか、壊れています。ダウンロードか書き出しをやり直してください。',
    notBackup:
      'このアプリのバックアップではありません。バックアップのファイル名は songbough-backup で始まります。',
    newerVersion:
      '新しいバージョンで作られたバックアップです（形式{{formatVersion}}）。先にアプリを更新してください。',
    invalidHeader: 'ファイルの {{field}} がないか、正しくありません。',
    invalidCard: '{{cardNumber}}枚目のカードの「{{field}}」がないか、正しくありません。',
  },
  fields: {
    speciesId: '鳥の種類',
    firstConfirmedAt: '初めて確認した日',
    confirmCount: '確認回数',
    note: 'メモ',
    gardenPage: 'ページ',
    slot: '場所',
  },
};
