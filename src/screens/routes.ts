import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { BookingRoutes } from './Booking/routes';
import type { CardsRoutes } from './Cards/routes';
import type { CheckInRoutes } from './CheckIn/routes';
import type { DiaryRoutes } from './Diary/routes';
import type { InsightsRoutes } from './Insights/routes';
import type { MembersRoutes } from './Members/routes';
import type { SettingsRoutes } from './Settings/routes';
import type { SyncRoutes } from './Sync/routes';
import type { TemplatesRoutes } from './Templates/routes';
import type { TransferRoutes } from './Transfer/routes';

export type TabRoutes = {
  Diary: { date?: string } | undefined;
  Members: undefined;
  Templates: { tab: 'classes' | 'stampCards' } | undefined;
  Insights: undefined;
  Studio: undefined;
};

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & BookingRoutes &
  CardsRoutes &
  CheckInRoutes &
  DiaryRoutes &
  InsightsRoutes &
  MembersRoutes &
  SettingsRoutes &
  SyncRoutes &
  TemplatesRoutes &
  TransferRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

/** The stack screens of one area. Those with access "owner" do not exist for an assistant. */
export type ScreenTable<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: {
    component: ComponentType<ScreenProps<Name>>;
    access: 'staff' | 'owner';
  };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
