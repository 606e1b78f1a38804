#!/usr/bin/env bash
# Runs a short journey in Safari's engine, on a screen that nobody sees.
set -euo pipefail
cd "$(dirname "$0")/.."

if ! command -v WebKitWebDriver >/dev/null || ! command -v xvfb-run >/dev/null; then
  echo "▸ Installing Debian's WebKit driver and Xvfb."
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq webkit2gtk-driver xvfb xauth
fi
node scripts/buildWeb.js
xvfb-run --auto-servernum node --test --test-reporter=spec e2e/webkit/journey.js
