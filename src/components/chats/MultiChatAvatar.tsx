import { partition } from 'es-toolkit/array/partition';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useChannelParticipantIds } from '../../hooks/chats/useChannelParticipantIds';
import { useMemberId } from '../../hooks/useAccount';
import { createStyles, useTheme, type AvatarSize } from '../../theme';
import { Avatar } from '../common/Avatar';
import { AvatarStack } from '../members/AvatarStack';
import { MemberAvatar } from '../members/MemberAvatar';

const INNER_SIZES = { xs: 'xs', sm: 'xs', md: 'xs', lg: 'md', xl: 'lg' } as const;

/** Returns the participants with the member last, who is shown only if the others are too few. */
function useAvatarMemberIds(channelId: string): string[] {
  const memberId = useMemberId();
  const participantIds = useChannelParticipantIds(channelId) ?? [];
  return partition(participantIds, (id) => id !== memberId).flat();
}

/** Two participants on a diagonal, in the square of one avatar. */
export function MultiChatAvatar({
  channelId,
  size = 'md',
}: {
  channelId: string;
  size?: AvatarSize;
}): ReactElement {
  const styles = useStyles();
  const width = useTheme().avatarSizes[size];
  const [backId, frontId] = useAvatarMemberIds(channelId);
  if (backId === undefined || frontId === undefined)
    return <Avatar id={channelId} name="" size={size} />;
  return (
    <View aria-hidden style={{ width, height: width }}>
      <MemberAvatar memberId={backId} size={INNER_SIZES[size]} />
      <View style={styles.front}>
        <MemberAvatar memberId={frontId} size={INNER_SIZES[size]} />
      </View>
    </View>
  );
}

/** The participants side by side, where there is room for more than one avatar. */
export function ParticipantAvatarStack({
  channelId,
  ...stackProps
}: Omit<ComponentProps<typeof AvatarStack>, 'memberIds'> & { channelId: string }): ReactElement {
  return <AvatarStack {...stackProps} memberIds={useAvatarMemberIds(channelId)} />;
}

const useStyles = createStyles(({ borderWidths, colors, radii }) => ({
  front: {
    position: 'absolute',
    right: -borderWidths.thick,
    bottom: -borderWidths.thick,
    padding: borderWidths.thick,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
