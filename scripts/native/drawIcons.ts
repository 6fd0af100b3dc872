/**
 * Redraws the tab icons and the app icons. Needs ImageMagick's `convert`.
 * Run with `npx tsx scripts/native/drawIcons.ts`.
 */
import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {androidMain, iconFont, inProject, iosApp, readText} from './project';

const tabGlyphs = {
  live: 'video-camera',
  playback: 'history',
  media: 'picture',
  settings: 'setting',
};
const tabSize = 24;

/** A wall-mounted camera, within the safe circle of a 108 dp adaptive icon. */
const cameraOutline = [
  'M40,36 L78,48 L69,61 L35.3,50.4 Z',
  'M73.6,54.6 L79,56.3 L76.6,63.4 L69,61',
  'M50,55 L46.5,66 L34,66',
  'M34,59.5 L34,72.5',
].join(' ');
const strokeWidth = 3.2;
const canvas = 108;
/** The middle of the canvas, which is all that a launcher shows. */
const visible = 72;

const launcherSizes = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

function writable(file: string) {
  const target = inProject(file);
  mkdirSync(path.dirname(target), {recursive: true});
  return target;
}

function convert(steps: string[][], format: 'PNG24' | 'PNG32', file: string) {
  execFileSync('convert', [
    ...steps.flat(),
    '-strip',
    `${format}:${writable(file)}`,
  ]);
}

// The package's glyph map cannot be imported without React Native.
function glyph(name: string) {
  const source = readText(
    'node_modules/@ant-design/icons-react-native/es/outline.js',
  );
  const code = new RegExp(`^ +"?${name}"?: (\\d+)`, 'm').exec(source)?.[1];
  if (!code) {
    throw new Error(`The icon font has no glyph named ${name}`);
  }
  return String.fromCodePoint(Number(code));
}

function drawTab(tab: string, glyphName: string, scale: number) {
  convert(
    [
      ['-background', 'none', '-fill', 'white'],
      ['-font', inProject(iconFont), '-pointsize', '960'],
      [`label:${glyph(glyphName)}`, '-trim', '+repage'],
      ['-gravity', 'center', '-extent', '960x960'],
      ['-resize', `${tabSize * scale}`],
      ['-channel', 'RGB', '-evaluate', 'set', '100%', '+channel'],
    ],
    'PNG32',
    `assets/tabs/${tab}${scale > 1 ? `@${scale}x` : ''}.png`,
  );
}

function cameraSteps(ground: string[], size: number) {
  const scale = 2048 / visible;
  const margin = (canvas - visible) / 2;
  const drawing = [
    `scale ${scale},${scale} translate -${margin},-${margin}`,
    `fill none stroke white stroke-width ${strokeWidth}`,
    'stroke-linecap round stroke-linejoin round',
    `path '${cameraOutline}'`,
  ];
  return [
    ['-size', '2048x2048', ...ground],
    ['-draw', drawing.join(' ')],
    ['-resize', `${size}`],
  ];
}

for (const [tab, glyphName] of Object.entries(tabGlyphs)) {
  for (const scale of [1, 2, 3]) {
    drawTab(tab, glyphName, scale);
  }
}

// The App Store refuses an icon with an alpha channel.
convert(
  cameraSteps(['xc:black'], 1024),
  'PNG24',
  `${iosApp}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
);

// Android 7 has no adaptive icons.
for (const [density, size] of Object.entries(launcherSizes)) {
  convert(
    cameraSteps(['xc:none', '-draw', 'circle 1024,1024 1024,80'], size),
    'PNG32',
    `${androidMain}/res/mipmap-${density}/ic_launcher.png`,
  );
}

writeFileSync(
  writable(`${androidMain}/res/drawable/ic_launcher_foreground.xml`),
  `<!-- Drawn by scripts/native/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvas}dp"
    android:height="${canvas}dp"
    android:viewportWidth="${canvas}"
    android:viewportHeight="${canvas}">
    <path
        android:pathData="${cameraOutline}"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="${strokeWidth}" />
</vector>
`,
);
