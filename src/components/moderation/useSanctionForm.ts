import {
  sanctionFormSchema,
  type CallableOutput,
  type SanctionForm,
  type SanctionTarget,
} from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../api/moderation.api';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { showErrorToast, showToast } from '../../utils/toast';

export const REASON_PRESETS = ['spam', 'disrespect', 'offTopic'] as const;

type ReasonPreset = (typeof REASON_PRESETS)[number];

const DEFAULT_VALUES: SanctionForm = {
  type: 'pause',
  duration: 'day',
  reason: '',
  shouldRemoveContent: false,
};

export interface SanctionFormOptions {
  target: SanctionTarget;
  idempotencyKey: string;
  isVisible: boolean;
  onApplied: () => void;
}

interface SanctionFormState {
  form: UseFormReturn<SanctionForm>;
  values: SanctionForm;
  /** What a removal covers. Empty until the server has counted it. */
  contentCounts: CallableOutput<'countRecentContent'>;
  error: unknown;
  selectPreset: (preset: ReasonPreset) => void;
  submit: () => Promise<void>;
}

export function useSanctionForm({
  target,
  idempotencyKey,
  isVisible,
  onApplied,
}: SanctionFormOptions): SanctionFormState {
  const { t } = useTranslation();
  const { displayName: name } = useMemberSummary(target.memberId);
  const counts = moderationApi.useCountRecentContentQuery(isVisible ? target : skipToken);
  const [sanctionMember, { error }] = moderationApi.useSanctionMemberMutation();
  const form = useForm({
    resolver: zodResolver(sanctionFormSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const values = { ...DEFAULT_VALUES, ...useWatch({ control: form.control }) };
  const isRemovalChosen = form.formState.touchedFields.shouldRemoveContent;
  const getPresetText = (preset: ReasonPreset): string =>
    t(`moderation.sanction.presets.${preset}.text`);

  // The sheet may have been closed while the request was in flight.
  const reportHiddenError = useEffectEvent(() => {
    if (!isVisible) showErrorToast(error);
  });
  useEffect(() => {
    if (error) reportHiddenError();
  }, [error]);

  /** Replaces another preset and keeps typed text. Spam also suggests the removal. */
  function selectPreset(preset: ReasonPreset): void {
    const typedText = REASON_PRESETS.reduce(
      (text, other) => text.replace(getPresetText(other), ''),
      values.reason,
    );
    const reason = `${getPresetText(preset)} ${typedText.trim()}`.trim();
    form.setValue('reason', reason, { shouldValidate: true });
    if (!isRemovalChosen) form.setValue('shouldRemoveContent', preset === 'spam');
  }

  const submit = form.handleSubmit(async (sanction) => {
    const result = await sanctionMember({ ...target, ...sanction, idempotencyKey });
    if (result.error) return;
    const duration = t(`moderation.sanction.durations.${sanction.duration}`);
    showToast(t(`moderation.sanction.results.${sanction.type}`, { name, duration }));
    onApplied();
  });

  return {
    form,
    values,
    contentCounts: counts.data ?? [],
    error: error ?? counts.error,
    selectPreset,
    submit,
  };
}
