import { SHARED_KINDS } from '@clubroom/domain';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardSection } from '../../../components/common/CardSection';
import { ListRow } from '../../../components/common/ListRow';
import { SharedMediaTile } from '../../../components/content/shared/SharedMediaTile';
import { SHARED_KIND_ICONS } from '../../../constants/icons';
import { useSharedItems } from '../../../hooks/content/useSharedItems';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStyles } from './styles';

const PREVIEW_COUNT = 4;

export function SharedSection({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { items } = useSharedItems({ channelId }, 'media');
  return (
    <CardSection title={t('chatInfo.shared.title')} isPadded={false}>
      {items.length > 0 && (
        <View style={styles.mediaStrip}>
          {range(PREVIEW_COUNT).map((index) => (
            <View key={index} style={styles.mediaCell}>
              {items[index] && <SharedMediaTile item={items[index]} />}
            </View>
          ))}
        </View>
      )}
      {SHARED_KINDS.map((kind) => (
        <ListRow
          key={kind}
          icon={SHARED_KIND_ICONS[kind]}
          title={t(`chatInfo.shared.rows.${kind}`)}
          hasChevron
          onPress={() => navigation.navigate('SharedContent', { channelId, kind })}
        />
      ))}
    </CardSection>
  );
}
