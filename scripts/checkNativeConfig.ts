// Generates the native projects in a temporary directory, and asserts the promises in docs/privacy.md.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { DEBUG_VARIANTS } from '../plugins/withDebugInternet';

const ALLOWED_ANDROID_PERMISSIONS = [
  // expo-screen-capture crashes on Android 14 without it.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
];
const ALLOWED_IOS_USAGE_KEYS = ['NSFaceIDUsageDescription'];

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'plugins'];

type PermissionEntry = { name: string; isRemoved: boolean };

async function readPermissions(manifestPath: string): Promise<PermissionEntry[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(
    ({ $: attributes }) => ({
      name: attributes['android:name'],
      isRemoved: attributes['tools:node'] === 'remove',
    }),
  );
}

/** Returns each installed package's manifest that requests a permission, other than debug manifests. */
function findLibraryManifests(): string[] {
  return readdirSync('node_modules', { recursive: true, encoding: 'utf8' })
    .filter((file) => /AndroidManifest\w*\.xml$/.test(file) && !/[\\/]src[\\/]debug/.test(file))
    .map((file) => path.join('node_modules', file))
    .filter((file) => readFileSync(file, 'utf8').includes('<uses-permission'));
}

async function checkAndroidPermissions(sourceDirectory: string): Promise<void> {
  const appEntries = await readPermissions(path.join(sourceDirectory, 'main/AndroidManifest.xml'));
  const libraryEntries = (await Promise.all(findLibraryManifests().map(readPermissions))).flat();
  const removedNames = appEntries.filter((entry) => entry.isRemoved).map((entry) => entry.name);
  const releaseNames = [...appEntries, ...libraryEntries]
    .map((entry) => entry.name)
    .filter((name) => !removedNames.includes(name));
  assert.deepEqual([...new Set(releaseNames)].sort(), ALLOWED_ANDROID_PERMISSIONS);

  for (const variant of DEBUG_VARIANTS) {
    assert.match(
      readFileSync(path.join(sourceDirectory, variant, 'AndroidManifest.xml'), 'utf8'),
      /permission\.INTERNET/,
    );
  }
}

function checkAndroidBackup(sourceDirectory: string): void {
  const manifest = readFileSync(path.join(sourceDirectory, 'main/AndroidManifest.xml'), 'utf8');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);

  const rules = readFileSync(path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml'), 'utf8');
  assert.match(rules, /<cloud-backup>.*<exclude domain="file".*<device-transfer>.*<exclude domain="file"/s);
}

function checkIosProject(appDirectory: string): void {
  const infoPlist = readFileSync(path.join(appDirectory, 'Info.plist'), 'utf8');
  assert.deepEqual([...(infoPlist.match(/NS\w+UsageDescription/g) ?? [])], ALLOWED_IOS_USAGE_KEYS);
  assert.doesNotMatch(infoPlist, /UIFileSharingEnabled|UIBackgroundModes|RCTAsyncStorageExcludeFromBackup/);
  assert.doesNotMatch(readFileSync(path.join(appDirectory, 'Semai.entitlements'), 'utf8'), /<key>/);
  assert.match(
    readFileSync(path.join(appDirectory, 'AppDelegate.swift'), 'utf8'),
    /isExcludedFromBackup = true/,
  );
}

async function checkNativeConfig(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'semai-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS)
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: projectDirectory,
    });

    await checkAndroidPermissions(path.join(projectDirectory, 'android/app/src'));
    checkAndroidBackup(path.join(projectDirectory, 'android/app/src'));
    checkIosProject(path.join(projectDirectory, 'ios/Semai'));
    console.log('The native configuration matches the permission allow-list and excludes OS backups.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeConfig();
