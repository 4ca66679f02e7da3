import { compact } from 'es-toolkit/array/compact';
import { createContext, useContext, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { useBackAction } from '../../../hooks/useBackAction';
import { useStyles } from './styles';

const STEPS = ['file', 'columns', 'review', 'invitations'] as const;

export const FileNameContext = createContext<string | undefined>(undefined);

interface WizardStepProps extends Pick<
  ComponentProps<typeof Screen>,
  'background' | 'footer' | 'children'
> {
  step: (typeof STEPS)[number];
  /** Returns to the previous step. Without it, going back closes the wizard. */
  onBack?: () => void;
}

export function WizardStep({
  step,
  onBack,
  children,
  ...screenProps
}: WizardStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fileName = useContext(FileNameContext);
  const stepNumber = STEPS.indexOf(step) + 1;
  const position = t('admin.rosterImport.step', { stepNumber, stepCount: STEPS.length });
  useBackAction(onBack);
  return (
    <Screen
      {...screenProps}
      title={t('admin.rosterImport.title')}
      subtitle={compact([position, fileName]).join(' · ')}
      onBack={onBack}
    >
      <View style={styles.stepTrack}>
        <View style={[styles.stepBar, { width: `${(100 * stepNumber) / STEPS.length}%` }]} />
      </View>
      {children}
    </Screen>
  );
}
