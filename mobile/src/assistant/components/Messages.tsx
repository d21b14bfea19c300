import { type ChatMessage, formatDay } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCalendar, useToday } from '@/complex';
import { Text } from '@/components/ui';
import { ActionCard } from './ActionCard';
import { Bubble } from './Bubble';
import { DeskCard } from './DeskCard';
import type { ReplyPlace } from './ThreadScroller';

type Props = { messages: ChatMessage[]; onLastLayout(place: ReplyPlace): void };

const isToDesk = (message?: ChatMessage): boolean => message?.role === 'user' && message.desk;

/** Oldest first. Each day has a heading, since a reply's "tomorrow" counts from the day it was written. */
export function Messages({ messages, onLastLayout }: Props): ReactElement[] {
  const calendar = useCalendar();
  const today = useToday();
  const dates = messages.map(({ created_at }) => calendar.dateOf(created_at));
  return messages.map(({ id, role, desk, text, action, created_at }, index) => (
    <View
      key={id}
      className="gap-2"
      onLayout={({ nativeEvent }) =>
        index === messages.length - 1 && onLastLayout({ id, ...nativeEvent.layout })
      }
    >
      {dates[index] !== dates[index - 1] && (
        <Text variant="caption" tone="muted" weight="semibold" className="text-center">
          {formatDay(calendar.dateOf(created_at), today)}
        </Text>
      )}
      <Bubble from={role} desk={desk} text={text} />
      {action?.cards.map((card, position) => (
        <View key={position} className="w-[88%] min-w-[270px] max-w-[400px] gap-2">
          {card.type === 'message_desk' ? (
            <DeskCard card={card} isSent={isToDesk(messages[index + 1])} />
          ) : (
            <ActionCard card={card} />
          )}
        </View>
      ))}
    </View>
  ));
}
