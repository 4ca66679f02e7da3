import {
  MAX_SANCTION_REASON_LENGTH,
  pauseDurationSchema,
  sanctionTypeSchema,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGroup } from '../../hooks/groups/useGroup';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { createStyles, useTheme } from '../../theme';
import { formatNameList } from '../../utils/groups/formatNameList';
import { getShortName } from '../../utils/members/getShortName';
import { BottomSheet } from '../common/BottomSheet';
import { Button, type ButtonProps } from '../common/Button';
import { Checkbox } from '../common/Checkbox';
import { Chip } from '../common/Chip';
import { ChipGroup, ChipRow } from '../common/ChipGroup';
import { FormTextField } from '../common/FormTextField';
import { InlineError } from '../common/InlineError';
import { TopTabs } from '../common/TopTabs';
import { MemberAvatar } from '../members/MemberAvatar';
import { REASON_PRESETS, useSanctionForm, type SanctionFormOptions } from './useSanctionForm';

export function SanctionSheet({
  onClose,
  ...options
}: SanctionFormOptions & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { target, isVisible } = options;
  const member = useMemberSummary(target.memberId);
  const groupName = useGroup(isVisible ? target.groupId : null).value?.name ?? '';
  const { form, values, contentCounts, error, selectPreset, submit } = useSanctionForm(options);
  const { type, duration, reason, shouldRemoveContent } = values;
  const name = getShortName(member);
  const content = formatNameList(
    contentCounts.map(({ kind, count }) => t(`moderation.sanction.counts.${kind}`, { count })),
  );
  const { isLargeText } = useTheme();
  // The button is then beside the title, so the checkbox and the error must show without scrolling.
  const isCompact = useIsCompactHeight() && !isLargeText;
  const submitAction: ButtonProps = {
    label: t(`moderation.sanction.submit.${type}`, {
      duration: t(`moderation.sanction.durations.${duration}`),
    }),
    variant: type === 'ban' ? 'danger' : 'primary',
    isLoading: form.formState.isSubmitting,
    requiresConnection: true,
    onPress: submit,
  };
  const removalCheckbox = (
    <Checkbox
      label={
        content === ''
          ? t('moderation.sanction.uncountedRemoval', { name })
          : t('moderation.sanction.removal', { name, content })
      }
      isChecked={shouldRemoveContent}
      onChange={(isChecked) =>
        form.setValue('shouldRemoveContent', isChecked, { shouldTouch: true })
      }
    />
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`moderation.sanction.titles.${type}`, { name: member.displayName, groupName })}
      titleLeading={<MemberAvatar memberId={member.id} />}
      headerAction={isCompact ? { ...submitAction, style: styles.headerButton } : undefined}
      isPadded
    >
      {isCompact && <InlineError error={error} />}
      <TopTabs
        tabs={sanctionTypeSchema.options.map((key) => ({
          key,
          label: t(`moderation.sanction.types.${key}`),
        }))}
        selectedKey={type}
        onSelect={(key) => form.setValue('type', key)}
      />
      {(type === 'pause' || isCompact) && (
        <View style={isCompact && styles.options}>
          {type === 'pause' && (
            <ChipGroup
              label={t('moderation.sanction.durationLabel')}
              options={pauseDurationSchema.options}
              getOptionLabel={(option) => t(`moderation.sanction.durations.${option}`)}
              value={duration}
              onChange={(option) => form.setValue('duration', option)}
            />
          )}
          {isCompact && <View style={styles.fill}>{removalCheckbox}</View>}
        </View>
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('moderation.sanction.reason')}
        placeholder={t('moderation.sanction.reasonPlaceholder')}
        hint={t(`moderation.sanction.hints.${type}`, { name })}
        maxLength={MAX_SANCTION_REASON_LENGTH}
        multiline
        style={styles.reason}
        aboveInput={
          <ChipRow>
            {REASON_PRESETS.map((preset) => (
              <Chip
                key={preset}
                label={t(`moderation.sanction.presets.${preset}.label`)}
                isSelected={reason.includes(t(`moderation.sanction.presets.${preset}.text`))}
                onPress={() => selectPreset(preset)}
              />
            ))}
          </ChipRow>
        }
      />
      {!isCompact && (
        <>
          {removalCheckbox}
          <InlineError error={error} />
          <Button {...submitAction} />
        </>
      )}
    </BottomSheet>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  headerButton: { marginRight: spacing.md },
  options: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1 },
  reason: { minHeight: sizes.control },
}));
