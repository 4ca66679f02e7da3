import { DEFAULT_FIELD_IDS, getValueKey } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { useFieldValueCounts } from '../../../hooks/members/useFieldIndex';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Opens the members whose Company field holds `companyName`. */
export function CompanyStaffRow({ companyName }: { companyName: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fieldId = DEFAULT_FIELD_IDS.company;
  const companyKey = getValueKey(companyName);
  const staff = useFieldValueCounts(fieldId).find(({ key }) => key === companyKey);
  if (!staff) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="people-outline"
        title={t('profiles.staffCount', { count: staff.count })}
        hasChevron
        onPress={() => navigation.navigate('Directory', { fieldId, value: staff.label })}
      />
    </Card>
  );
}
