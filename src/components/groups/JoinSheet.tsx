import {
  joinApplicationSchema,
  MAX_JOIN_ANSWER_LENGTH,
  MAX_TEXT_LENGTH,
  type Group,
  type JoinApplication,
} from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { InlineError } from '../common/InlineError';
import { GroupRules } from './GroupRules';

const resolveApplication = zodResolver(joinApplicationSchema);

interface JoinSheetProps {
  group: Group;
  action: 'join' | 'ask';
  isVisible: boolean;
  /** Rejects with an `AppError`. */
  onSubmit: (application: JoinApplication) => Promise<void>;
  onClose: () => void;
}

/** Shows the rules and, for a request, the questions or a note. Keeps typed text while closed. */
export function JoinSheet({
  group,
  action,
  onSubmit,
  ...sheetProps
}: JoinSheetProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const { name, rules } = group;
  const questions = action === 'ask' ? group.joinQuestions : [];
  const { control, formState, handleSubmit } = useForm<
    Partial<JoinApplication>,
    unknown,
    JoinApplication
  >({
    // An admin can edit the rules and questions while the sheet is open.
    resolver: ({ answers: typedAnswers, requestNote }, ...parameters) => {
      const answers = questions.map((question, index) => ({
        question,
        answer: typedAnswers?.[index]?.answer ?? '',
      }));
      return resolveApplication({ acceptedRules: rules, answers, requestNote }, ...parameters);
    },
  });
  const submitApplication = handleSubmit(async (application) => {
    setError(null);
    await onSubmit(application).catch(setError);
  });

  return (
    <BottomSheet {...sheetProps} title={t(`groups.join.named.${action}`, { name })} isPadded>
      {action === 'ask' && (
        <AppText variant="small" color="textSecondary">
          {t('groups.join.noteHint')}
        </AppText>
      )}
      {questions.map((question, index) => (
        <FormTextField
          key={index}
          control={control}
          name={`answers.${index}.answer`}
          label={question}
          maxLength={MAX_JOIN_ANSWER_LENGTH}
          multiline
          isCompact
        />
      ))}
      {action === 'ask' && questions.length === 0 && (
        <FormTextField
          control={control}
          name="requestNote"
          label={t('groups.join.noteLabel')}
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
      )}
      <GroupRules rules={rules} />
      <InlineError error={error} />
      <Button
        label={t(`groups.join.submit.${action}`, {
          context: rules.length > 0 ? 'rules' : undefined,
        })}
        isLoading={formState.isSubmitting}
        requiresConnection
        onPress={submitApplication}
      />
    </BottomSheet>
  );
}
