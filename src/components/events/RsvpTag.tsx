import type { OrganizationEvent } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnRsvp } from '../../hooks/rsvps/useOwnRsvp';
import { Tag } from '../common/Tag';

const TINTS = { going: 'green', waitlisted: 'amber', maybe: 'neutral', no: 'neutral' } as const;

export function RsvpTag({ event }: { event: OrganizationEvent }): ReactElement | null {
  const { t } = useTranslation();
  const status = useOwnRsvp(event)?.status;
  if (status === undefined || status === 'pending') return null;
  return <Tag label={t(`rsvps.statuses.${status}`)} tint={TINTS[status]} />;
}
