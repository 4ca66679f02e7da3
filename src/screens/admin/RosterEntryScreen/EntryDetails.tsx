import { ROSTER_FIELD_NAMES } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RosterEntryAvatar } from '../../../components/admin/RosterEntryAvatar';
import { RosterEntryTags } from '../../../components/admin/RosterEntryTags';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RosterPerson } from '../../../types/RosterPerson';
import { formatRosterField } from '../../../utils/admin/formatRosterFields';
import { useStyles } from './styles';

export function EntryDetails({ person }: { person: RosterPerson }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { profile } = person;
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <RosterEntryAvatar person={person} size="lg" />
        <View style={styles.identityText}>
          <AppText variant="title">{profile?.displayName ?? person.label}</AppText>
          <View style={styles.wrappingRow}>
            <RosterEntryTags person={person} />
          </View>
        </View>
      </View>
      <View style={styles.fields}>
        {ROSTER_FIELD_NAMES.map((fieldName) => (
          <View key={fieldName} style={styles.field}>
            <AppText variant="small" color="textSecondary">
              {t(`admin.roster.fields.${fieldName}`)}
            </AppText>
            <AppText
              selectable
              color={person[fieldName] ? 'text' : 'textSecondary'}
              style={styles.value}
            >
              {formatRosterField(person, fieldName)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.wrappingRow}>
        <Button
          label={t('admin.roster.form.editTitle')}
          icon="create-outline"
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={() => navigation.navigate('RosterEntryForm', { entryId: person.id })}
        />
        {profile?.status === 'active' && (
          <Button
            label={t('admin.roster.entry.viewProfile')}
            icon="person-outline"
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={() => navigation.navigate('MemberProfile', { memberId: profile.id })}
          />
        )}
      </View>
    </Card>
  );
}
