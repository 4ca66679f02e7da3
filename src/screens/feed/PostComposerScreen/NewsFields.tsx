import { MAX_TITLE_LENGTH, UPLOAD_LIFETIME_MS, type Cover } from '@clubroom/domain';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/common/TextField';
import { CoverField } from '../../../components/media/cover/CoverField';
import type { PostComposer } from './usePostComposer';

export function NewsFields({ composer }: { composer: PostComposer }): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = composer;

  function setCover(cover: Cover | null): void {
    updateDraft({ cover, coverUploadedAt: cover && Date.now() });
  }

  // The server deletes an upload that stays unpublished, and the draft keeps no copy of the file.
  const removeExpiredCover = useEffectEvent(() => {
    if (Date.now() - (draft.coverUploadedAt ?? Infinity) > UPLOAD_LIFETIME_MS) setCover(null);
  });
  useEffect(() => removeExpiredCover(), []);

  return (
    <>
      <CoverField
        id={composer.originalId ?? 'news'}
        value={draft.cover}
        onChange={setCover}
        onPendingChange={composer.setIsCoverPending}
      />
      <TextField
        label={t('news.headline')}
        value={draft.headline}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={(headline) => updateDraft({ headline })}
      />
    </>
  );
}
