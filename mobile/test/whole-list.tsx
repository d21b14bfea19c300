import { Fragment, createElement } from 'react';
import { type FlatListProps, View } from 'react-native';

function part(given: FlatListProps<unknown>['ListHeaderComponent']) {
  return typeof given === 'function' ? createElement(given) : given;
}

/** Stands in for FlashList, which draws only what fits in its measured size. Nothing is measured here. */
export function WholeList({ data, renderItem, keyExtractor, ...parts }: FlatListProps<unknown>) {
  const rows = Array.from(data ?? [], (item, index) => (
    <Fragment key={keyExtractor?.(item, index) ?? index}>{renderItem?.({ item, index } as never)}</Fragment>
  ));
  return (
    <View>
      {part(parts.ListHeaderComponent)}
      {rows.length > 0 ? rows : part(parts.ListEmptyComponent)}
      {part(parts.ListFooterComponent)}
    </View>
  );
}
