import { partition } from 'es-toolkit/array/partition';
import { eraseBox, findBox, listBoxes, type Box } from '../mp4Boxes';
import { writeAscii, zeroRange, type RandomAccessFile } from '../randomAccessFile';
import { listExtents, listItems, type Extent } from './heifItems';

const VERSION_AND_FLAGS_SIZE = 4;
/** Decoders skip an item of an unknown type, whereas some reject an empty EXIF item. */
const PADDING_ITEM_TYPE = 'free';
/** HEVC and AV1 images, and the images that are derived from them. */
const IMAGE_ITEM_TYPES = new Set(['hvc1', 'av01', 'grid', 'iden', 'iovl', 'tmap']);
/** `mime` holds XMP, and `uri ` a vendor's data. */
const METADATA_ITEM_TYPES = new Set(['Exif', 'mime', 'uri ', PADDING_ITEM_TYPE]);
const DATA_BOX_TYPES = new Set(['mdat', 'idat']);
const STRUCTURE_BOX_PATTERN = /^(ftyp|hdlr|dinf|pitm|iinf|iloc|iref|iprp|grpl)$/;
/** The description, the alternative text, a vendor's data and padding. */
const METADATA_PROPERTY_TYPES = new Set(['udes', 'altt', 'uuid', 'free', 'skip']);

/** Zeroes the payload of `box` except `extents`, which are sorted by `start`. */
function zeroOutsideExtents(file: RandomAccessFile, box: Box, extents: Extent[]): void {
  let offset = box.payloadStart;
  for (const { start, end } of extents) {
    zeroRange(file, offset, Math.min(start, box.end));
    offset = Math.max(offset, end);
  }
  zeroRange(file, offset, box.end);
}

/**
 * Zeroes all data of a HEIC or AVIF except its images, whose orientation does not depend on EXIF.
 * Returns false, with `file` unchanged, for an image sequence or an item of an unknown type.
 */
export function eraseHeifMetadata(file: RandomAccessFile): boolean {
  const fileBoxes = listBoxes(file);
  const metaBox = fileBoxes.find(({ type }) => type === 'meta');
  if (!metaBox || fileBoxes.some(({ type }) => type === 'moov')) return false;
  const meta = { ...metaBox, payloadStart: metaBox.payloadStart + VERSION_AND_FLAGS_SIZE };
  const infoBox = findBox(file, meta, ['iinf']);
  const locationBox = findBox(file, meta, ['iloc']);
  const propertiesBox = findBox(file, meta, ['iprp', 'ipco']);
  if (!infoBox || !locationBox || !propertiesBox) return false;

  const [images, otherItems] = partition(listItems(file, infoBox), ({ type }) =>
    IMAGE_ITEM_TYPES.has(type),
  );
  const hasUnknownItem = otherItems.some(({ type }) => !METADATA_ITEM_TYPES.has(type));
  if (images.length === 0 || hasUnknownItem) return false;
  const imageIds = new Set(images.map(({ id }) => id));
  const imageExtents = listExtents(file, locationBox, findBox(file, meta, ['idat']))
    .filter(({ itemId }) => imageIds.has(itemId))
    .sort((first, second) => first.start - second.start);

  for (const { typeOffset } of otherItems) writeAscii(file, typeOffset, PADDING_ITEM_TYPE);
  for (const property of listBoxes(file, propertiesBox)) {
    if (METADATA_PROPERTY_TYPES.has(property.type)) eraseBox(file, property);
  }
  for (const box of [...fileBoxes, ...listBoxes(file, meta)]) {
    if (DATA_BOX_TYPES.has(box.type)) zeroOutsideExtents(file, box, imageExtents);
    else if (box !== metaBox && !STRUCTURE_BOX_PATTERN.test(box.type)) eraseBox(file, box);
  }
  return true;
}
