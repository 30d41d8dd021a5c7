#!/usr/bin/env bash
# Exports the iOS and Android bundles, and fails if either holds a module from dev/ or a test.
set -euo pipefail

output_directory=build/native
export_options=(--platform ios --platform android --source-maps --output-dir "$output_directory")
# The Hermes compiler has no build for Linux on Arm.
if [[ "$(uname -sm)" == 'Linux aarch64' ]]; then
  export_options+=(--no-bytecode)
fi
EXPO_PUBLIC_SERVER_URL=https://redloop.example expo export "${export_options[@]}"

for source_map in "$output_directory"/_expo/static/js/{ios,android}/*.map; do
  node --input-type=commonjs - "$source_map" <<'SCRIPT'
const { sources } = JSON.parse(require('node:fs').readFileSync(process.argv[2], 'utf8'));
const assert = require('node:assert');
assert.ok(sources.includes('/App.tsx'), 'the source map does not list /App.tsx');
assert.deepEqual(sources.filter((path) => /^\/(dev|e2e|src\/tests|src\/.*__tests__)\//.test(path)), []);
SCRIPT
done
