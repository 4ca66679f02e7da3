import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { CardSection } from '../common/CardSection';
import { LinkedText } from '../common/LinkedText';

export function GroupRules({ rules }: { rules: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (rules.length === 0) return null;
  return (
    <CardSection title={t('groups.admission.rules.title')} role="list" style={styles.rules}>
      {rules.map((rule, index) => (
        <View key={index} role="listitem" style={styles.rule}>
          <AppText weight="bold" color="primaryText" style={styles.number}>
            {index + 1}
          </AppText>
          <LinkedText text={rule} style={styles.text} />
        </View>
      ))}
    </CardSection>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rules: { gap: spacing.sm },
  rule: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.lg },
  text: { flex: 1 },
}));
