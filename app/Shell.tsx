import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackProvider } from '@/components/FeedbackProvider';
import { ToolsContext, type Tool } from '@/features/job';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services';

import { Navigator } from './Navigator';

/** The screens, with everything that they are handed. */
export function Shell({ services, tools }: { services: Services; tools: Tool[] }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ToolsContext value={tools}>
            <FeedbackProvider>
              <Navigator />
            </FeedbackProvider>
          </ToolsContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
