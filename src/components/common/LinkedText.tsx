import { tokenize } from 'linkifyjs';
import type { ReactElement, ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { createStyles } from '../../theme';
import { openUrl } from '../../utils/openUrl';
import { AppText, type AppTextProps } from './AppText';

/** Most text has no dot inside a word, and skips the tokenizer. */
const LINK_CANDIDATE_PATTERN = /[^\s.]\.[^\s.]/;
const WEB_URL_PATTERN = /^https?:\/\//i;

interface LinkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  shouldLinkEmails?: boolean;
  /** A link takes the touch, so a long press on it does not reach an enclosing pressable. */
  onLinkLongPress?: () => void;
  /** Inline content after the text. */
  children?: ReactNode;
}

function renderLinks(text: string, shouldLinkEmails: boolean, linkProps: TextProps): ReactNode {
  return tokenize(text).map((token, index) => {
    const { type, value, href, isLink } = token.toObject('https');
    const isAllowed = type === 'email' ? shouldLinkEmails : isLink && WEB_URL_PATTERN.test(href);
    if (!isAllowed) return value;
    return (
      <Text key={index} role="link" onPress={() => openUrl(href)} {...linkProps}>
        {value}
      </Text>
    );
  });
}

/** Shows a member's text with tappable http(s) links. With a `color`, links keep that colour. */
export function LinkedText({
  text,
  shouldLinkEmails = false,
  onLinkLongPress,
  children,
  ...textProps
}: LinkedTextProps): ReactElement {
  const styles = useStyles();
  const hasDefaultColor = (textProps.color ?? 'text') === 'text';
  return (
    <AppText {...textProps}>
      {LINK_CANDIDATE_PATTERN.test(text)
        ? renderLinks(text, shouldLinkEmails, {
            style: [styles.link, hasDefaultColor && styles.tinted],
            onLongPress: onLinkLongPress,
          })
        : text}
      {children}
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: { textDecorationLine: 'underline' },
  tinted: { color: colors.primaryText },
}));
