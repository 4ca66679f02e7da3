import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { CardSection } from '../../../components/common/CardSection';
import { HeadingBlock } from '../../../components/common/HeadingBlock';
import { Icon } from '../../../components/common/Icon';
import { useStyles } from './styles';

const RULE_KEYS = ['matching', 'blanks', 'limits'] as const;

export function ImportIntro(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const exampleColumns = t('admin.rosterImport.intro.exampleColumns', { returnObjects: true });
  return (
    <>
      <HeadingBlock
        title={t('admin.rosterImport.intro.title')}
        message={t('admin.rosterImport.intro.message')}
      />
      <CardSection title={t('admin.rosterImport.intro.example')} isPadded={false}>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
          {exampleColumns.map(([heading, ...cells]) => (
            <View key={heading} style={styles.column}>
              <AppText
                variant="caption"
                weight="semibold"
                style={[styles.cell, styles.headingCell]}
              >
                {heading}
              </AppText>
              {cells.map((cell) => (
                <AppText key={cell} variant="caption" style={styles.cell}>
                  {cell}
                </AppText>
              ))}
            </View>
          ))}
        </ScrollView>
      </CardSection>
      <View style={styles.stack}>
        {RULE_KEYS.map((key) => (
          <View key={key} style={styles.rule}>
            <Icon name="checkmark" size="md" color="primaryText" />
            <AppText variant="small" style={styles.fill}>
              {t(`admin.rosterImport.intro.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}
