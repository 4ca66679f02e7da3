import type { ReactElement } from 'react';
import { AppPressable } from '../../../../components/common/AppPressable';
import { SelectionMark } from '../../../../components/common/SelectionMark';
import { useDisplayText } from '../../../../hooks/content/useMentions';
import { useServices } from '../../../../hooks/useServices';
import { createStyles } from '../../../../theme';
import { useConversation } from '../ConversationContext';
import { getMessageSummary } from '../../../../utils/getContentSummary';
import type { DisplayMessage } from '../rows/ConversationRow';

interface SelectionTargetProps {
  message: DisplayMessage;
  isSelected: boolean;
}

/** Covers its row, so that a tap on a photo or a link also selects the message. */
export function SelectionTarget({ message, isSelected }: SelectionTargetProps): ReactElement {
  const styles = useStyles();
  const { toggleSelection } = useConversation();
  const { linkBaseUrl } = useServices().config;
  const summary = useDisplayText(getMessageSummary(message, linkBaseUrl));
  return (
    <AppPressable
      feedback="highlight"
      role="checkbox"
      aria-label={summary}
      aria-checked={isSelected}
      onPress={() => toggleSelection(message)}
      style={styles.target}
    >
      <SelectionMark shape="circle" isChecked={isSelected} />
    </AppPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  target: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
}));
