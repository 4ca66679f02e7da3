import { findHighlightRanges } from '@clubroom/domain';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { createStyles } from '../../theme';

interface HighlightedTextProps {
  text: string;
  query: string;
  /** True for a result of the ranked search, which tolerates spelling variants and typos. */
  isFuzzy?: boolean;
}

/** Marks the matches of `query`. It must be nested in a `Text`, whose style it inherits. */
export function HighlightedText({ text, query, isFuzzy }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  if (query === '') return text;
  const ranges = findHighlightRanges(text, query, isFuzzy);
  return [
    ...ranges.flatMap(({ start, end }, index) => [
      text.slice(ranges[index - 1]?.end, start),
      <Text key={index} testID="search-match" style={styles.match}>
        {text.slice(start, end)}
      </Text>,
    ]),
    text.slice(ranges.at(-1)?.end),
  ];
}

const useStyles = createStyles(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.highlight },
}));
