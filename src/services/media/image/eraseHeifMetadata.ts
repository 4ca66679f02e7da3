import { DomainError } from '@clubroom/domain';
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

/** Throws `unsupported_photo` unless `image` is inside one of `dataBoxes` and contains no metadata. */
function assertIsolated(image: Extent, dataBoxes: Box[], metadataExtents: Extent[]): void {
  const { itemId, start, end } = image;
  // A length of 0 stands for all remaining data.
  const hasLength = end > start;
  const isInDataBox = dataBoxes.some((box) => start >= box.payloadStart && end <= box.end);
  const hasOverlap = metadataExtents.some((extent) => extent.start < end && extent.end > start);
  if (!hasLength || !isInDataBox || hasOverlap) {
    throw new DomainError('unsupported_photo', `item ${itemId} has no byte range of its own`);
  }
}

/**
 * Zeroes all data of a HEIC or AVIF except its images, whose orientation does not depend on EXIF.
 * Throws `unsupported_photo`, or `unsupported_video` for a malformed box.
 */
export function eraseHeifMetadata(file: RandomAccessFile): void {
  const fileBoxes = listBoxes(file);
  const metaBox = fileBoxes.find(({ type }) => type === 'meta');
  if (!metaBox || fileBoxes.some(({ type }) => type === 'moov')) {
    throw new DomainError('unsupported_photo', 'file is not a still image');
  }
  const meta = { ...metaBox, payloadStart: metaBox.payloadStart + VERSION_AND_FLAGS_SIZE };
  const infoBox = findBox(file, meta, ['iinf']);
  const locationBox = findBox(file, meta, ['iloc']);
  const propertiesBox = findBox(file, meta, ['iprp', 'ipco']);
  if (!infoBox || !locationBox || !propertiesBox) {
    throw new DomainError('unsupported_photo', 'the meta box lacks iinf, iloc or ipco');
  }
  const properties = listBoxes(file, propertiesBox);
  const [dataBoxes, otherBoxes] = partition([...fileBoxes, ...listBoxes(file, meta)], ({ type }) =>
    DATA_BOX_TYPES.has(type),
  );

  const [images, otherItems] = partition(listItems(file, infoBox), ({ type }) =>
    IMAGE_ITEM_TYPES.has(type),
  );
  const imageIds = new Set(images.map(({ id }) => id));
  const [imageExtents, metadataExtents] = partition(
    listExtents(file, locationBox, findBox(file, meta, ['idat'])).sort(
      (first, second) => first.start - second.start,
    ),
    ({ itemId }) => imageIds.has(itemId),
  );
  if (imageExtents.length === 0 || otherItems.some(({ type }) => !METADATA_ITEM_TYPES.has(type))) {
    throw new DomainError('unsupported_photo', 'file has no image, or an item of an unknown type');
  }
  for (const extent of imageExtents) assertIsolated(extent, dataBoxes, metadataExtents);

  for (const { typeOffset } of otherItems) writeAscii(file, typeOffset, PADDING_ITEM_TYPE);
  for (const property of properties) {
    if (METADATA_PROPERTY_TYPES.has(property.type)) eraseBox(file, property);
  }
  for (const box of dataBoxes) zeroOutsideExtents(file, box, imageExtents);
  for (const box of otherBoxes) {
    if (box !== metaBox && !STRUCTURE_BOX_PATTERN.test(box.type)) eraseBox(file, box);
  }
}
