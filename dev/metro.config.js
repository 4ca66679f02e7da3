const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// By default Expo watches only the npm workspaces, which do not include `src` and `App.tsx`.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
