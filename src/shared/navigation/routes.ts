import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './accountRoutes';
import type { DiscussionRoutes } from './discussionRoutes';
import type { EditorRoutes } from './editorRoutes';
import type { MessageRoutes } from './messageRoutes';
import type { QuizRoutes } from './quizRoutes';
import type { SheetRoutes } from './sheetRoutes';
import type { SubscriptionRoutes } from './subscriptionRoutes';

export type TabRoutes = {
  Quizzes: undefined;
  Sheets: undefined;
  Progress: undefined;
  Discussions: undefined;
  Account: undefined;
};

export type RootRoutes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  QuizRoutes &
  SheetRoutes &
  DiscussionRoutes &
  MessageRoutes &
  EditorRoutes &
  SubscriptionRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
