import type { NavigatorScreenParams } from '@react-navigation/native';

/** Screens that are in the side menu on a tablet and on the stack on a phone. */
type ToolParams = {
  Settings: undefined;
};

export type TabParams = ToolParams & {
  Dashboard: undefined;
};

export type RootStackParams = ToolParams & {
  Main: NavigatorScreenParams<TabParams> | undefined;
  SwitchBusiness: undefined;
};

export type AuthStackParams = {
  SignIn: undefined;
};

export type ToolName = keyof ToolParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams, AuthStackParams {}
  }
}
