import { getObjectKeyPrefix } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { drawLogo, type LogoName } from '../media/samples/drawLogo';
import { storeSampleAvatar } from '../media/samples/storeSamples';
import { storeObject } from '../media/storeObject';

const COMPANY_LOGOS: Partial<Record<string, LogoName>> = {
  'Example Print': 'print',
  'Hilltop Outdoor Supplies': 'mountain',
  'Riverside Café': 'cup',
};
const SHORT_HAIR_NAMES = new Set(
  `Anders Ben Bilal Chidi Daniel Emeka Felix Gustavo Hiroshi Isaac José Jörg Kofi Liam Łukasz Mateo
  Oliver Omar Quentin Samuel Søren Tom Victor Xavier Yusuf 王小明`.split(/\s+/),
);

export async function storeSampleLogo(memberId: string, svg: Buffer): Promise<string> {
  const objectKey = getObjectKeyPrefix('avatars', memberId) + randomUUID();
  return storeObject(objectKey, 'image/png', await sharp(svg).png().toBuffer());
}

/** Stores a company's logo, or a portrait that differs for each `index`. Returns its `photoUrl`. */
export function storeSamplePhoto(
  { id, displayName }: { id: string; displayName: string },
  index: number,
): Promise<string> {
  const logoName = COMPANY_LOGOS[displayName];
  if (logoName) return storeSampleLogo(id, drawLogo(logoName));
  const [givenName = ''] = displayName.split(' ');
  // The odd variants have short hair.
  return storeSampleAvatar(id, 2 * index + Number(SHORT_HAIR_NAMES.has(givenName)));
}
