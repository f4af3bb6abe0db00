import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ToolId } from '@/constants/toolIds';
import type { InputSource } from '@/services/job/inputs';

export type TabParams = { Home: undefined; Files: undefined; Settings: undefined };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Tool: { toolId: ToolId; sources?: InputSource[]; options?: object };
  FileDetail: { fileId: string };
  Licences: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
