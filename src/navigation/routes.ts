import { type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Parameters identify residents by ID only; their details stay in the query cache.

export type ScanContext = { scanRecordId: string; origin: 'Scan' | 'Recent' };
export type BuildingParams = { buildingId: string; buildingName: string };
export type RoomParams = BuildingParams & { roomId: string; roomName: string };

export type RoomsRoutes = {
  BuildingPicker: undefined;
  RoomPicker: BuildingParams;
  Occupants: RoomParams;
};

export type TabRoutes = {
  Scan: undefined;
  /** A new `resetKey` opens an empty Number search with the keyboard up. */
  Search: { resetKey: number } | undefined;
  Rooms: NavigatorScreenParams<RoomsRoutes>;
  Recent: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  InstitutionPicker: undefined;
  SignIn: { institutionId: string };
  Tabs: NavigatorScreenParams<TabRoutes>;
  ResidentChooser: ScanContext;
  ResidentDetail: { entryId: string } & Partial<ScanContext>;
  ResidentPhoto: { entryId: string };
  Occupants: RoomParams;
  MyBuilding: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;
export type RoomsScreenProps<Name extends keyof RoomsRoutes> =
  NativeStackScreenProps<RoomsRoutes, Name>;
