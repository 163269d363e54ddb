import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, type InitialState, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from 'app/components/common/AppText';
import { Icon, type IconName } from 'app/components/common/Icon';
import type { TabParams } from 'app/navigation/routes';
import { TabStack } from 'app/navigation/TabStack';
import { useGardenSummary } from 'app/storage/useGarden';
import { PALETTES } from 'app/theme/palette';
import { usePaletteName } from 'app/theme/useTheme';

const Tabs = createBottomTabNavigator<TabParams>();

const ListenStack = (): ReactElement => <TabStack rootName="Listen" />;
const GardenStack = (): ReactElement => <TabStack rootName="Garden" />;
const PlazaStack = (): ReactElement => <TabStack rootName="Plaza" />;
const SettingsStack = (): ReactElement => <TabStack rootName="Settings" />;

function createNavigationTheme(paletteName: keyof typeof PALETTES): Theme {
  const { accent, background, text, separator, danger } = PALETTES[paletteName];
  return {
    dark: paletteName === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: accent, background, card: background, text, border: separator, notification: danger },
  };
}

const NAVIGATION_THEMES = { light: createNavigationTheme('light'), dark: createNavigationTheme('dark') };

function createTabOptions(
  icon: IconName,
  label: string,
  accessibleLabel = label,
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: accessibleLabel,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'accent' : 'secondaryText'} />,
    // The bar's height is fixed. Under large text, iOS shows `title` enlarged on a long press.
    tabBarLabel: ({ focused }) => (
      <AppText size="caption2" color={focused ? 'accent' : 'secondaryText'} allowFontScaling={false}>
        {label}
      </AppText>
    ),
  };
}

export function RootNavigator({ initialState }: { readonly initialState?: InitialState }): ReactElement {
  const { t } = useTranslation();
  const paletteName = usePaletteName();
  const { cardCount } = useGardenSummary();
  const gardenLabel = t('common.tabs.garden');
  const gardenOptions =
    cardCount === 0
      ? createTabOptions('tree-outline', gardenLabel)
      : createTabOptions(
          'tree-outline',
          `${gardenLabel} ${cardCount}`,
          t('common.gardenTabWithTotal', { total: cardCount }),
        );

  return (
    <NavigationContainer theme={NAVIGATION_THEMES[paletteName]} initialState={initialState}>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarIconStyle: { height: 25 },
        }}
      >
        <Tabs.Screen
          name="ListenTab"
          component={ListenStack}
          options={createTabOptions('waveform', t('common.tabs.listen'))}
        />
        <Tabs.Screen name="GardenTab" component={GardenStack} options={gardenOptions} />
        <Tabs.Screen
          name="PlazaTab"
          component={PlazaStack}
          options={createTabOptions('account-group-outline', t('common.tabs.plaza'))}
        />
        <Tabs.Screen
          name="SettingsTab"
          component={SettingsStack}
          options={createTabOptions('cog-outline', t('common.tabs.settings'))}
        />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
