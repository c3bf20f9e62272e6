import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY, runExpo } from '../../dev/host/expo-cli';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_LOCAL_NETWORK',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: { en: /reads the QR code/, de: /liest den QR-Code/ },
  NSFaceIDUsageDescription: { en: /unlocks the app/, de: /entsperrt die App/ },
  NSLocalNetworkUsageDescription: { en: /same network/, de: /selben Netzwerk/ },
  NSLocationWhenInUseUsageDescription: {
    en: /position of the staging area/,
    de: /Position des Bereitstellungsraums/,
  },
};

const readText = (...segments: string[]): string => readFileSync(path.join(...segments), 'utf8');

/** Merges the manifests of the app and the npm modules as Gradle does. Maven dependencies are not on disk. */
function listAndroidPermissions(appManifest: string): string[] {
  const moduleManifests = readdirSync(MODULES_DIRECTORY)
    .map((moduleName) => path.join(MODULES_DIRECTORY, moduleName, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readText(manifestPath));
  const permissions = new Set<string>();
  for (const manifest of [...moduleManifests, appManifest]) {
    for (const [element, name = ''] of manifest.matchAll(
      /<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g,
    )) {
      if (element.includes('tools:node="remove"')) permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

function checkAndroidProject(directory: string): void {
  const manifest = readText(directory, 'app/src/main/AndroidManifest.xml');
  assert.match(readText(directory, 'gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
  assert.match(
    readText(directory, 'build.gradle'),
    /camera-kit-no-google[^]*android\.compileSdk = [^]*expo-root-project/,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  // `allowBackup` does not cover device-to-device transfer; these rules leave the database out of it.
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  assert.match(manifest, /android:screenOrientation="unspecified"/);
  assert.deepEqual(listAndroidPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
}

function checkUsageDescriptions(matches: Iterable<RegExpExecArray>, language: 'en' | 'de'): void {
  const textsByKey = new Map([...matches].map(([, key, text]) => [key, text]));
  assert.deepEqual([...textsByKey.keys()].sort(), Object.keys(EXPECTED_USAGE_DESCRIPTIONS));
  for (const [key, patterns] of Object.entries(EXPECTED_USAGE_DESCRIPTIONS)) {
    assert.match(textsByKey.get(key) ?? '', patterns[language]);
  }
}

function checkIosProject(directory: string): void {
  const infoPlist = readText(directory, 'StagingArea/Info.plist');
  const germanStrings = readText(directory, 'StagingArea/Supporting/de.lproj/InfoPlist.strings');
  assert.match(readText(directory, 'Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
  assert.match(
    readText(directory, 'StagingArea.xcodeproj/project.pbxproj'),
    /TARGETED_DEVICE_FAMILY = "1,2"/,
  );
  assert.doesNotMatch(readText(directory, 'StagingArea/StagingArea.entitlements'), /<key>/);
  // react-native-screens can style the status bar only with this key.
  assert.match(infoPlist, /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true/);
  assert.doesNotMatch(infoPlist, /UIFileSharingEnabled|UIBackgroundModes/);
  checkUsageDescriptions(infoPlist.matchAll(/<key>(\w+UsageDescription\w*)<\/key>\s*<\w+>([^<]*)/g), 'en');
  checkUsageDescriptions(germanStrings.matchAll(/"(\w+UsageDescription)" = "(.*)";/g), 'de');
}

/** Generates both native projects in a temporary copy, which needs no platform SDK, and asserts their settings. */
export async function checkNativeProjects(): Promise<void> {
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'staging-area-prebuild-'));
  try {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(path.join(PROJECT_DIRECTORY, name), path.join(workingDirectory, name), { recursive: true });
    }
    symlinkSync(MODULES_DIRECTORY, path.join(workingDirectory, 'node_modules'), 'junction');
    const templatePath = path.join(MODULES_DIRECTORY, 'expo/template.tgz');
    await runExpo(['prebuild', '--no-install', '--template', templatePath], { workingDirectory });
    checkAndroidProject(path.join(workingDirectory, 'android'));
    checkIosProject(path.join(workingDirectory, 'ios'));
    console.log('ok: the Android and iOS projects have the expected settings');
  } finally {
    rmSync(workingDirectory, { recursive: true, force: true });
  }
}
