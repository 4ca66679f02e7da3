import { getSearchTerms } from '@clubroom/domain';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <Screen title={t('search.title')} background="surface" offlineMessage={t('search.all.offline')}>
      <SearchField
        label={t('search.all.fieldLabel')}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      {getSearchTerms(query).length > 0 ? (
        <SearchResults query={query} />
      ) : (
        <EmptyState
          icon="search"
          title={t('search.all.prompt')}
          message={t('search.all.promptHint')}
          action={{
            variant: 'secondary',
            icon: 'chatbubbles-outline',
            label: t('search.prompt'),
            onPress: () => navigation.navigate('ChatSearch', {}),
          }}
        />
      )}
    </Screen>
  );
}
