import type { Post } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsPictureCompact } from '../../hooks/useIsCompactHeight';
import { createStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';
import { CoverPicture } from '../media/cover/CoverPicture';

interface NewsHeadingProps {
  news: Pick<Post, 'id' | 'headline' | 'cover' | 'isOfficialNotice' | 'pinnedAt'>;
  /** Undefined for the member's own news, whose cover is signed even before it is stored. */
  documentPath: string | undefined;
  isLarge?: boolean;
}

/** The cover and headline. It must come first in a padded card, whose edges the cover reaches. */
export function NewsHeading({ news, documentPath, isLarge }: NewsHeadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, headline, cover = null } = news;
  const isTall = !useIsPictureCompact() && cover !== null;
  const isPinned = news.pinnedAt !== undefined;
  const label = t(news.isOfficialNotice ? 'notices.label' : 'feed.news');
  return (
    <>
      <View style={[styles.cover, isTall && (isLarge ? styles.largeCover : styles.photoCover)]}>
        <CoverPicture id={id} cover={cover} documentPath={documentPath} isFullSize={isLarge} />
        <Tag
          label={isPinned ? t('news.pinnedLabel', { label }) : label}
          icon={isPinned ? 'pin' : 'megaphone'}
          tint="pink"
        />
      </View>
      {!!headline && (
        <AppText
          role="heading"
          aria-level={2}
          variant={isLarge ? 'title' : 'headline'}
          weight="bold"
          style={styles.headline}
        >
          {headline}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  cover: {
    alignItems: 'flex-start',
    minHeight: sizes.newsBanner,
    margin: -spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  photoCover: { minHeight: sizes.newsCover },
  largeCover: { minHeight: sizes.cover },
  headline: { marginBottom: spacing.xs },
}));
