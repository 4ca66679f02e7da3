#!/bin/sh
# Exports the iOS and Android bundles into dist/.
set -eu

if [ -z "${CLUBROOM_CONFIG:-}" ] && [ ! -f config/production.json ]; then
  echo 'config/production.json does not exist: building with the sample configuration.' >&2
  export CLUBROOM_CONFIG=config/production.sample.json
fi

EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 exec expo export --platform ios --platform android --source-maps "$@"
