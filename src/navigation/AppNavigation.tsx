import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/feedback/ToastHost';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { CatchEditorScreen } from '@/screens/catches/editor/CatchEditorScreen';
import { RecordBannerHost } from '@/screens/catches/RecordBanner';
import { SpeciesRenameScreen } from '@/screens/catches/species/SpeciesRenameScreen';
import { TripEditorScreen } from '@/screens/journal/editor/TripEditorScreen';
import { PhotoViewerScreen } from '@/screens/journal/PhotoViewerScreen';
import { LocationPickerScreen } from '@/screens/onboarding/LocationPickerScreen';
import { ArticleScreen } from '@/screens/settings/ArticleScreen';
import { BackupExportScreen } from '@/screens/settings/backup/BackupExportScreen';
import { BackupImportScreen } from '@/screens/settings/backup/BackupImportScreen';
import { SpotEditorScreen } from '@/screens/spots/SpotEditorScreen';
import type { EditorDraft } from '@/storage/draftStore';
import { colors } from '@/theme';

import { HomeRoute } from './HomeRoute';
import type { RootParams } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas, card: colors.canvas },
};

// Editors slide up like modals without being native ones, which would cover sheets and dialogs.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
} as const;

const EDITOR_ROUTE_NAMES = { trip: 'TripEditor', catch: 'CatchEditor', spot: 'SpotEditor' };

function createDraftState(draft: EditorDraft): InitialState {
  const { editor, ...recordIds } = draft.target;
  const name = EDITOR_ROUTE_NAMES[editor];
  return { routes: [{ name: 'Home' }, { name, params: { ...recordIds, draft } }] };
}

interface AppNavigationProps {
  draft: EditorDraft | null;
  onReady: () => void;
}

export function AppNavigation({ draft, onReady }: AppNavigationProps): ReactElement {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      initialState={draft ? createDraftState(draft) : undefined}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeRoute} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="TripEditor" component={TripEditorScreen} />
            <Stack.Screen name="CatchEditor" component={CatchEditorScreen} />
            <Stack.Screen name="SpotEditor" component={SpotEditorScreen} />
            <Stack.Screen name="SpeciesRename" component={SpeciesRenameScreen} />
            <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="BackupExport" component={BackupExportScreen} />
            <Stack.Screen name="BackupImport" component={BackupImportScreen} />
          </Stack.Group>
        </Stack.Navigator>
        <RecordBannerHost />
      </OverlayProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
