#!/bin/sh
# Renders the launcher icons, the notification icon and the splash logo of both
# platforms from assets/icon/. Requires rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")/.."

source_directory=assets/icon
android_directory=android/app/src/main/res
ios_directory=ios/Litremark/Images.xcassets
temporary_directory=$(mktemp -d)
trap 'rm -rf "$temporary_directory"' EXIT

# Usage: write_png INPUT_PATH PIXEL_SIZE OUTPUT_PATH [CONVERT_OPTION...]
write_png() {
  input_path=$1 pixel_size=$2 output_path=$3
  shift 3
  mkdir -p "$(dirname "$output_path")"
  convert "$temporary_directory/$input_path" -resize "${pixel_size}x" "$@" \
    -depth 8 -strip "$output_path"
}

# Usage: mask_square OUTPUT_NAME DRAW_COMMAND
mask_square() {
  convert "$temporary_directory/square.png" \
    \( -size 1440x1440 xc:black -fill white -draw "$2" \) \
    -alpha off -compose CopyOpacity -composite "$temporary_directory/$1"
}

for layer in background foreground monochrome notification; do
  rsvg-convert --width 2160 "$source_directory/$layer.svg" \
    --output "$temporary_directory/$layer.png"
done

# Layers are 108 dp wide, and a launcher shows the central 72 dp.
convert "$temporary_directory/background.png" \
  "$temporary_directory/foreground.png" -composite \
  -gravity center -crop 1440x1440+0+0 +repage "$temporary_directory/square.png"
mask_square rounded.png 'roundrectangle 0,0 1439,1439 322,322'
mask_square round.png 'circle 719.5,719.5 719.5,0'

# Each density is paired with its pixel count per 2 dp.
for pair in mdpi:2 hdpi:3 xhdpi:4 xxhdpi:6 xxxhdpi:8; do
  mipmap_directory=$android_directory/mipmap-${pair%:*}
  drawable_directory=$android_directory/drawable-${pair%:*}
  scale=${pair#*:}
  for layer in background foreground monochrome; do
    write_png "$layer.png" $((54 * scale)) "$mipmap_directory/ic_launcher_$layer.png"
  done
  write_png rounded.png $((24 * scale)) "$mipmap_directory/ic_launcher.png"
  write_png round.png $((24 * scale)) "$mipmap_directory/ic_launcher_round.png"
  write_png notification.png $((12 * scale)) "$drawable_directory/ic_stat_litremark.png"
  # A 120 dp logo on the 288 dp canvas of Android's splash screen.
  write_png rounded.png $((60 * scale)) "$drawable_directory/bootsplash_logo.png" \
    -background none -gravity center -extent $((144 * scale))x$((144 * scale))
done

# The App Store rejects an icon that has an alpha channel.
write_png square.png 1024 "$ios_directory/AppIcon.appiconset/AppIcon.png" -alpha off
for scale in 2 3; do
  write_png rounded.png $((120 * scale)) \
    "$ios_directory/BootSplashLogo.imageset/BootSplashLogo@${scale}x.png"
done
