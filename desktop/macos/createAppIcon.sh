#!/bin/sh
# An Xcode build phase: converts the 1024 px icon to the bundle's AppIcon.icns.
set -eu

iconset_directory="$DERIVED_FILE_DIR/AppIcon.iconset"
mkdir -p "$iconset_directory" "$(dirname "$SCRIPT_OUTPUT_FILE_0")"
for size in 16 32 128 256 512; do
  base_path="$iconset_directory/icon_${size}x${size}"
  sips -Z "$size" "$SCRIPT_INPUT_FILE_0" --out "$base_path.png" >/dev/null
  sips -Z "$((size * 2))" "$SCRIPT_INPUT_FILE_0" --out "$base_path@2x.png" >/dev/null
done
iconutil --convert icns --output "$SCRIPT_OUTPUT_FILE_0" "$iconset_directory"
