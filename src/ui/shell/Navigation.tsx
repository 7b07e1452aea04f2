import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { COLORS } from '../kit/tokens';
import { AvatarBuilderScreen } from '../screens/avatarBuilder/AvatarBuilderScreen';
import { CropEditorScreen } from '../screens/cropEditor/CropEditorScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ExportProgressScreen } from '../screens/exportProgress/ExportProgressScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { SharedFileListener } from '../screens/import/SharedFileListener';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MakeVideoScreen } from '../screens/makeVideo/MakeVideoScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PrivacyChoiceScreen } from '../screens/privacyChoice/PrivacyChoiceScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { NoticeToast } from './NoticeToast';
import type { Routes } from './routes';
import { useNoticeLifetime } from './useNoticeLifetime';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.background } };
const SHEET: NativeStackNavigationOptions = { presentation: 'transparentModal', animation: 'fade' };
// On iOS a `fullScreenModal` takes the background engine's WebView out of the window, which suspends it.
const FULL_SCREEN: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'slide_from_bottom',
};
// iOS 26 goes back on a swipe anywhere on the screen, which would take the drags of sliders and the scrubber.
const DEFAULT_OPTIONS: NativeStackNavigationOptions = { headerShown: false, fullScreenGestureEnabled: false };

function renderScreenLayout({ children }: { children: ReactElement }) {
  return (
    <>
      {children}
      <NoticeToast />
    </>
  );
}

export function Navigation() {
  useNoticeLifetime();
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator screenOptions={DEFAULT_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Import" component={ImportScreen} options={SHEET} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="CropEditor" component={CropEditorScreen} options={FULL_SCREEN} />
        <Stack.Screen name="AvatarBuilder" component={AvatarBuilderScreen} />
        <Stack.Screen name="PrivacyChoice" component={PrivacyChoiceScreen} options={FULL_SCREEN} />
        <Stack.Screen name="MakeVideo" component={MakeVideoScreen} options={SHEET} />
        <Stack.Screen name="ExportProgress" component={ExportProgressScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={FULL_SCREEN} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
      <SharedFileListener />
    </NavigationContainer>
  );
}
