// What can be checked of ios/ and android/ by reading them. Each rule stands for a crash or a failed build.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import { ROOT } from './run.js';

const read = path => readFileSync(join(ROOT, path), 'utf8');

function checkScene() {
  const { UIApplicationSceneManifest: manifest } = plist.parse(
    read('ios/PharmaCrm/Info.plist'),
  );
  assert.ok(manifest, 'Without a scene manifest, iOS 27 stops the app.');
  assert.equal(
    manifest.UIApplicationSupportsMultipleScenes,
    false,
    'Two windows would write to one storage.',
  );
  const [{ UISceneDelegateClassName: delegate }] =
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const name = delegate.replace('$(PRODUCT_MODULE_NAME).', '');
  assert.match(
    read(`ios/PharmaCrm/${name}.swift`),
    new RegExp(
      `class ${name}: .*UIWindowSceneDelegate[^]*UIWindow\\(windowScene:[^]*` +
        `withModuleName: "${JSON.parse(read('app.json')).name}"`,
    ),
    'The screen stays blank unless the scene makes the window and starts the app in it.',
  );
}

function checkSwiftIsCompiled() {
  const project = read('ios/PharmaCrm.xcodeproj/project.pbxproj');
  for (const file of readdirSync(join(ROOT, 'ios/PharmaCrm'))) {
    assert.ok(
      !file.endsWith('.swift') || project.includes(`${file} in Sources */,`),
      `${file} is not among the sources of the Xcode project.`,
    );
  }
}

function checkPodTargets() {
  assert.match(
    read('ios/Podfile'),
    /post_install[^]*pods_project\.targets\.each[^]*IPHONEOS_DEPLOYMENT_TARGET/,
    'Xcode 27 refuses resource bundles below iOS 15: raise every pod target in post_install.',
  );
}

function checkPdfViewer() {
  assert.match(
    read('android/app/src/main/java/com/pharmacrm/MainApplication.kt'),
    /add\(SafePdfPackage\(\)\)/,
    'Without SafePdfPackage, closing a PDF while it is drawn can crash Android.',
  );
  const viewerIn = path => read(path).match(/AndroidPdfViewer:[\d.]+/)?.[0];
  assert.equal(
    viewerIn('android/app/build.gradle'),
    viewerIn('node_modules/react-native-pdf/android/build.gradle'),
    'react-native-pdf has changed its viewer. Check Drawing.java against the new one.',
  );
}

function checkKeyboard() {
  assert.match(
    read('android/gradle.properties'),
    /^edgeToEdgeEnabled=true$/m,
    'Otherwise Android 14 and older shrink the window for the keyboard, and a sheet subtracts it again.',
  );
  assert.match(
    read('android/app/src/main/AndroidManifest.xml'),
    /windowSoftInputMode="adjustResize"/,
    'Otherwise Android pans the window for the keyboard, on top of the room that a screen makes.',
  );
}

export const PROJECT_CHECKS = {
  ios: [checkScene, checkSwiftIsCompiled, checkPodTargets],
  android: [checkKeyboard, checkPdfViewer],
};
