import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BadgeDraft } from '../../flows/athlete/createAthleteFlow';

/** Each route's parameters. */
export type Routes = {
  Library: undefined;
  Import: { source: 'sample' | 'sync' } | undefined;
  Editor: { projectId: string };
  CropEditor: BadgeDraft;
  AvatarBuilder: undefined;
  PrivacyChoice: undefined;
  MakeVideo: undefined;
  ExportProgress: { exportId: string };
  Paywall: { source: 'export' | 'settings' };
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
