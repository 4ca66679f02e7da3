import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useContext, type ComponentPropsWithRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { CoverHeaderContext } from '../../context/CoverHeaderContext';
import { CoverScrollView } from './coverHeader/CoverScrollView';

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
  const scrollComponent = useContext(CoverHeaderContext) ? CoverScrollView : undefined;
  return (
    <FlashList
      renderScrollComponent={scrollComponent}
      // A list also captures the first tap in a row's sheet, although that is a window of its own.
      keyboardShouldPersistTaps="handled"
      {...props}
      CellRendererComponent={ListCell}
    />
  );
}
