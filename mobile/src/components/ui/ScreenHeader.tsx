import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { IconButton } from './IconButton';
import { Stripes } from './Stripes';
import { Surface } from './Surface';
import { PinnedText, Text } from './Text';

/** After a reload or from a link there is nothing to go back to. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export type HeaderProps = {
  title: string;
  /** A tab has a large title and no back button. */
  tab?: boolean;
  brand?: boolean;
  wide?: boolean;
  titleAccessory?: ReactNode;
  actions?: ReactNode;
  /** Drawn inside the chrome, under the title. */
  header?: ReactNode;
  backTo?: Href;
};

export function ScreenHeader({
  title,
  tab,
  brand,
  wide,
  titleAccessory,
  actions,
  header,
  backTo,
}: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const tabVariant = brand ? 'brand' : 'display';
  return (
    <Surface dark>
      <PinnedText>
        <View style={{ paddingTop: top }}>
          <Stripes />
          <View className={classes('w-full gap-3 self-center px-5 py-4', !wide && 'max-w-form')}>
            <View className="min-h-11 flex-row items-center gap-3">
              {!tab && <IconButton icon="chevron-back" label="Back" onPress={() => goBack(backTo)} />}
              <View
                className={classes(
                  'flex-1 flex-row flex-wrap items-center gap-x-3',
                  !tab && 'justify-center',
                )}
              >
                <Text
                  role="heading"
                  variant={tab ? tabVariant : 'heading'}
                  tone={brand ? 'gold' : 'default'}
                  numberOfLines={tab ? 1 : 2}
                  className={classes('shrink', tab ? 'pr-1' : 'text-center')}
                >
                  {title}
                </Text>
                {titleAccessory}
              </View>
              <View className="min-w-11 flex-row justify-end gap-2">{actions}</View>
            </View>
            {header}
          </View>
        </View>
      </PinnedText>
    </Surface>
  );
}
