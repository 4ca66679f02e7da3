import { getScreenshotBrandColor } from '../browser/getScreenshotBrandColor';
import { runCommand } from '../cli/runCommand';
import { seedOrganization } from '../seed/seedOrganization';

runCommand(() => seedOrganization(getScreenshotBrandColor()));
