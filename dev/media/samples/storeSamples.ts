import {
  coverSchema,
  getObjectKeyPrefix,
  orderAttachments,
  type Attachment,
  type Cover,
  type ObjectNamespace,
} from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { THUMBHASH_VARIANT } from '../../../src/services/media/MediaProcessor';
import { storeObject } from '../storeObject';
import { createVoiceFile, SAMPLE_VOICE_FIELDS } from './createSampleVoice';
import { drawPortrait } from './drawPortrait';
import {
  createPdfFile,
  createPhotoFile,
  readVideoFile,
  type SampleFile,
  type SceneName,
} from './sampleFiles';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './svgShapes';

/** A photo of a scene, the video, the voice message, a PDF with the title `pdf`, or any other `file`. */
export type Sample = SceneName | 'video' | 'voice' | { pdf: string } | { file: SampleFile };

const THUMBNAIL_WIDTH_PX = 800;

function storeContent(
  namespace: ObjectNamespace,
  memberId: string,
  mime: string,
  content: Buffer,
): Promise<string> {
  return storeObject(`${getObjectKeyPrefix(namespace, memberId)}${randomUUID()}`, mime, content);
}

async function createSampleFile(sample: Sample): Promise<SampleFile> {
  if (sample === 'video') return readVideoFile();
  if (sample === 'voice') return createVoiceFile();
  if (typeof sample === 'string') return createPhotoFile(sample);
  return 'pdf' in sample ? createPdfFile(sample.pdf) : sample.file;
}

async function createThumbhash(image: Buffer): Promise<string> {
  const { maxEdgePx } = THUMBHASH_VARIANT;
  const pixels = await sharp(image).resize(maxEdgePx, maxEdgePx).ensureAlpha().raw().toBuffer();
  return Buffer.from(rgbaToThumbHash(maxEdgePx, maxEdgePx, pixels)).toString('base64');
}

async function storeSample(memberId: string, sample: Sample): Promise<Attachment> {
  const { name, mimeType, buffer } = await createSampleFile(sample);
  const url = await storeContent('uploads', memberId, mimeType, buffer);
  const fields = {
    id: randomUUID(),
    url,
    mime: mimeType,
    sizeBytes: buffer.length,
    fileName: name,
    order: 0,
  };
  const fileFields = { ...fields, width: null, height: null, thumbnailUrl: null };
  if (typeof sample !== 'string') return { ...fileFields, kind: 'file' };
  if (sample === 'voice') return { ...fileFields, ...SAMPLE_VOICE_FIELDS, kind: 'voice' };

  const image = sample === 'video' ? (await createPhotoFile('lake')).buffer : buffer;
  const thumbnail = await sharp(image).resize(THUMBNAIL_WIDTH_PX).toBuffer();
  return {
    ...fields,
    kind: sample === 'video' ? 'video' : 'photo',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    thumbnailUrl: await storeContent('uploads', memberId, 'image/jpeg', thumbnail),
    thumbhash: await createThumbhash(thumbnail),
  };
}

/** Stores `samples` as uploads of `memberId` and returns them as the attachments of one document. */
export async function storeSampleAttachments(
  memberId: string,
  samples: readonly Sample[],
): Promise<Attachment[]> {
  return orderAttachments(
    await Promise.all(samples.map((sample) => storeSample(memberId, sample))),
  );
}

export async function storeSampleCover(memberId: string, scene: SceneName): Promise<Cover> {
  return coverSchema.parse(await storeSample(memberId, scene));
}

/** Stores a drawn portrait, one of 420 by `variant`, and returns its `photoUrl`. */
export async function storeSampleAvatar(memberId: string, variant: number): Promise<string> {
  const content = await sharp(drawPortrait(variant)).jpeg({ quality: 88 }).toBuffer();
  return storeContent('avatars', memberId, 'image/jpeg', content);
}
