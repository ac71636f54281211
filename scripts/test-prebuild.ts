/** Generates the iOS and Android projects in a copy of the app, and reads what a build would get. */
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { runQuietly } from './build/run-quietly';

const { resolve: resolvePackage } = createRequire(resolve('app/package.json'));
const scratch = mkdtempSync(join(tmpdir(), 'hjs-prebuild-'));
symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
process.on('exit', () => rmSync(scratch, { recursive: true }));

const NOT_COPIED = /^app\/(\..*|src|node_modules|android|ios|babel.config.js|tsconfig.json)$/;

/** Runs Expo in a new copy whose settings are in `.env` alone, as they are under Xcode or Gradle. */
function runExpo(args: string[], dotEnv: string) {
  const cwd = mkdtempSync(join(scratch, 'app-'));
  cpSync('app', cwd, { recursive: true, filter: (path) => !NOT_COPIED.test(path) });
  writeFileSync(join(cwd, '.env'), dotEnv);
  const { EXPO_PUBLIC_API_URL, IOS_APP_ID, ...env } = process.env;
  runQuietly(process.execPath, [resolvePackage('expo/bin/cli'), ...args], {
    cwd,
    env: { ...env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return cwd;
}

function prebuild(dotEnv: string) {
  const template = join(resolvePackage('expo/package.json'), '../template.tgz');
  const project = runExpo(['prebuild', '--no-install', '--template', template], dotEnv);
  const read = (path: string) => readFileSync(join(project, path), 'utf8');
  return {
    project,
    read,
    plist: read('ios/HealthcareJobs/Info.plist'),
    entitlements: read('ios/HealthcareJobs/HealthcareJobs.entitlements'),
    manifest: read('android/app/src/main/AndroidManifest.xml'),
  };
}

const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, first]) => first).sort();

const SERVER = 'EXPO_PUBLIC_API_URL=https://jobs.example.com\n';

await describe('the generated projects', () => {
  const { project, read, plist, entitlements, manifest } = prebuild(SERVER);

  void test('iOS uses the scene life cycle, and may run the background task', () => {
    assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
    assert.match(read('ios/HealthcareJobs/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
    assert.match(plist, /UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing</);
    assert.match(plist, /<string>com\.expo\.modules\.backgroundtask\.processing</);
  });

  void test('iOS explains the protected APIs that it links, and no others', () => {
    assert.deepEqual(captures(plist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>[^<$]+</g), [
      'Camera',
      'LocationWhenInUse',
      'Motion',
      'PhotoLibrary',
    ]);
    assert.doesNotMatch(plist, /Microphone|FaceID|LocationAlways/);
  });

  void test('iOS has no entitlement, so a free team can sign it', () => {
    assert.deepEqual(captures(entitlements, /<key>(.+?)</g), []);
  });

  void test('iOS claims invite links once the app has an id', () => {
    const linked = prebuild(`${SERVER}IOS_APP_ID=ABCDE12345.app.healthcarejobs`);
    assert.deepEqual(captures(linked.entitlements, /<(?:key|string)>(.+?)</g), [
      'applinks:jobs.example.com',
      'com.apple.developer.associated-domains',
    ]);
  });

  void test('Android claims invite links alone, and keeps its data out of backups', () => {
    assert.deepEqual(captures(manifest, /android:host="(.+?)"/g), ['jobs.example.com']);
    assert.deepEqual(captures(manifest, /android:pathPrefix="(.+?)"/g), ['/i/']);
    assert.match(manifest, /android:allowBackup="false"/);
  });

  void test('Android drops an old link before Expo reads it', () => {
    assert.match(
      read('android/app/src/main/java/app/healthcarejobs/MainActivity.kt'),
      /savedInstanceState != null \|\| fromRecents\) intent\.data = null[^]*super\.onCreate/,
    );
  });

  void test('Android asks for neither the microphone nor background location', () => {
    assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
    assert.doesNotMatch(manifest, /BACKGROUND_LOCATION|ACTIVITY_RECOGNITION/);
  });

  void test('both stay light when the phone is in dark mode', () => {
    assert.match(plist, /UIUserInterfaceStyle<\/key>\s*<string>Light</);
    assert.match(
      read('android/app/src/main/res/values/strings.xml'),
      /expo_system_ui_user_interface_style[^>]*>light</,
    );
  });

  void test("Android's notification icon fills its square", async () => {
    const icon = join(project, 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png');
    const { info } = await sharp(icon).trim().toBuffer({ resolveWithObject: true });
    assert.ok(info.width >= 84 && info.width <= 92, `It is ${info.width} of 96 pixels wide.`);
  });
});

await describe('a release bundle', () => {
  const bundle = ['export:embed', '--dev=false', '--entry-file=index.ts', '--bundle-output=out.js'];
  const cases = [
    ['ios', ''],
    ['android', 'http://192.168.1.20:3000'],
    ['android', 'https://localhost:3000'],
  ];
  for (const [platform, address] of cases) {
    void test(`is refused on ${platform} with the address "${address}"`, () => {
      assert.throws(
        () => runExpo([...bundle, `--platform=${platform}`], `EXPO_PUBLIC_API_URL=${address}`),
        /A release needs your server's https address/,
      );
    });
  }
});
