import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {androidApplicationId, name} from '../../app.json';
import {LANGUAGES} from '../../domain/language';
import {version} from '../../package.json';
import {PROJECT_ROOT} from '../../scripts/lib/paths';

const ANDROID_SOURCES = 'android/app/src/main';
const GRADLE_FILE = 'android/app/build.gradle';
const XCODE_PROJECT_FILE = 'ios/Cachette.xcodeproj/project.pbxproj';

function readProjectFile(relativePath) {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function findValues(relativePath, pattern) {
  return Array.from(
    readProjectFile(relativePath).matchAll(pattern),
    match => match[1],
  );
}

describe('the Android project', () => {
  it('has the version of package.json', () => {
    expect(findValues(GRADLE_FILE, /versionName "(.+)"/g)).toEqual([version]);
  });

  it('has the application id of app.json', () => {
    expect(findValues(GRADLE_FILE, /applicationId "(.+)"/g)).toEqual([
      androidApplicationId,
    ]);
  });

  it('starts the component that app.json names', () => {
    const activityFile = `${ANDROID_SOURCES}/java/app/cachette/MainActivity.kt`;

    expect(
      findValues(activityFile, /getMainComponentName.* = "(.+)"/g),
    ).toEqual([name]);
  });

  it("lists the app's languages", () => {
    const localeFile = `${ANDROID_SOURCES}/res/xml/locale_config.xml`;

    expect(findValues(localeFile, /android:name="(\w+)"/g)).toEqual(LANGUAGES);
  });

  it('declares only internet and foreground location permissions', () => {
    const manifestFile = `${ANDROID_SOURCES}/AndroidManifest.xml`;

    expect(
      findValues(manifestFile, /android\.permission\.(\w+)" \/>/g),
    ).toEqual(['INTERNET', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']);
  });
});

describe('the iOS project', () => {
  it('has the version of package.json in both configurations', () => {
    expect(
      findValues(XCODE_PROJECT_FILE, /MARKETING_VERSION = (.+);/g),
    ).toEqual([version, version]);
  });

  it('starts the component that app.json names', () => {
    expect(
      findValues('ios/Cachette/AppDelegate.swift', /withModuleName: "(\w+)"/g),
    ).toEqual([name]);
  });

  it.each(LANGUAGES)('explains the location permission in %s', language => {
    expect(
      readProjectFile(`ios/Cachette/${language}.lproj/InfoPlist.strings`),
    ).toMatch(/"NSLocationWhenInUseUsageDescription" = ".+";/);
  });

  it.each(readdirSync(path.join(PROJECT_ROOT, 'assets/fonts')))(
    'links %s',
    fontFile => {
      expect(readProjectFile(XCODE_PROJECT_FILE)).toContain(
        `${fontFile} in Resources`,
      );
      expect(readProjectFile('ios/Cachette/Info.plist')).toContain(
        `<string>${fontFile}</string>`,
      );
    },
  );
});
