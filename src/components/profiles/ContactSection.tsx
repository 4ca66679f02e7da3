import {
  CONTACT_KINDS,
  formatEmail,
  getContactUrl,
  type ContactDetails,
  type ContactKind,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../types/icon';
import { openUrl } from '../../utils/openUrl';
import { CardSection } from '../common/CardSection';
import { ListRow } from '../common/ListRow';

export const CONTACT_ICONS: Record<ContactKind, IconName> = {
  phone: 'call-outline',
  email: 'mail-outline',
  website: 'globe-outline',
};

export function ContactSection({ contacts }: { contacts: ContactDetails }): ReactElement | null {
  const { t } = useTranslation();
  const rows = CONTACT_KINDS.flatMap((kind) => {
    const value = contacts[kind];
    if (value === null) return [];
    return (
      <ListRow
        key={kind}
        icon={CONTACT_ICONS[kind]}
        title={kind === 'email' ? formatEmail(value) : value.replace(/^https:\/\//, '')}
        accessibilityHint={t(`profiles.contacts.${kind}.action`)}
        onPress={() => openUrl(getContactUrl(kind, value))}
      />
    );
  });
  if (rows.length === 0) return null;
  return (
    <CardSection title={t('profiles.contacts.title')} isPadded={false}>
      {rows}
    </CardSection>
  );
}
