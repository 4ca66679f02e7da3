import type { OrganizationEvent } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useOwnRsvp } from '../../hooks/rsvps/useOwnRsvp';
import { Tag } from '../common/Tag';

const TINTS = { going: 'green', waitlisted: 'amber', maybe: 'neutral', no: 'neutral' } as const;

interface RsvpTagProps extends Pick<ViewProps, 'style'> {
  event: OrganizationEvent;
}

export function RsvpTag({ event, style }: RsvpTagProps): ReactElement | null {
  const { t } = useTranslation();
  const status = useOwnRsvp(event)?.status;
  if (status === undefined || status === 'pending') return null;
  return (
    <View style={style}>
      <Tag label={t(`rsvps.statuses.${status}`)} tint={TINTS[status]} />
    </View>
  );
}
