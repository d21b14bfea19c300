import { FIRST_DAY_STEPS, type FirstDayStep } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, ListRow, QueryState, Screen, Text } from '@/components/ui';
import { useFirstDay } from '../hooks';
import { HOW_PHONES_REACH_IT } from '../poster';

const STEPS: Record<FirstDayStep, { title: string; toDo: string; done: string; href?: string }> = {
  courts: {
    title: 'Courts',
    toDo: 'Add each court, with its sport and the lengths of its games.',
    done: 'Check their names, lengths and which are covered.',
    href: '/admin/courts',
  },
  hours: {
    title: 'Opening hours',
    toDo: 'Say when you open on each weekday.',
    done: 'Check each weekday and its slot length.',
    href: '/admin/hours',
  },
  prices: {
    title: 'Prices',
    toDo: 'Give the courts an hourly price, and peak times their own.',
    done: 'Add peak prices if you have them.',
    href: '/admin/prices',
  },
  members: {
    title: 'Members',
    toDo: 'Import your spreadsheet, or let people sign up.',
    done: 'Importing again adds only new people.',
    href: '/admin/members/import',
  },
  facts: {
    title: "The assistant's facts",
    toDo: 'Paste your FAQ or house rules: parking, racket hire, showers.',
    done: 'Try a question to see how it answers.',
    href: '/admin/facts',
  },
  mail: {
    title: 'Mail',
    toDo: 'Sign-in codes and urgent notices go by e-mail once the server is started with SMTP_URL set.',
    done: 'Sign-in codes and urgent notices go by e-mail.',
  },
  phones: {
    title: 'How phones reach it',
    toDo: HOW_PHONES_REACH_IT,
    done: 'Print the poster with its QR code for the front desk.',
    href: '/admin/poster',
  },
};

function StepRow({ step, isDone }: { step: FirstDayStep; isDone: boolean }): ReactElement {
  const { title, toDo, done, href } = STEPS[step];
  return (
    <ListRow
      dense
      title={title}
      subtitle={isDone ? done : toDo}
      accessibilityLabel={isDone ? `Done: ${title}. ${done}` : `To do: ${title}. ${toDo}`}
      variant={isDone ? 'plain' : 'outline'}
      leading={
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          tone={isDone ? 'success' : 'muted'}
        />
      }
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}

export function FirstDayScreen(): ReactElement {
  const firstDay = useFirstDay();
  return (
    <Screen
      title="The first day"
      backTo="/admin"
      onRefresh={firstDay.refetch}
      footer={<Button label="Open the desk" onPress={() => router.push('/admin/desk')} />}
    >
      <QueryState query={firstDay}>
        {({ done }) => (
          <>
            <View className="gap-2">
              <Text variant="title">
                {done.length === FIRST_DAY_STEPS.length
                  ? 'Ready to open'
                  : `${done.length} of ${FIRST_DAY_STEPS.length} done`}
              </Text>
              <View className="h-2 overflow-hidden rounded-full bg-primary-tint">
                <View
                  className="h-full bg-primary"
                  style={{ width: `${(100 * done.length) / FIRST_DAY_STEPS.length}%` }}
                />
              </View>
            </View>
            <View className="gap-2">
              {FIRST_DAY_STEPS.map((step) => (
                <StepRow key={step} step={step} isDone={done.includes(step)} />
              ))}
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
