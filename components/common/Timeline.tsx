import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const STATE_ICONS = {
  done: 'checkmark-circle',
  current: 'radio-button-on',
  upcoming: 'ellipse-outline',
} satisfies Record<string, IconName>;

export interface TimelineStep {
  key: string;
  title: string;
  state: keyof typeof STATE_ICONS;
  detail?: string;
  /** Replaces the state's icon, for an entry that is not a step (a comment). */
  icon?: IconName;
  content?: ReactNode;
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const { title, state, detail, icon, content } = step;
  const isUpcoming = state === 'upcoming';
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-0.5">
        <Icon name={icon ?? STATE_ICONS[state]} size={22} color={isUpcoming ? 'muted' : 'primary'} />
        {!isLast && <View className="mb-0.5 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={`flex-1 gap-0.5 ${isLast ? '' : 'pb-3.5'}`}>
        <Text
          variant={isUpcoming ? 'body' : 'rowTitle'}
          color={isUpcoming ? 'muted' : 'text'}
          accessibilityHint={icon ? undefined : t(`common.timeline.${state}`)}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        )}
        {content}
      </View>
    </View>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <Card className="p-4">
      {steps.map((step, index) => (
        <TimelineRow key={step.key} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}
