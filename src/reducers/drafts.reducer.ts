import { coverSchema, draftAttachmentSchema, pollSchema } from '@clubroom/domain';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

export const EDITABLE_FIELDS = [
  'text',
  'attachments',
  'isPublicPreviewEnabled',
  'headline',
  'cover',
  'publishAt',
] as const;

/** The stored format of an unsent message, post, comment or edit. A new field needs a default. */
export const draftSchema = z.object({
  /** Distinguishes the successive drafts of one key. Null while the draft is empty. */
  id: z.string().nullable().default(null),
  text: z.string().default(''),
  attachments: z.array(draftAttachmentSchema).default([]),
  poll: pollSchema.nullable().default(null),
  replyToId: z.string().nullable().default(null),
  groupId: z.string().nullable().default(null),
  isNews: z.boolean().default(false),
  headline: z.string().default(''),
  cover: coverSchema.nullable().default(null),
  /** Epoch ms. Null unless this device uploaded `cover`. */
  coverUploadedAt: z.number().nullable().default(null),
  /** Epoch ms. Null publishes at once. */
  publishAt: z.number().nullable().default(null),
  isOfficialNotice: z.boolean().default(false),
  isPublicPreviewEnabled: z.boolean().default(false),
  /** For an edit, the fields that the member changed. The others follow the published content. */
  editedFields: z.array(z.enum(EDITABLE_FIELDS)).default([]),
  /** The id under which format version 1 tried to publish this draft, with an unknown result. */
  attemptedContentId: z.string().nullable().default(null),
});

export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = draftSchema.parse({});

interface DraftChange {
  key: string;
  changes: Partial<Draft>;
}

interface DraftsState {
  draftsByKey: Record<string, Draft>;
  /** The drafts that are being written to the outbox, as they were when Send was pressed. */
  submittedDraftsByKey: Record<string, Draft>;
  hasStorageFailed: boolean;
}

const initialState: DraftsState = {
  draftsByKey: {},
  submittedDraftsByKey: {},
  hasStorageFailed: false,
};

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsLoaded: (state, { payload }: PayloadAction<Record<string, Draft>>) => {
      state.draftsByKey = payload;
    },
    draftChanged: {
      prepare: (payload: DraftChange) => ({ payload, meta: { newId: nanoid() } }),
      reducer: (state, action: PayloadAction<DraftChange, string, { newId: string }>) => {
        const { key, changes } = action.payload;
        const draft = { ...EMPTY_DRAFT, ...state.draftsByKey[key], ...changes };
        state.draftsByKey[key] = isEqual({ ...draft, id: null }, EMPTY_DRAFT)
          ? EMPTY_DRAFT
          : { ...draft, id: draft.id ?? action.meta.newId };
      },
    },
    draftSubmissionStarted: (state, { payload: key }: PayloadAction<string>) => {
      state.submittedDraftsByKey[key] = state.draftsByKey[key] ?? EMPTY_DRAFT;
    },
    draftSubmissionEnded: (state, { payload: key }: PayloadAction<string>) => {
      state.submittedDraftsByKey = omit(state.submittedDraftsByKey, [key]);
    },
    draftStorageChanged: (state, { payload }: PayloadAction<{ hasFailed: boolean }>) => {
      state.hasStorageFailed = payload.hasFailed;
    },
  },
  selectors: {
    selectDraft: (state, key: string) => state.draftsByKey[key] ?? EMPTY_DRAFT,
    selectSubmittedDrafts: (state) => state.submittedDraftsByKey,
    selectHasDraftStorageFailed: (state) => state.hasStorageFailed,
  },
});

export const draftsReducer = draftsSlice.reducer;
export const {
  draftsLoaded,
  draftChanged,
  draftSubmissionStarted,
  draftSubmissionEnded,
  draftStorageChanged,
} = draftsSlice.actions;
export const { selectDraft, selectSubmittedDrafts, selectHasDraftStorageFailed } =
  draftsSlice.selectors;
