import type { ReactElement } from 'react';
import { AppText } from './AppText';

const MARKER_PATTERN = /<(\w+)>/;

interface SentenceTextProps {
  /** A translated sentence with markers such as `<actor>`. It must hold no member's text. */
  sentence: string;
  getName: (marker: string) => string | undefined;
}

/** Replaces each marker of `sentence` with its name, in semibold. */
export function SentenceText({ sentence, getName }: SentenceTextProps): ReactElement {
  return (
    <AppText>
      {sentence.split(MARKER_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={part} weight="semibold">
            {getName(part)}
          </AppText>
        ),
      )}
    </AppText>
  );
}
