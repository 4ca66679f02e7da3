import { PDF_MIME } from '@clubroom/domain';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { CLUB_SCENES } from './clubScenes';
import { createSamplePdf } from './createSamplePdf';
import { LANDSCAPE_SCENES } from './landscapeScenes';
import { createSvg } from './svgShapes';

const SCENES = { ...LANDSCAPE_SCENES, ...CLUB_SCENES };

export type SceneName = keyof typeof SCENES;

/** Has the shape that Playwright's `setFiles` accepts. */
export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function createPhotoFile(sceneName: SceneName): Promise<SampleFile> {
  const buffer = await sharp(createSvg(SCENES[sceneName])).jpeg({ quality: 88 }).toBuffer();
  return { name: `${sceneName}.jpg`, mimeType: 'image/jpeg', buffer };
}

export async function createPdfFile(title: string): Promise<SampleFile> {
  return { name: `${title}.pdf`, mimeType: PDF_MIME, buffer: await createSamplePdf(title) };
}

/** A four-second zoom into the `lake` scene. It carries an invented location, for the tests. */
export async function readVideoFile(): Promise<SampleFile> {
  return {
    name: 'lake.mp4',
    mimeType: 'video/mp4',
    buffer: await readFile(join(__dirname, 'lake.mp4')),
  };
}
