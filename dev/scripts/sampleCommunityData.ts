import type { ReportReason } from '@songbough/contract';

export const SAMPLE_PASSWORD = 'songbough-dev';
export const SAMPLE_MODERATOR_USERNAME = 'sample_moderator';

export interface SampleShare {
  readonly publicText: string;
  readonly scientificNames: readonly string[];
  readonly ageHours: number;
  /** Defaults to approved. */
  readonly status?: 'pending' | 'rejected';
  readonly likeCount?: number;
  readonly reportReasons?: readonly ReportReason[];
}

export interface SampleMember {
  readonly username: string;
  readonly nickname: string;
  readonly nameField: 'commonNameZh' | 'commonNameJa';
  readonly shares: readonly SampleShare[];
}

export const SAMPLE_MEMBERS: readonly SampleMember[] = [
  {
    username: 'xiaolin',
    nickname: '小林听鸟',
    nameField: 'commonNameZh',
    shares: [
      {
        publicText: '每天早上把我吵醒的原来是这三位。知道名字以后，居然不觉得吵了。',
        scientificNames: ['Pycnonotus sinensis', 'Streptopelia chinensis', 'Copsychus saularis'],
        ageHours: 3,
        likeCount: 4,
      },
      {
        publicText: '河边一声细细的“嘀——”，抬头只看到一道蓝光。',
        scientificNames: ['Alcedo atthis'],
        ageHours: 75,
        likeCount: 5,
      },
      {
        publicText: '办公楼下的老朋友，走两步就要翘一下尾巴。',
        scientificNames: ['Motacilla alba'],
        ageHours: 1.5,
        status: 'pending',
      },
      {
        publicText: '东门第三棵柳树上有它们的巢，大家快去看！',
        scientificNames: ['Upupa epops'],
        ageHours: 120,
        status: 'rejected',
      },
    ],
  },
  {
    username: 'haruka',
    nickname: 'はるか🌿',
    nameField: 'commonNameJa',
    shares: [
      {
        publicText:
          '朝の散歩で「ヒッ、ヒッ」という声。今年もジョウビタキが来てくれました。\nエナガの群れにも会えて、いい一日になりそうです。',
        scientificNames: ['Phoenicurus auroreus', 'Aegithalos caudatus'],
        ageHours: 0.4,
        likeCount: 3,
      },
      {
        publicText: '姿は最後まで見えませんでしたが、沢の音に負けない大きな声でした。',
        scientificNames: ['Troglodytes troglodytes', 'Motacilla cinerea'],
        ageHours: 50,
        likeCount: 2,
      },
      {
        publicText: '柿の木のてっぺんで高鳴き。秋ですね。',
        scientificNames: ['Lanius bucephalus'],
        ageHours: 0.8,
        status: 'pending',
      },
    ],
  },
  {
    username: 'laozhou',
    nickname: '西湖边的老周',
    nameField: 'commonNameZh',
    shares: [
      {
        publicText: '退休第一年，绕湖走了两百多圈，这些是一路听来的。不赶时间，鸟就会自己出声。',
        scientificNames: [
          'Urocissa erythroryncha',
          'Cyanopica cyanus',
          'Oriolus chinensis',
          'Dicrurus macrocercus',
          'Hirundo rustica',
          'Ardea cinerea',
          'Nycticorax nycticorax',
          'Gallinula chloropus',
          'Tachybaptus ruficollis',
          'Cuculus canorus',
          'Passer montanus',
          'Upupa epops',
        ],
        ageHours: 9,
        likeCount: 5,
      },
      {
        publicText: '带孙女上山，她比我先听见敲树干的声音。',
        scientificNames: ['Dendrocopos major', 'Picus canus'],
        ageHours: 200,
        likeCount: 3,
      },
    ],
  },
  {
    username: 'kenji',
    nickname: '山歩きのケンジ',
    nameField: 'commonNameJa',
    shares: [
      {
        publicText:
          '登山口で十分ほど、じっと耳を澄ませました。スコアの低い候補は、双眼鏡で確かめてから確認しています。',
        scientificNames: [
          'Ficedula narcissina',
          'Tarsiger cyanurus',
          'Sitta europaea',
          'Garrulus glandarius',
        ],
        ageHours: 27,
        likeCount: 4,
      },
      {
        publicText: 'スピーカーで鳴き声を流したら、すぐ近くまで来てくれました。おすすめです！',
        scientificNames: ['Ficedula narcissina'],
        ageHours: 2.5,
        status: 'pending',
      },
    ],
  },
  {
    username: 'amei',
    nickname: '阿梅',
    nameField: 'commonNameZh',
    shares: [
      {
        publicText: '我的第一只鸟！虽然只是麻雀，也开心了一整天 🐦',
        scientificNames: ['Passer montanus'],
        ageHours: 31,
        likeCount: 5,
      },
    ],
  },
  {
    username: 'optics_shop',
    nickname: '望远镜特卖',
    nameField: 'commonNameZh',
    shares: [
      {
        publicText: '想看清每一根羽毛吗？本店望远镜全场五折，今天下单再送三脚架！',
        scientificNames: ['Bombycilla garrulus'],
        ageHours: 100,
        reportReasons: ['spam', 'spam', 'other'],
      },
    ],
  },
];
