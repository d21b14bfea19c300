import { type Href, router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { IconButton } from './IconButton';
import { BesideMenuContext } from './SideMenuFrame';
import { Stripes } from './Stripes';
import { Surface } from './Surface';
import { PinnedText, Text } from './Text';

const LONG_NAME = 16;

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
  /** Beside a side menu, which names it, the screen has no header and brings its own toolbar. */
  ownToolbar?: boolean;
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
  ownToolbar,
}: HeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const brandVariant = title.length > LONG_NAME ? 'brand-small' : 'brand';
  const tabVariant = brand ? brandVariant : 'display';
  const besideMenu = use(BesideMenuContext);
  const isCentred = !tab && !besideMenu;
  if (besideMenu && ownToolbar) {
    return (
      <View style={{ paddingTop: top }}>
        <Text role="heading" className="absolute size-px overflow-hidden">
          {title}
        </Text>
      </View>
    );
  }
  return (
    <Surface dark={!besideMenu}>
      <PinnedText>
        <View style={{ paddingTop: top }} className={classes(besideMenu && 'border-b border-line bg-white')}>
          {!besideMenu && <Stripes />}
          <View className={classes('w-full gap-3 self-center px-5 py-4', !wide && 'max-w-form')}>
            <View className="min-h-11 flex-row items-center gap-3">
              {!tab && besideMenu !== 'listed' && (
                <IconButton icon="chevron-back" label="Back" onPress={() => goBack(backTo)} />
              )}
              <View
                className={classes(
                  'flex-1 flex-row flex-wrap items-center gap-x-3',
                  isCentred && 'justify-center',
                )}
              >
                <Text
                  role="heading"
                  variant={tab ? tabVariant : besideMenu ? 'title' : 'heading'}
                  tone={brand ? 'gold' : 'default'}
                  numberOfLines={brand ? undefined : 2}
                  className={classes('shrink', isCentred ? 'text-center' : 'pr-1')}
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
