import {
  applyDisplayText,
  findMentionQuery,
  insertMention,
  resolveMentions,
  type MentionQuery,
} from '@clubroom/domain';
import { useState } from 'react';
import { selectMemberName, useReadMemberName } from '../members/useMemberNames';
import { useAppSelector } from '../useAppStore';

/** Returns `storedText` with the current name of each member whom it mentions. */
export function useDisplayText(storedText: string): string {
  return useAppSelector((state) =>
    resolveMentions(storedText, (memberId) => selectMemberName(state, memberId)),
  );
}

interface MentionInput {
  inputProps: { value: string; onChangeText: (displayText: string) => void };
  /** Null unless a name is being typed after an "@". */
  suggestionProps: { query: string; onSelect: (memberId: string) => void } | null;
}

/** Binds a text input, which shows names, to `storedText`, which holds ids. */
export function useMentionInput(
  storedText: string,
  onChange: (storedText: string) => void,
): MentionInput {
  const readMemberName = useReadMemberName();
  const value = useDisplayText(storedText);
  const [lastEdit, setLastEdit] = useState<{ text: string; query: MentionQuery | null }>();
  // Sending, or switching to an edit, replaces the text without a keystroke.
  const query = lastEdit?.text === storedText ? lastEdit.query : null;

  function onChangeText(displayText: string): void {
    const { text, caretIndex } = applyDisplayText(storedText, displayText, readMemberName);
    setLastEdit({ text, query: findMentionQuery(text, caretIndex, readMemberName) });
    onChange(text);
  }

  return {
    inputProps: { value, onChangeText },
    suggestionProps: query && {
      query: query.text,
      onSelect: (memberId) => onChange(insertMention(storedText, query, memberId, readMemberName)),
    },
  };
}
