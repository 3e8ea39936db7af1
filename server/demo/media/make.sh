#!/bin/sh
# Draws the demo's detailing assets. Needs ImageMagick, ffmpeg, Ghostscript and the Inter font.
set -eu
cd "$(dirname "$0")"
work=$(mktemp -d)
trap 'rm -r "$work"' EXIT
note='An invented product, for demonstration only'

# slide FILE PRODUCT HEADLINE DETAIL
slide() {
  convert -size 1280x720 xc:'#085CA7' \
    -fill '#1B6BB3' -draw 'circle 1080,360 1080,20' \
    -draw 'translate 1040,360 rotate -35 fill white roundrectangle -190,-75 190,75 75,75
      fill #FF8F00 roundrectangle -190,-75 40,75 75,75 rectangle -60,-75 0,75 fill white rectangle 0,-75 60,75' \
    -font Inter-Bold -fill '#FFC978' -pointsize 40 -annotate +80+170 "$2" \
    -fill white -pointsize 76 -annotate +80+300 "$3" \
    -font Inter-Regular -pointsize 36 -annotate +80+490 "$4" \
    -fill '#C5DBEF' -pointsize 24 -annotate +80+660 "$note" -strip "$1"
}

slide "$work/card.png" 'Cardivane 10' 'One tablet,\nonce a day' 'A calendar strip of 10 tablets'
convert "$work/card.png" -colors 64 -strip card.png

slide "$work/1.png" 'Cardivane Plus' 'New in\nthe range' 'Two medicines in one tablet'
slide "$work/2.png" 'Cardivane Plus' 'Fewer tablets\nto remember' 'One in the morning'
slide "$work/3.png" 'Cardivane Plus' 'The same\ncalendar strip' 'Each day is printed on the pack'
slide "$work/4.png" 'Cardivane Plus' 'At chemists\nthis month' 'Ask us for starter samples'
# H.264 Baseline in MP4 plays on every phone and browser.
ffmpeg -y -loglevel error -framerate 1/10 -i "$work/%d.png" -f lavfi -i color=0xFF8F00:960x8:r=10 \
  -filter_complex '[0]fps=10,scale=960:540[v];[v][1]overlay=x=w*(t/40-1):y=H-h' -t 40 \
  -c:v libx264 -profile:v baseline -pix_fmt yuv420p -crf 30 -g 100 -movflags +faststart -map_metadata -1 launch.mp4

gs -q -sDEVICE=pdfwrite -dDEVICEWIDTHPOINTS=420 -dDEVICEHEIGHTPOINTS=595 -o leaflet.pdf - <<PS
/line { /Helvetica exch selectfont 36 exch moveto show } def
/head { 0.03 0.36 0.65 setrgbcolor 0 455 420 140 rectfill 1 setgray
  (Tensorin 40) 530 32 line 490 18 line 0.35 setgray ($note) 30 11 line 0 setgray } def
(Product leaflet) head
(One tablet a day, with or without food) 400 17 line
(A strip of 15 tablets) 360 17 line
(Scored, so that it halves cleanly) 320 17 line showpage
(Storage and supply) head
(Keep dry and below 30 degrees) 400 17 line
(Stocked by every listed distributor) 360 17 line showpage
PS
