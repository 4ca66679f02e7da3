import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { cancelClickAfterSheetDrag } from './browser/cancelClickAfterSheetDrag';
import { followBrowserFontScale } from './browser/followBrowserFontScale';
import './browser/preview.css';
import { restorePickedFiles } from './media/browser/pickedFiles';
import { FakePushBanner } from './push/FakePushBanner';
import { createDevServices } from './services/createDevServices';
import { applyLaunchOptions } from './testLogins/applyLaunchOptions';
import { TestLoginBar } from './testLogins/TestLoginBar';

if (Platform.OS === 'web') {
  followBrowserFontScale();
  cancelClickAfterSheetDrag();
}

const services = createDevServices();
const launchOptions = applyLaunchOptions(services.firebase.auth);
const pickedFilesRestore = Platform.OS === 'web' ? restorePickedFiles() : Promise.resolve();

// Browser tests and the developer console reach the fakes through this global.
Object.assign(globalThis, { devServices: services });

function DevApp(): ReactNode {
  use(pickedFilesRestore);
  const { isTestLoginBarEnabled } = use(launchOptions);
  return (
    <>
      <App services={services} />
      <FakePushBanner push={services.push} />
      {isTestLoginBarEnabled && <TestLoginBar auth={services.firebase.auth} />}
    </>
  );
}

registerRootComponent(DevApp);
