import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from './Button';

type Props<T> = { items: T[]; first: number; children: (item: T) => ReactNode };

/** The first few rows of a list that is already loaded, and the rest on request. */
export function ShortList<T>({ items, first, children }: Props<T>): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, first);
  return (
    <View className="gap-2">
      {shown.map((item) => children(item))}
      {shown.length < items.length && (
        <Button
          variant="secondary"
          size="small"
          label={`Show all ${items.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}
