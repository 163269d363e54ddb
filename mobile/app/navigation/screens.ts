import type { ComponentType } from 'react';
import { AccountScreen } from 'app/components/account/AccountScreen';
import { BlockedMembersScreen } from 'app/components/account/BlockedMembersScreen';
import { DeleteAccountScreen } from 'app/components/account/DeleteAccountScreen';
import { MySharesScreen } from 'app/components/account/MySharesScreen';
import { CardDetailScreen } from 'app/components/card/CardDetailScreen';
import { CollectionScreen } from 'app/components/collection/CollectionScreen';
import { GardenScreen } from 'app/components/garden/GardenScreen';
import { ImageMakerScreen } from 'app/components/image/ImageMakerScreen';
import { CandidatesScreen } from 'app/components/listen/CandidatesScreen';
import { ListenScreen } from 'app/components/listen/ListenScreen';
import { ComposeShareScreen } from 'app/components/plaza/ComposeShareScreen';
import { PlazaScreen } from 'app/components/plaza/PlazaScreen';
import { PublicGardenScreen } from 'app/components/plaza/PublicGardenScreen';
import { HelpArticleScreen } from 'app/components/settings/HelpArticleScreen';
import { LicencesScreen } from 'app/components/settings/LicencesScreen';
import { RulesScreen } from 'app/components/settings/RulesScreen';
import { SettingsScreen } from 'app/components/settings/SettingsScreen';
import type { ScreenProps, StackParams } from 'app/navigation/routes';

type ScreenComponents = { readonly [Name in keyof StackParams]: ComponentType<ScreenProps<Name>> };

export const ROOT_SCREENS = {
  Listen: ListenScreen,
  Garden: GardenScreen,
  Plaza: PlazaScreen,
  Settings: SettingsScreen,
} satisfies Partial<ScreenComponents>;

export const SHARED_SCREENS: Omit<ScreenComponents, keyof typeof ROOT_SCREENS> = {
  Candidates: CandidatesScreen,
  Collection: CollectionScreen,
  CardDetail: CardDetailScreen,
  ImageMaker: ImageMakerScreen,
  PublicGarden: PublicGardenScreen,
  ComposeShare: ComposeShareScreen,
  Account: AccountScreen,
  MyShares: MySharesScreen,
  BlockedMembers: BlockedMembersScreen,
  DeleteAccount: DeleteAccountScreen,
  HelpArticle: HelpArticleScreen,
  Rules: RulesScreen,
  Licences: LicencesScreen,
};
