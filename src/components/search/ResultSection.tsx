import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../common/Button';
import { SectionHeading } from '../common/SectionHeading';

/** Leaves room for the next sections on a phone. */
const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 10;

interface ResultSectionProps<TItem> {
  name: 'chats' | 'people' | 'groups' | 'events' | 'posts' | 'files';
  items: TItem[];
  renderItem: (item: TItem) => ReactElement;
}

export function ResultSection<TItem>({
  name,
  items,
  renderItem,
}: ResultSectionProps<TItem>): ReactElement | null {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  const title = t(`search.sections.${name}`);
  return (
    <View role="group" aria-label={title}>
      <SectionHeading title={title} />
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="text"
          label={t(`search.sections.showMore.${name}`)}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </View>
  );
}
