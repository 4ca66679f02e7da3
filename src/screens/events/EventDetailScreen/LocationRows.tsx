import { splitAddresses } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LinkedText } from '../../../components/common/LinkedText';
import { openUrl } from '../../../utils/openUrl';
import { DetailRow } from './DetailRow';

const MAPS_URL_PREFIX = Platform.OS === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?q=';

/** A location that contains a web address links to that instead of the maps app. */
export function LocationRow({ location }: { location: string }): ReactElement {
  const { t } = useTranslation();
  if (splitAddresses(location).some(({ kind }) => kind === 'web'))
    return <DetailRow icon="location" title={<LinkedText text={location} selectable />} />;
  return (
    <DetailRow
      role="link"
      icon="location"
      title={location}
      subtitle={t('events.detail.openMaps')}
      onPress={() => openUrl(MAPS_URL_PREFIX + encodeURIComponent(location))}
    />
  );
}

export function OnlineRow({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailRow
      role="link"
      icon="videocam"
      title={t('events.detail.joinOnline')}
      subtitle={url.split(/[/?#]+/)[1]}
      onPress={() => openUrl(url)}
    />
  );
}
