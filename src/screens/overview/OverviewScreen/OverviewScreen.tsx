import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { useNow } from '../../../hooks/useNow';
import { useTheme } from '../../../theme';
import { formatFullDate } from '../../../utils/events/formatEventTime';
import { MyGroups, NextEvents, SuggestedGroups } from './cardSections';
import { Admins, NewMembers } from './memberSections';
import type { SectionProps } from './OverviewSection';
import { useStyles } from './styles';

/** The sections share these rows. */
const TOTAL_ROW_COUNT = 3;

const SECTIONS = {
  admins: Admins,
  myGroups: MyGroups,
  newMembers: NewMembers,
  nextEvents: NextEvents,
  suggestedGroups: SuggestedGroups,
} satisfies Record<string, ComponentType<SectionProps>>;

export type OverviewSectionName = keyof typeof SECTIONS;

interface OverviewScreenProps {
  sectionNames: readonly OverviewSectionName[];
  /** Shown while every section is empty. */
  empty: ReactNode;
}

/** Fills the detail pane while nothing is selected. */
export function OverviewScreen({ sectionNames, empty }: OverviewScreenProps): ReactElement {
  const styles = useStyles();
  const { fontScale, sizes } = useTheme();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const columnCount = Math.max(
    1,
    Math.round((layout?.width ?? 0) / (sizes.overviewCard * fontScale)),
  );
  const rowCount = Math.ceil(TOTAL_ROW_COUNT / sectionNames.length);
  return (
    <Screen title={formatFullDate(useNow())}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={styles.sections}>
          {layout &&
            sectionNames.map((name) => {
              const Section = SECTIONS[name];
              return <Section key={name} columnCount={columnCount} rowCount={rowCount} />;
            })}
        </View>
        {layout?.height === 0 && empty}
      </ScrollView>
    </Screen>
  );
}
