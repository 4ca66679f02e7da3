import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { SharedFileRow } from '../../../components/content/shared/SharedRows';
import { ResultSection } from '../../../components/search/ResultSection';
import { useDirectoryStatus } from '../../../hooks/members/useDirectoryStatus';
import { useFieldIndex } from '../../../hooks/members/useFieldIndex';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { searchDirectory } from '../../members/DirectoryScreen/directoryFilter';
import { EventResultRow, GroupResultRow, PersonResultRow, PostResultRow } from './resultRows';
import { SearchExtent } from './SearchExtent';
import { useEventMatches, useFileMatches, useGroupMatches, usePostMatches } from './searchSources';
import { useStyles } from './styles';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const names = useDirectoryStatus();
  const { index, ...profileValues } = useFieldIndex();
  const people = useMemo(() => searchDirectory(index, query), [index, query]);
  const groups = useGroupMatches(query);
  const events = useEventMatches(query);
  const posts = usePostMatches(query);
  const files = useFileMatches(query);
  const sources = [groups, events, posts, files];
  const hasMatches = people.length > 0 || sources.some(({ items }) => items.length > 0);

  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
    >
      <ResultSection
        name="people"
        items={people}
        renderItem={(member) => (
          <PersonResultRow
            key={member.entry.id}
            item={member}
            fields={index.fields}
            query={query}
          />
        )}
      />
      <ResultSection
        name="groups"
        items={groups.items}
        renderItem={(group) => <GroupResultRow key={group.id} item={group} query={query} />}
      />
      <ResultSection
        name="events"
        items={events.items}
        renderItem={(event) => <EventResultRow key={event.id} item={event} query={query} />}
      />
      <ResultSection
        name="posts"
        items={posts.items}
        renderItem={(post) => <PostResultRow key={post.id} item={post} query={query} />}
      />
      <ResultSection
        name="files"
        items={files.items}
        renderItem={(file) => <SharedFileRow key={file.key} item={file} query={query} />}
      />
      <SearchExtent sources={[names, profileValues, ...sources]} hasMatches={hasMatches} />
      <Card isPadded={false} style={styles.footer}>
        <NavigationRow
          icon="chatbubbles-outline"
          title={t('search.all.searchChats', { query })}
          onPress={() => navigation.navigate('ChatSearch', { text: query })}
        />
      </Card>
      {!hasMatches && (
        <AppText variant="small" color="textSecondary" isCentered style={styles.footer}>
          {t('search.all.scope')}
        </AppText>
      )}
    </ScrollView>
  );
}
