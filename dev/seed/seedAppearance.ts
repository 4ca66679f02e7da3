import { collections, DEFAULT_BRAND_COLOR, type Appearance } from '@clubroom/domain';
import { adminFirestore } from '../emulators/adminContext';
import { drawLeafLogo } from '../media/samples/drawLogo';
import { ORGANIZATION } from '../organization';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { storeSampleLogo } from './storeSamplePhoto';

export async function seedAppearance(color = DEFAULT_BRAND_COLOR): Promise<void> {
  const appearance: Appearance = {
    name: ORGANIZATION.organizationName,
    color,
    logoUrl: await storeSampleLogo(TEST_LOGINS.organizationAdmin.id, drawLeafLogo(color)),
    welcomeText:
      'We’re glad you’re here. Pick a group or two, and come and meet us in the main hall on any Thursday evening.',
  };
  await adminFirestore.doc(collections.appearance.getDocumentPath()).set(appearance);
}
