import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ComponentPropsWithRef, ReactElement, Ref } from 'react';
import { View } from 'react-native';

interface ListCellProps extends ComponentPropsWithRef<typeof View> {
  index: number;
}

interface AppListProps<TItem> extends Omit<FlashListProps<TItem>, 'CellRendererComponent'> {
  ref?: Ref<FlashListRef<TItem>>;
}

/** A layout event can arrive after the list has shrunk below `index`, and FlashList then throws. */
function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const context = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (context?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

/** The FlashList that every screen uses. */
export function AppList<TItem>(props: AppListProps<TItem>): ReactElement {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
