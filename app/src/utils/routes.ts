/** Parameters carry ids only: they end up in web addresses and the browser's history. */
export type Routes = {
  Home: undefined;
  Language: undefined;
  NeverDoes: undefined;
  /** With `noticeId`, the pages of that notice are being fixed. */
  Capture: { noticeId?: string } | undefined;
  Processing: { noticeId: string };
  Explanation: { noticeId: string };
  Pages: { noticeId: string };
  /** Without `noticeId`, a notice is made from the kind alone. */
  PickKind: { noticeId?: string } | undefined;
  Chat: { noticeId: string };
  Notices: undefined;
  Timeline: undefined;
  Receipts: undefined;
  Settings: undefined;
  Rights: undefined;
  RightsCard: undefined;
  FamilyPlan: undefined;
  Attorneys: undefined;
  SignIn: undefined;
  Paywall: undefined;
};
export type RouteName = keyof Routes;

/** Web addresses and deep links. They share an origin with the API, so none may start like one of its paths. */
export const PATHS: Record<RouteName, string> = {
  Home: '',
  Language: 'language',
  NeverDoes: 'promises',
  Capture: 'scan/:noticeId?',
  Processing: 'letters/:noticeId/reading',
  Explanation: 'letters/:noticeId',
  Pages: 'letters/:noticeId/pages',
  PickKind: 'kinds/:noticeId?',
  Chat: 'letters/:noticeId/questions',
  Notices: 'letters',
  Timeline: 'timeline',
  Receipts: 'receipts',
  Settings: 'settings',
  Rights: 'rights',
  RightsCard: 'rights/card',
  FamilyPlan: 'family-plan',
  Attorneys: 'legal-help',
  SignIn: 'sign-in',
  Paywall: 'plus',
};

/** These hold nothing personal, so they open with no onboarding, unlocking or vault. */
export const OPEN_ROUTES: readonly RouteName[] = ['Rights', 'RightsCard', 'Language', 'NeverDoes'];
