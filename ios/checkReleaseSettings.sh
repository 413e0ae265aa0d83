#!/bin/bash
# Xcode build phase: fails a Release build that has no valid server address.
set -eu

require_https_url() {
  local name=$1 value=$2
  if [[ ! $value =~ ^https://[^[:space:]]+$ ]]; then
    echo "error: $name must be an https URL, but is '$value'" >&2
    exit 1
  fi
}

if [[ $CONFIGURATION == Release ]]; then
  require_https_url SAFELIGHT_API_URL "${SAFELIGHT_API_URL:-}"
  if [[ -n ${SAFELIGHT_AD_TAG_URL:-} ]]; then
    require_https_url SAFELIGHT_AD_TAG_URL "$SAFELIGHT_AD_TAG_URL"
  fi
fi
