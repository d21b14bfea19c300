import { type UnansweredQuestion, assistantRoutes, countOf, formatDate } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { call, usePagedQuery, useWrite } from '@/api';
import { useCalendar } from '@/complex';
import { Button, Card, LoadMore, QueryState, Text } from '@/components/ui';

export function UnansweredQuestions({
  onAnswer,
}: {
  onAnswer(question: UnansweredQuestion): void;
}): ReactElement {
  const calendar = useCalendar();
  const questions = usePagedQuery(['facts', 'unanswered'], (cursor) =>
    call(assistantRoutes.unanswered, { query: { cursor } }),
  );
  const dismissal = useWrite((id: string) => call(assistantRoutes.dismissQuestion, { params: { id } }), {
    outdates: ['facts'],
  });
  return (
    <QueryState
      query={questions}
      empty={{
        icon: 'chatbubbles-outline',
        title: 'Nothing unanswered',
        message: "Questions that the assistant can't answer show here, without names.",
      }}
    >
      {(items) => (
        <View className="gap-2.5">
          {items.map((question) => (
            <Card key={question.id}>
              <View className="gap-1">
                <Text weight="semibold">{question.text}</Text>
                <Text variant="small" tone="muted">
                  Asked {countOf(question.times_asked, 'time')} · last on{' '}
                  {formatDate(calendar.dateOf(question.last_asked_at))}
                </Text>
              </View>
              <View className="flex-row flex-wrap gap-2">
                <Button
                  size="small"
                  variant="secondary"
                  label="Answer"
                  accessibilityLabel={`Answer: ${question.text}`}
                  writes
                  onPress={() => onAnswer(question)}
                />
                <Button
                  size="small"
                  variant="ghost"
                  label="Dismiss"
                  accessibilityLabel={`Dismiss: ${question.text}`}
                  writes
                  onPress={() => dismissal.mutate(question.id)}
                />
              </View>
            </Card>
          ))}
          <LoadMore query={questions} />
        </View>
      )}
    </QueryState>
  );
}
