import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useComplex } from '@/complex';
import { Icon, type IconName, PinnedText, Pressable, Stripes, Surface, Text } from '@/components/ui';
import { useStepsLeft } from '@/first-day';
import { classes } from '@/lib/classes';
import { FIRST_DAY, GROUPS, type MenuGroup, type MenuPage, SIDE_MENU_WIDTH } from './menu';
import { useWaiting } from './useWaiting';

type ItemProps = { title: string; icon?: IconName; count?: number; isCurrent?: boolean; onPress(): void };

function Item({ title, icon, count = 0, isCurrent, onPress }: ItemProps): ReactElement {
  const restingTone = icon ? 'default' : 'muted';
  const tone = isCurrent ? 'ink' : restingTone;
  return (
    <Pressable
      role="link"
      aria-label={count > 0 ? `${title}, ${count} waiting` : title}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      className={classes(
        'min-h-11 flex-row items-center gap-2.5 rounded-control pr-2 active:opacity-70',
        icon ? 'pl-2.5' : 'pl-[38px]',
        isCurrent ? 'bg-gold' : 'web:hover:bg-white/10',
      )}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text
        variant="small"
        weight={icon || isCurrent ? 'semibold' : 'regular'}
        tone={tone}
        className="flex-1"
      >
        {title}
      </Text>
      {count > 0 && (
        <Text
          variant="caption"
          weight="bold"
          tone="ink"
          className="min-w-6 overflow-hidden rounded-full bg-gold-soft px-1.5 py-0.5 text-center"
        >
          {count}
        </Text>
      )}
    </Pressable>
  );
}

/** Each page is kept once, however often staff go back and forth in a day. */
function open({ href }: MenuPage): void {
  router.navigate(href, { dangerouslySingular: true });
}

export function SideMenu(): ReactElement {
  const { name } = useComplex();
  const { top } = useSafeAreaInsets();
  const pathname = usePathname();
  const stepsLeft = useStepsLeft();
  const waiting = useWaiting();
  const isOpen = ({ href }: MenuPage): boolean => `${pathname}/`.startsWith(`${href}/`);
  const itemFor = (page: MenuPage): ItemProps => ({
    title: page.title,
    count: waiting[page.href],
    isCurrent: isOpen(page),
    onPress: () => open(page),
  });

  function itemsOf({ title, icon, pages: all }: MenuGroup): ItemProps[] {
    const [first] = all;
    const pages = all.filter((page) => page !== FIRST_DAY || stepsLeft === 0);
    const heading = { title, icon, onPress: () => open(first) };
    if (!pages.some(isOpen))
      return [{ ...heading, count: pages.reduce((sum, { href }) => sum + (waiting[href] ?? 0), 0) }];
    return first.title === title
      ? [{ ...itemFor(first), icon }, ...pages.slice(1).map(itemFor)]
      : [heading, ...pages.map(itemFor)];
  }

  return (
    <Surface dark>
      <PinnedText>
        <View role="navigation" aria-label="Admin" style={{ width: SIDE_MENU_WIDTH, paddingTop: top }}>
          <Stripes />
          <ScrollView contentContainerClassName="p-2.5">
            <Text variant="brand" tone="gold" numberOfLines={3} className="px-2.5 pb-2">
              {name}
            </Text>
            {stepsLeft > 0 && <Item {...itemFor(FIRST_DAY)} icon={FIRST_DAY.icon} count={stepsLeft} />}
            {GROUPS.flatMap(itemsOf).map((item) => (
              <Item key={item.title} {...item} />
            ))}
            <Item title="Member view" icon="phone-portrait-outline" onPress={() => router.dismissTo('/')} />
          </ScrollView>
        </View>
      </PinnedText>
    </Surface>
  );
}
