import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Coordinate } from "../adapters/types";
import type { SubmissionTarget } from "../schemas/submission";
import type { MediaItem } from "../types/media-item";

export type TabParamList = {
  Map: { focusEventId?: string } | undefined;
  Events: undefined;
  Alerts: undefined;
  Alarms: undefined;
  Logbook: undefined;
  Crisis: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  EventDetail: { eventId: string };
  AlertDetail: { alertId: string };
  EquipmentHistory: { equipmentId: string; equipmentName: string };
  Crises: undefined;
  CrisisDetail: { crisisId: string };
  Compose: { target: SubmissionTarget; pin?: Coordinate; mapCentre?: Coordinate };
  MediaViewer: { items: MediaItem[]; initialIndex: number };
  Outbox: undefined;
  Profile: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<"Home">
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types `useNavigation()`
    interface RootParamList extends RootStackParamList {}
  }
}
