import { mayHaveMentions, parseShareUrl, splitMentions } from '@clubroom/domain';
import { getLocales } from 'expo-localization';
import type { ReactElement, ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { hasProfile } from '../../hooks/members/memberSummaries';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { useOpenShareTarget } from '../../hooks/sharing/useOpenShareTarget';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme';
import { openUrl } from '../../utils/openUrl';
import { mayHaveLinks, splitLinks } from '../../utils/splitLinks';
import { AppText, type AppTextProps } from './AppText';

interface SpanProps extends Pick<TextProps, 'onLongPress'> {
  isTinted: boolean;
}

function Mention({
  memberId,
  isTinted,
  onLongPress,
}: SpanProps & { memberId: string }): ReactElement {
  const styles = useStyles();
  const member = useMemberSummary(memberId);
  const openTarget = useOpenShareTarget();
  const linkProps: TextProps | null =
    openTarget && hasProfile(member)
      ? {
          role: 'link',
          onPress: () => openTarget({ collection: 'members', id: memberId }),
          onLongPress,
        }
      : null;
  return (
    <Text {...linkProps} style={[styles.mention, isTinted && styles.tinted]}>
      {`@${member.displayName}`}
    </Text>
  );
}

function Links({
  text,
  shouldLinkEmails,
  isTinted,
  onLongPress,
}: SpanProps & { text: string; shouldLinkEmails: boolean }): ReactNode {
  const styles = useStyles();
  const { config } = useServices();
  const openTarget = useOpenShareTarget();

  function openLink(href: string): void {
    // iOS opens an app's link to its own domain in the browser.
    const target = openTarget && parseShareUrl(config.linkBaseUrl, href);
    if (target) openTarget(target);
    else openUrl(href);
  }

  return splitLinks(text, getLocales()[0].regionCode ?? '').map((segment, index) =>
    segment.kind === 'text' || (segment.kind === 'email' && !shouldLinkEmails) ? (
      segment.text
    ) : (
      <Text
        key={index}
        role="link"
        onPress={() => openLink(segment.href)}
        onLongPress={onLongPress}
        style={[styles.link, isTinted && styles.tinted]}
      >
        {segment.text}
      </Text>
    ),
  );
}

interface LinkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  shouldLinkEmails?: boolean;
  shouldLinkMentions?: boolean;
  /** A link takes the touch, so a long press on it does not reach an enclosing pressable. */
  onLinkLongPress?: () => void;
  /** Inline content after the text. */
  children?: ReactNode;
}

/** Shows a member's text with tappable web links and phone numbers, which keep a given `color`. */
export function LinkedText({
  text,
  shouldLinkEmails = false,
  shouldLinkMentions = false,
  onLinkLongPress,
  children,
  ...textProps
}: LinkedTextProps): ReactElement {
  const spanProps = {
    isTinted: (textProps.color ?? 'text') === 'text',
    onLongPress: onLinkLongPress,
  };
  const renderRun = (run: string, key?: number): ReactNode =>
    mayHaveLinks(run) ? (
      <Links key={key} text={run} shouldLinkEmails={shouldLinkEmails} {...spanProps} />
    ) : (
      run
    );

  return (
    <AppText {...textProps}>
      {shouldLinkMentions && mayHaveMentions(text)
        ? splitMentions(text).map(({ text: run, memberId }, index) =>
            memberId === null ? (
              renderRun(run, index)
            ) : (
              <Mention key={index} memberId={memberId} {...spanProps} />
            ),
          )
        : renderRun(text)}
      {children}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: fonts.bold },
  tinted: { color: colors.primaryText },
}));
