import type { Translation } from 'app/locales/translation';
import type { licences as zh } from 'app/locales/zh/licences';

export const licences: Translation<typeof zh> = {
  artwork: {
    title: '図版',
    sections: [
      {
        heading: '古い図譜から生まれた424点',
        body: '図版は、Fuglerammeプロジェクトが下記の歴史的作品から切り出して修復し、CC BY-SA 4.0（creativecommons.org/licenses/by-sa/4.0）で公開しているものです。このアプリでは縮小、切り抜き、輪郭の処理を行っており、加工後の画像も同じライセンスに従います。',
      },
    ],
  },
  model: {
    title: '識別モデル',
    sections: [
      {
        heading: 'BirdNET 2.4',
        body: 'コーネル大学鳥類学研究所（K. Lisa Yang Center for Conservation Bioacoustics, Cornell Lab of Ornithology）とケムニッツ工科大学（Chemnitz University of Technology）が開発しました。両者はこのアプリに関与しておらず、推奨するものでもありません。',
      },
      {
        heading: 'ライセンス',
        body: 'CC BY-NC-SA 4.0：表示・非営利・継承（creativecommons.org/licenses/by-nc-sa/4.0）。',
      },
      {
        heading: '変更点',
        body: '端末で速く小さく動くよう計算グラフを書き換え、スペクトログラムの計算を畳み込みにまとめ、重みを量子化しました。再学習はしていません。変更後のモデルも同じライセンスに従います。',
      },
      {
        heading: '文献',
        body: 'Kahl, S., Wood, C. M., Eibl, M., & Klinck, H. (2021). BirdNET: A deep learning solution for avian diversity monitoring. Ecological Informatics, 61, 101236.',
      },
    ],
  },
  fonts: {
    title: 'フォント',
    sections: [
      {
        heading: '同梱のフォント',
        body: '下記のフォントから、使う文字だけを同梱しています。名前をタップするとライセンス全文を読めます。',
      },
    ],
  },
  data: {
    title: '鳥の名前と目録',
    sections: [
      {
        heading: '鳥の名前',
        body: 'BirdNET 2.4のラベル（コーネル大学鳥類学研究所・ケムニッツ工科大学、CC BY-NC-SA 4.0）をもとにし、分類はeBird/Clements 2021に従います。足りない名前は、OpenFauna（CC BY-SA 4.0。BirdNET、コーネル大学鳥類学研究所、Gill・Donsker・Rasmussen編 IOC World Bird Listによる）とBirdNET-Pi（CC BY-NC-SA 4.0）で補いました。',
      },
      {
        heading: '中国の目録',
        body: '鄭光美 編『中国鳥類分類与分布名録』第4版（中国観鳥記録中心の種リスト）にもとづき、『中国鳥類名録』12.0版と照合しました。',
      },
      {
        heading: '日本の目録',
        body: '日本鳥学会『日本鳥類目録 改訂第8版』から作られたリストにもとづきます。どちらの目録も迷鳥と外来種を含み、よく見られるかどうかは示しません。',
      },
      {
        heading: '科と、鳥以外の音',
        body: '科の区分はAVONET（Tobiasほか、2022）に、鳥以外の音の分類はBirdNET-GoとGBIFによります。',
      },
      {
        heading: '専門家の確認を経ていない部分',
        body: '一部の名前の対応づけ、いくつかの科名、ピンインの補正、図版の選定は言語モデルによるもので、鳥類学者の確認は受けていません。',
      },
    ],
  },
  libraries: {
    title: 'オープンソースソフトウェア',
    sections: [
      {
        heading: 'これらのプロジェクトに感謝します',
        body: 'このアプリは下記のソフトウェアを使っています。名前をタップするとライセンス全文を読めます。',
      },
    ],
  },
};
