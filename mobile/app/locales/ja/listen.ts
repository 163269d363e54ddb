import type { Translation } from 'app/locales/translation';
import type { listen as zh } from 'app/locales/zh/listen';

export const listen: Translation<typeof zh> = {
  title: '聴く',
  help: '鳥の声が聞こえたら緑のボタンをタップし、端末の下側にあるマイクを向けて静かに待ちます。聴き取りは12秒間で、3秒を過ぎればもう一度タップして早めに終えられます。通信は必要ありません。\n3〜30秒、20 MB以下の音声も読み込めます。その結果は参考用で、カードは解放されません。',
  reminder: '静かに観察し、野鳥に鳴き声を聞かせないでください',
  privacy: '音は端末内で処理し、保存も送信もしません',
  start: '聴き取りを開始',
  stop: '聴き取りを終了',
  retryAnalysis: 'もう一度識別する',
  import: '音声を開く',
  tips: '聴くコツ',
  lastOutcome: '前回の結果',
  progress: '進行状況',
  status: {
    idle: '鳥の声が聞こえたらタップ',
    recording: '聴いています・あと{{seconds}}秒',
    loadingModel: '識別モデルを準備しています…',
    analyzing: '解析しています・{{percent}}%',
    analysisFailed: '識別を完了できませんでした',
    finished: '識別が終わりました',
  },
  announcement: { recording: '聴いています', analyzing: '解析しています' },
  dailyBird: { title: '今日の一羽', label: '今日の一羽：{{name}}' },
  spectrogram: { live: 'リアルタイムの声紋', offset: '{{seconds}}秒' },
  heard: {
    title: 'ここまでに聞こえた鳥',
    none: '聞き分けた鳥がここに表示されます',
    loadingModel: '識別モデルを準備中です。音は聞き逃しません',
    modelFailed: '識別モデルを読み込めません。聴き終えたら再試行します',
  },
  permission: {
    title: 'マイクの許可が必要です',
    requestable: '鳥の声を聴くためにマイクを使います。音は端末内だけで識別し、保存も送信もしません。',
    blocked:
      'マイクの使用がオフになっています。端末の設定で許可してください。音は端末内だけで識別し、保存も送信もしません。',
    request: 'マイクを許可する',
  },
  recordingFailure: {
    tooShort: '音が短すぎます。3秒以上聴かせてください。',
    interrupted: '3秒たたないうちに中断されたため、識別できませんでした。',
    unavailable: 'マイクを使えません。通話やほかのアプリが使用している可能性があります。',
  },
  clip: {
    title: '音声を識別しています',
    chooseAnother: '選び直す',
    failure: {
      tooLarge: '音声は3〜30秒、20 MB以下にしてください。このファイルは大きすぎます。',
      tooShort: '音声は3〜30秒、20 MB以下にしてください。この音声は短すぎます。',
      tooLong: '音声は3〜30秒、20 MB以下にしてください。この音声は長すぎます。',
      unsupported:
        '対応していない音声です。破損していないWAV、MP3、M4A、AAC、FLAC、Oggのファイルを選んでください。',
      unreadable: 'ファイルを読み取れません。クラウド上にある場合は、先に端末へダウンロードしてください。',
    },
  },
  modelFailed: '識別モデルを読み込めませんでした。端末の空き容量を確かめて、もう一度お試しください。',
  analysisFailed: '識別モデルを実行できませんでした。音は残っているので、そのまま再試行できます。',
};
