import { getTextPreview, type Post } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { LinkedText } from '../common/LinkedText';

/** Shows the start of a long post, and the rest after "Read more". */
export function PostText({ post: { id, text } }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [expandedPostId, setExpandedPostId] = useState<string | null>(null);
  const visibleText = expandedPostId === id ? text : getTextPreview(text);
  return (
    <View>
      <LinkedText text={visibleText} shouldLinkEmails shouldLinkMentions />
      {visibleText !== text && (
        <AppPressable onPress={() => setExpandedPostId(id)} style={styles.readMore}>
          <AppText variant="small" weight="semibold" color="primaryText">
            {t('feed.readMore')}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  readMore: { alignSelf: 'flex-start', justifyContent: 'center', marginVertical: -spacing.sm },
}));
