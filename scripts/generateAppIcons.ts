/** Draws the launcher icons, the launch screen logos and the icon that the app displays. */
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {encodeOpaquePng} from './appIcons/encodeOpaquePng';
import {createIconSvg, renderIcon} from './appIcons/renderIcon';
import {
  createBackgroundDrawable,
  createForegroundDrawable,
} from './appIcons/vectorDrawables';
import {PROJECT_ROOT} from './lib/paths';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Cachette/Images.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

const ANDROID_ICON_SIZE_DP = 48;
const IOS_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_DP = 128;

function writeOutputFile(relativePath: string, content: string | Buffer): void {
  const outputFile = path.join(PROJECT_ROOT, relativePath);
  mkdirSync(path.dirname(outputFile), {recursive: true});
  writeFileSync(outputFile, content);
}

function writeAndroidIcons(): void {
  writeOutputFile(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_background.xml`,
    createBackgroundDrawable(),
  );
  writeOutputFile(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    createForegroundDrawable(),
  );
  // Android 7 has no adaptive icons.
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    writeOutputFile(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      renderIcon('circle', ANDROID_ICON_SIZE_DP * scale).asPng(),
    );
  }
  writeOutputFile(
    `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`,
    renderIcon('circle', LAUNCH_LOGO_SIZE_DP * ANDROID_SCALES.xxxhdpi).asPng(),
  );
}

function writeIosIcons(): void {
  writeOutputFile(
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    encodeOpaquePng(renderIcon('square', IOS_ICON_SIZE_PX)),
  );
  for (const scale of IOS_SCALES) {
    writeOutputFile(
      `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderIcon('circle', LAUNCH_LOGO_SIZE_DP * scale).asPng(),
    );
  }
}

writeAndroidIcons();
writeIosIcons();
writeOutputFile('assets/generated/appIcon.svg', createIconSvg('rounded'));
