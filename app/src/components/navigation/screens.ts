import type { ComponentType } from 'react';
import type { RouteName } from '../../utils/routes';
import { AttorneysScreen } from '../screens/AttorneysScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { ExplanationScreen } from '../screens/ExplanationScreen';
import { FamilyPlanScreen } from '../screens/FamilyPlanScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LanguageScreen } from '../screens/LanguageScreen';
import { NeverDoesScreen } from '../screens/NeverDoesScreen';
import { NoticesScreen } from '../screens/NoticesScreen';
import { PagesScreen } from '../screens/PagesScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PickKindScreen } from '../screens/PickKindScreen';
import { ProcessingScreen } from '../screens/ProcessingScreen';
import { ReceiptsScreen } from '../screens/ReceiptsScreen';
import { RightsScreen } from '../screens/RightsScreen';
import { RightsCardScreen } from '../screens/RightsCardScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TimelineScreen } from '../screens/TimelineScreen';

export const SCREENS: Record<RouteName, ComponentType> = {
  Home: HomeScreen,
  Language: LanguageScreen,
  NeverDoes: NeverDoesScreen,
  Capture: CaptureScreen,
  Processing: ProcessingScreen,
  Explanation: ExplanationScreen,
  Pages: PagesScreen,
  PickKind: PickKindScreen,
  Chat: ChatScreen,
  Notices: NoticesScreen,
  Timeline: TimelineScreen,
  Receipts: ReceiptsScreen,
  Settings: SettingsScreen,
  Rights: RightsScreen,
  RightsCard: RightsCardScreen,
  FamilyPlan: FamilyPlanScreen,
  Attorneys: AttorneysScreen,
  SignIn: SignInScreen,
  Paywall: PaywallScreen,
};
