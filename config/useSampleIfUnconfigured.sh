#!/bin/sh
# Runs its arguments, with the sample configuration if the checkout has no other.
set -eu

if [ -z "${CLUBROOM_CONFIG:-}" ] && [ ! -f config/production.json ]; then
  echo 'config/production.json does not exist: building with the sample configuration.' >&2
  export CLUBROOM_CONFIG=config/production.sample.json
fi

exec "$@"
