import {
  CommonActions,
  type NavigationAction,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinates } from '@/domain/geo/coordinates';
import type { PickedDocument } from '@/services/persistence';
import type { EditorDraft } from '@/storage/draftStore';

/** Screens that both the Journal stack and the Spots stack contain. */
type RecordParams = {
  TripDetail: { tripId: string };
  CatchDetail: { tripId: string; catchId: string };
  Species: { speciesKey: string };
};

export type JournalParams = RecordParams & {
  JournalHome: undefined;
  PersonalBests: undefined;
  Insights: undefined;
};

export type SpotsParams = RecordParams & {
  SpotsHome: undefined;
  SpotDetail: { spotId: string };
};

export type TabParams = {
  Forecast: undefined;
  Calendar: undefined;
  Journal: NavigatorScreenParams<JournalParams> | undefined;
  Spots: NavigatorScreenParams<SpotsParams> | undefined;
  Settings: undefined;
};

export type RootParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  /** Without `tripId`, it creates a trip, at `spotId` or else at the active location. */
  TripEditor: { tripId?: string; spotId?: string; draft?: EditorDraft };
  /** Without `tripId`, the catch joins the trip in progress or starts one. */
  CatchEditor: { tripId?: string; catchId?: string; templateCatchId?: string; draft?: EditorDraft };
  SpotEditor: {
    spotId?: string;
    initialValues?: Coordinates & { name?: string };
    draft?: EditorDraft;
  };
  SpeciesRename: { speciesKey: string };
  LocationPicker: undefined;
  PhotoViewer: { tripId: string; photoId: string };
  BackupExport: undefined;
  BackupImport: { document: PickedDocument };
  Article: { topic: 'forecast' | 'privacy' | 'credits' };
};

/** Navigation actions bubble up, so a screen can name any route of the navigators around it. */
type AppParams = RootParams & TabParams & JournalParams & SpotsParams;

export type ScreenProps<Name extends keyof AppParams> = NativeStackScreenProps<AppParams, Name>;

export type StackRoute<Params> = {
  [Name in keyof Params]: { name: Name; params?: Params[Name] };
}[keyof Params];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParams {}
  }
}

function createTabAction(tab: keyof TabParams, routes: object[]): NavigationAction {
  return CommonActions.navigate(
    'Home',
    { screen: tab, params: { state: { routes } } },
    { pop: true },
  );
}

/** Closes any editor and shows `routes` above the Journal list. */
export function createJournalAction(...routes: StackRoute<JournalParams>[]): NavigationAction {
  return createTabAction('Journal', [{ name: 'JournalHome' }, ...routes]);
}

/** Closes any editor and shows a spot, then `routes`, above the Spots map. */
export function createSpotAction(
  spotId: string,
  ...routes: StackRoute<SpotsParams>[]
): NavigationAction {
  return createTabAction('Spots', [
    { name: 'SpotsHome' },
    { name: 'SpotDetail', params: { spotId } },
    ...routes,
  ]);
}
