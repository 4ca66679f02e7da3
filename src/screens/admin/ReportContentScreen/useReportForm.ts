import { reportFormSchema, type ReportForm } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportsApi } from '../../../api/reports.api';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { showToast } from '../../../utils/toast';

interface ReportFormState {
  control: Control<ReportForm>;
  sendReport: () => Promise<void>;
  isValid: boolean;
  isSending: boolean;
  error: unknown;
}

export function useReportForm(documentPath: string): ReportFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [reportContent, { error, isLoading }] = reportsApi.useReportContentMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: '', isOrganizationOnly: false },
    mode: 'onChange',
  });
  const allowLeaving = useDiscardPrompt(formState.dirtyFields.details ?? false);

  const sendReport = handleSubmit(async (form) => {
    const result = await reportContent({ ...form, documentPath });
    if (result.error) return;
    showToast(t('admin.reports.form.sent'));
    allowLeaving();
    navigation.goBack();
  });

  return { control, sendReport, isValid: formState.isValid, isSending: isLoading, error };
}
