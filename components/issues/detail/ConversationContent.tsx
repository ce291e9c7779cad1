import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import type Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Query } from '../../common/queryStatus';
import { StaleDataBanner } from '../../common/StaleDataBanner';
import { useContentStyle } from '../../common/useContentStyle';
import { useRefreshControl } from '../../common/useRefreshControl';

interface ConversationContentProps {
  queries: Query<unknown>[];
  ref: Ref<Animated.ScrollView>;
  children: ReactNode;
}

/** Like ScrollContent, but it rises with the keyboard, which would otherwise cover the latest comments. */
export function ConversationContent({ queries, ref, children }: ConversationContentProps): ReactElement {
  // The screen's footer rises by the keyboard's height less this inset.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardChatScrollView
      ref={ref}
      tabIndex={0}
      offset={bottom}
      refreshControl={useRefreshControl(queries)}
      contentContainerStyle={[useContentStyle(), { gap: 12 }]}
    >
      <StaleDataBanner queries={queries} />
      {children}
    </KeyboardChatScrollView>
  );
}
