import { DomainError } from '@clubroom/domain';
import { getFourCharacterCode, readView, type RandomAccessFile } from '../randomAccessFile';
import { eraseTrackSamples } from './eraseTrackSamples';
import { eraseBox, findBox, listBoxes, type Box } from '../mp4Boxes';

/** The top-level boxes that playback needs. Vendors append their own with arbitrary types. */
const PLAYBACK_TYPES = new Set(['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'ssix', 'styp']);
const CONTAINER_TYPES = new Set(['trak', 'mdia']);
/**
 * `udta` holds Android's `©xyz` and 3GPP's `loci`, `meta` Apple's location key, and `uuid` XMP.
 * Padding can hold an editor's discarded copy of any of them.
 */
const METADATA_TYPES = new Set(['udta', 'meta', 'uuid', 'free', 'skip']);
/**
 * Video, auxiliary video, sound and timecode. Cameras log coordinates in the other tracks: timed
 * metadata, subtitles and types of their own.
 */
const PLAYBACK_HANDLERS = new Set(['vide', 'auxv', 'soun', 'tmcd']);
const HANDLER_TYPE_OFFSET = 8;

function isMetadataTrack(file: RandomAccessFile, box: Box): boolean {
  const handler = box.type === 'trak' && findBox(file, box, ['mdia', 'hdlr']);
  if (!handler) return false;
  const typeStart = handler.payloadStart + HANDLER_TYPE_OFFSET;
  return !PLAYBACK_HANDLERS.has(getFourCharacterCode(readView(file, typeStart, typeStart + 4), 0));
}

function eraseMetadataBoxes(file: RandomAccessFile, container: Box): void {
  for (const box of listBoxes(file, container)) {
    if (METADATA_TYPES.has(box.type)) eraseBox(file, box);
    else if (CONTAINER_TYPES.has(box.type)) eraseMetadataBoxes(file, box);
  }
}

/**
 * Erases the location and all other descriptive metadata of an MP4 or MOV `file` in place. Audio
 * and video samples are never read. Throws `unsupported_video` for a file that it cannot clean.
 */
export function eraseVideoMetadata(file: RandomAccessFile): void {
  const boxes = listBoxes(file);
  const movie = boxes.find(({ type }) => type === 'moov');
  if (movie === undefined) throw new DomainError('unsupported_video', 'no moov box');

  for (const track of listBoxes(file, movie).filter((box) => isMetadataTrack(file, box))) {
    if (findBox(file, movie, ['mvex'])) {
      throw new DomainError('unsupported_video', 'a metadata track has fragmented samples');
    }
    eraseTrackSamples(file, track);
    eraseBox(file, track);
  }
  eraseMetadataBoxes(file, movie);
  boxes.filter(({ type }) => !PLAYBACK_TYPES.has(type)).forEach((box) => eraseBox(file, box));
}
