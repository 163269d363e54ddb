import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SpeciesId } from 'app/domain/species';

export type HelpTopic = 'recording' | 'scores' | 'limits' | 'observation' | 'privacy';

export type LicenceTopic = 'artwork' | 'model' | 'fonts' | 'data' | 'libraries';

/** Each tab has its own stack of these screens, so that the tab bar stays visible on all of them. */
export type StackParams = {
  Listen: { readonly autoStart?: boolean } | undefined;
  Candidates: undefined;
  Garden: { readonly movingSpeciesId?: SpeciesId } | undefined;
  Collection: undefined;
  CardDetail: { readonly speciesId: SpeciesId };
  ImageMaker: { readonly speciesId: SpeciesId } | { readonly gardenPage: number };
  Plaza: undefined;
  PublicGarden: { readonly memberId: string; readonly nickname: string };
  ComposeShare: { readonly speciesIds?: readonly SpeciesId[] } | undefined;
  Account: { readonly mode?: 'signIn' | 'signUp'; readonly returnAfterSignIn?: boolean } | undefined;
  MyShares: undefined;
  BlockedMembers: undefined;
  DeleteAccount: undefined;
  Settings: undefined;
  HelpArticle: { readonly topic: HelpTopic };
  Rules: undefined;
  Licences: { readonly topic: LicenceTopic };
};

export type TabName = 'ListenTab' | 'GardenTab' | 'PlazaTab' | 'SettingsTab';

export type TabParams = Record<TabName, NavigatorScreenParams<StackParams> | undefined>;

export type ScreenProps<Name extends keyof StackParams> = CompositeScreenProps<
  NativeStackScreenProps<StackParams, Name>,
  BottomTabScreenProps<TabParams>
>;

export type StackNavigation = ScreenProps<keyof StackParams>['navigation'];

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
