import type { EmailKind, MemberSettings, NotificationKind } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppSwitch } from '../../../components/common/AppSwitch';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { useUpdateMemberSettings } from '../../../hooks/chats/useMemberSettings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTheme } from '../../../theme';
import { useStyles } from './styles';

/** One column each. */
export const PREFERENCE_FIELDS = ['notificationPreferences', 'emailPreferences'] as const;

interface NotificationRowProps {
  kind: NotificationKind | EmailKind;
  settings: MemberSettings;
}

interface PreferenceCellProps extends NotificationRowProps {
  field: (typeof PREFERENCE_FIELDS)[number];
}

/** A tap anywhere in the cell toggles it. Screen readers and keyboards reach only the switch. */
function PreferenceCell({ kind, settings, field }: PreferenceCellProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isOnline = useIsOnline();
  const updateSettings = useUpdateMemberSettings();
  const preferences: Partial<Record<typeof kind, boolean>> = settings[field];
  const value = preferences[kind];
  if (value === undefined) return isLargeText ? null : <View style={styles.cell} />;

  const setValue = (isEnabled: boolean): void => updateSettings({ [field]: { [kind]: isEnabled } });
  return (
    <View style={isLargeText ? styles.labelledCell : styles.cell}>
      <AppPressable
        feedback="highlight"
        role={undefined}
        accessible={false}
        tabIndex={-1}
        disabled={!isOnline}
        onPress={() => setValue(!value)}
        style={StyleSheet.absoluteFill}
      />
      <AppSwitch
        label={t(`push.columns.${field}.switch`, { kind: t(`push.kinds.${kind}.label`) })}
        value={value}
        disabled={!isOnline}
        onValueChange={setValue}
        style={styles.switch}
      />
      {isLargeText && (
        <AppText variant="small" aria-hidden style={styles.cellLabel}>
          {t(`push.columns.${field}.title`)}
        </AppText>
      )}
    </View>
  );
}

export function NotificationRow({ kind, settings }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isOnline = useIsOnline();
  const cells = (
    <View style={isLargeText ? styles.cellsBelow : styles.cells}>
      {PREFERENCE_FIELDS.map((field) => (
        <PreferenceCell key={field} kind={kind} settings={settings} field={field} />
      ))}
    </View>
  );
  return (
    <>
      <ListRow
        title={t(`push.kinds.${kind}.label`)}
        subtitle={t(isOnline ? `push.kinds.${kind}.description` : 'common.requiresConnection')}
        action={!isLargeText && cells}
      />
      {isLargeText && cells}
    </>
  );
}
