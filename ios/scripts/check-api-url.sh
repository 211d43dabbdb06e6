#!/bin/bash
# Xcode runs this before bundling. It fails a release build whose API_URL the app would refuse at launch.
set -e

if [[ "$CONFIGURATION" == *Debug* ]]; then
  exit 0
fi

# React Native's bundling script loads the same file.
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

# printenv ignores a variable that is not exported, as the bundler does.
api_url=$(printenv API_URL || true)
if [[ "$api_url" != https://* ]]; then
  echo "error: API_URL must be exported and start with https:// in a release build, got \"$api_url\"" >&2
  exit 1
fi
