import { draftAttachmentSchema } from '@clubroom/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

/** The stored format of an unsent message, post or comment. A new field needs a default. */
export const draftSchema = z.object({
  text: z.string().default(''),
  attachments: z.array(draftAttachmentSchema).default([]),
  replyToId: z.string().nullable().default(null),
  /** The id that the post or comment will get, so that a retry cannot publish it twice. */
  contentId: z.string().nullable().default(null),
  groupId: z.string().nullable().default(null),
  isNews: z.boolean().default(false),
  isPublicPreviewEnabled: z.boolean().default(false),
});

export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = draftSchema.parse({});

interface DraftsState {
  draftsByKey: Record<string, Draft>;
  hasStorageFailed: boolean;
}

const initialState: DraftsState = { draftsByKey: {}, hasStorageFailed: false };

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded: (state, { payload }: PayloadAction<Record<string, Draft>>) => {
      state.draftsByKey = payload;
    },
    draftChanged: (state, { payload }: PayloadAction<{ key: string; changes: Partial<Draft> }>) => {
      const { key, changes } = payload;
      state.draftsByKey[key] = { ...EMPTY_DRAFT, ...state.draftsByKey[key], ...changes };
    },
    draftStorageChanged: (state, { payload }: PayloadAction<{ hasFailed: boolean }>) => {
      state.hasStorageFailed = payload.hasFailed;
    },
  },
  selectors: {
    selectDraft: (state, key: string) => state.draftsByKey[key] ?? EMPTY_DRAFT,
    selectHasDraftStorageFailed: (state) => state.hasStorageFailed,
  },
});

export function isDraftEmpty(draft: Draft): boolean {
  return isEqual(draft, EMPTY_DRAFT);
}

export const draftsReducer = draftsSlice.reducer;
export const { draftsLoaded, draftChanged, draftStorageChanged } = draftsSlice.actions;
export const { selectDraft, selectHasDraftStorageFailed } = draftsSlice.selectors;
