import { type ReactNode, createContext } from 'react';
import { View } from 'react-native';
import { useIsWide } from './room';

/** Beside a side menu, a screen is one that the menu lists, or lies deeper. */
export const BesideMenuContext = createContext<'listed' | 'deeper' | null>(null);

type Props = {
  menu: ReactNode;
  /** The open screen is one of the menu's own, so it needs no back button. */
  isListed: boolean;
  children: ReactNode;
};

/** On a wide screen, puts a menu to the left of its screens, whose headers turn plain. */
export function SideMenuFrame({ menu, isListed, children }: Props): ReactNode {
  const isWide = useIsWide();
  const place = isListed ? 'listed' : 'deeper';
  return (
    <View className="flex-1 flex-row">
      {isWide && menu}
      <View className="flex-1">
        <BesideMenuContext value={isWide ? place : null}>{children}</BesideMenuContext>
      </View>
    </View>
  );
}
