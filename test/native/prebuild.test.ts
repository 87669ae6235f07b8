import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { getMergedPermissions } from './androidPermissions';
import { generateNativeProject } from './generateNativeProject';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Parcelbook/Info.plist';

let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'parcelbook-prebuild-'));
  generateNativeProject(projectDirectory);
});

afterAll(() => {
  rmSync(projectDirectory, { recursive: true });
});

describe('permissions', () => {
  it('requests only VIBRATE in an Android release build', async () => {
    const permissions = await getMergedPermissions(projectDirectory, 'release');

    expect(permissions).toEqual(['android.permission.VIBRATE']);
  });

  it('keeps INTERNET in an Android debug build', async () => {
    const permissions = await getMergedPermissions(projectDirectory, 'debug');

    expect(permissions).toContain('android.permission.INTERNET');
  });

  it('declares no iOS permission prompt', () => {
    expect(readProjectFile(INFO_PLIST)).not.toContain('UsageDescription');
  });
});

describe('backup', () => {
  it('disables Android backup', () => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('references the data extraction rules from the Android manifest', () => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', async (section) => {
    const expectedExclusions = [
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
      'device_root',
      'device_file',
      'device_database',
      'device_sharedpref',
    ].map((domain) => ({ $: { domain, path: '.' } }));

    const rules = await XML.parseXMLAsync(
      readProjectFile(`${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`),
    );

    expect(rules).toHaveProperty(
      ['data-extraction-rules', section],
      [{ exclude: expectedExclusions }],
    );
  });

  it('excludes AsyncStorage from iCloud backup', () => {
    expect(readProjectFile(INFO_PLIST)).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });
});

describe('storage', () => {
  it('caps the Android database at 256 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=256$/m,
    );
  });

  it('disables precompiled iOS modules, which lack the AsyncStorage patch', () => {
    const properties = JSON.parse(readProjectFile('ios/Podfile.properties.json'));

    expect(properties).toHaveProperty('EXPO_USE_PRECOMPILED_MODULES', 'false');
  });
});

describe('identity', () => {
  it.each([
    ['en', 'Parcelbook'],
    ['zh', '货账本'],
  ])('sets the Android launcher name for %s to %s', (locale, expectedName) => {
    expect(readProjectFile(`${ANDROID_RESOURCES}/values-b+${locale}/strings.xml`)).toContain(
      `<string name="app_name">"${expectedName}"</string>`,
    );
  });

  it.each([
    ['en', 'Parcelbook'],
    ['zh', '货账本'],
  ])('sets the iOS launcher name for %s to %s', (locale, expectedName) => {
    expect(readProjectFile(`ios/Parcelbook/Supporting/${locale}.lproj/InfoPlist.strings`)).toMatch(
      new RegExp(`CFBundleDisplayName"? = "${expectedName}";`),
    );
  });

  it('sets the Android application ID', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain("applicationId 'app.parcelbook'");
  });

  it('sets the iOS bundle identifier', () => {
    expect(readProjectFile('ios/Parcelbook.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.parcelbook"?;/,
    );
  });
});

describe('appearance', () => {
  it.each(['splashscreen_background', 'activityBackground'])(
    'sets the Android color %s to the theme background',
    (colorName) => {
      expect(readProjectFile(`${ANDROID_RESOURCES}/values/colors.xml`)).toContain(
        `<color name="${colorName}">#1C0C3D</color>`,
      );
    },
  );

  it('sets the iOS root view to the theme background', () => {
    const expectedArgb = 0xff1c0c3d;

    expect(readProjectFile(INFO_PLIST)).toMatch(
      new RegExp(`<key>RCTRootViewBackgroundColor</key>\\s*<integer>${expectedArgb}</integer>`),
    );
  });

  it('forces the dark interface style on Android', () => {
    expect(readProjectFile(`${ANDROID_RESOURCES}/values/strings.xml`)).toMatch(
      /<string name="expo_system_ui_user_interface_style"[^>]*>dark</,
    );
  });

  it('forces the dark interface style on iOS', () => {
    expect(readProjectFile(INFO_PLIST)).toMatch(
      /<key>UIUserInterfaceStyle<\/key>\s*<string>Dark<\/string>/,
    );
  });

  it('sets the background of Android dialogs to the theme surface', () => {
    expect(readProjectFile(`${ANDROID_RESOURCES}/values/styles.xml`)).toContain(
      '<item name="android:colorBackgroundFloating">#281652</item>',
    );
  });
});

describe('back button', () => {
  it('opts out of Android predictive back', () => {
    expect(readProjectFile(MAIN_MANIFEST)).toContain('android:enableOnBackInvokedCallback="false"');
  });
});
