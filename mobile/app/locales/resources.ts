import { account as jaAccount } from 'app/locales/ja/account';
import { backup as jaBackup } from 'app/locales/ja/backup';
import { candidates as jaCandidates } from 'app/locales/ja/candidates';
import { card as jaCard } from 'app/locales/ja/card';
import { collection as jaCollection } from 'app/locales/ja/collection';
import { common as jaCommon } from 'app/locales/ja/common';
import { garden as jaGarden } from 'app/locales/ja/garden';
import { help as jaHelp } from 'app/locales/ja/help';
import { image as jaImage } from 'app/locales/ja/image';
import { licences as jaLicences } from 'app/locales/ja/licences';
import { listen as jaListen } from 'app/locales/ja/listen';
import { plaza as jaPlaza } from 'app/locales/ja/plaza';
import { settings as jaSettings } from 'app/locales/ja/settings';
import { account as zhAccount } from 'app/locales/zh/account';
import { backup as zhBackup } from 'app/locales/zh/backup';
import { candidates as zhCandidates } from 'app/locales/zh/candidates';
import { card as zhCard } from 'app/locales/zh/card';
import { collection as zhCollection } from 'app/locales/zh/collection';
import { common as zhCommon } from 'app/locales/zh/common';
import { garden as zhGarden } from 'app/locales/zh/garden';
import { help as zhHelp } from 'app/locales/zh/help';
import { image as zhImage } from 'app/locales/zh/image';
import { licences as zhLicences } from 'app/locales/zh/licences';
import { listen as zhListen } from 'app/locales/zh/listen';
import { plaza as zhPlaza } from 'app/locales/zh/plaza';
import { settings as zhSettings } from 'app/locales/zh/settings';

export const RESOURCES = {
  zh: {
    account: zhAccount,
    backup: zhBackup,
    candidates: zhCandidates,
    card: zhCard,
    collection: zhCollection,
    common: zhCommon,
    garden: zhGarden,
    help: zhHelp,
    image: zhImage,
    licences: zhLicences,
    listen: zhListen,
    plaza: zhPlaza,
    settings: zhSettings,
  },
  ja: {
    account: jaAccount,
    backup: jaBackup,
    candidates: jaCandidates,
    card: jaCard,
    collection: jaCollection,
    common: jaCommon,
    garden: jaGarden,
    help: jaHelp,
    image: jaImage,
    licences: jaLicences,
    listen: jaListen,
    plaza: jaPlaza,
    settings: jaSettings,
  },
};
