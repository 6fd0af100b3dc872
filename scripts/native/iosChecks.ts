import assert from 'node:assert/strict';
import path from 'node:path';
import {parse} from 'plist';
import {assertCode, assertExists, assertSameItems, type Checks} from './checks';
import {
  appId,
  displayName,
  iconFont,
  iosApp,
  loopbackHosts,
  projectName,
  readText,
} from './project';
import {readXcodeProject} from './xcodeProject';
import {attributeOf, readElements, readXml} from './xml';

function readPlist(name: string) {
  const wellFormed = readXml(`${iosApp}/${name}`).toString();
  return parse(wellFormed) as Record<string, unknown>;
}

function assertInfo(expected: Record<string, unknown>) {
  const info = readPlist('Info.plist');
  for (const [key, value] of Object.entries(expected)) {
    assert.deepEqual({[key]: info[key]}, {[key]: value});
  }
}

const orientations = (...names: string[]) =>
  names.map(name => `UIInterfaceOrientation${name}`);

export const iosChecks: Checks = {
  'the Xcode project parses and names only what exists'() {
    const xcode = readXcodeProject();
    assert.deepEqual(xcode.undefinedIds, []);
    for (const file of [...xcode.ownFiles, '.xcode.env']) {
      assertExists('ios', file);
    }
    assert.deepEqual(xcode.sources, [`${projectName}/AppDelegate.swift`]);
    assertSameItems(xcode.resources, [
      `${projectName}/Images.xcassets`,
      `${projectName}/LaunchScreen.storyboard`,
      `${projectName}/PrivacyInfo.xcprivacy`,
      `../${iconFont}`,
    ]);
    const scheme = `${iosApp}.xcodeproj/xcshareddata/xcschemes/${projectName}.xcscheme`;
    assert.deepEqual(
      new Set(
        attributeOf(
          readElements(scheme, 'BuildableReference'),
          'BlueprintName',
        ),
      ),
      new Set([projectName]),
    );
  },

  'Debug and Release both have our id, tablets and the bridging header'() {
    const {setting} = readXcodeProject();
    for (const [name, value] of Object.entries({
      PRODUCT_BUNDLE_IDENTIFIER: appId,
      TARGETED_DEVICE_FAMILY: '1,2',
      INFOPLIST_FILE: `${projectName}/Info.plist`,
      SWIFT_OBJC_BRIDGING_HEADER: `${projectName}/Bridging-Header.h`,
      DEVELOPMENT_TEAM: '$(IOS_DEVELOPMENT_TEAM)',
    })) {
      assert.deepEqual({[name]: setting(name)}, {[name]: [value, value]});
    }
  },

  'iOS has our name, icon, launch screen and icon font'() {
    assertInfo({
      CFBundleDisplayName: displayName,
      UILaunchStoryboardName: 'LaunchScreen',
      UIAppFonts: [path.basename(iconFont)],
    });
    const colors = readElements(`${iosApp}/LaunchScreen.storyboard`, 'color');
    for (const channel of ['red', 'green', 'blue']) {
      assert.deepEqual(attributeOf(colors, channel), ['0.0']);
    }
    const iconSet = `${iosApp}/Images.xcassets/AppIcon.appiconset`;
    const {images}: {images: {filename?: string}[]} = JSON.parse(
      readText(`${iconSet}/Contents.json`),
    );
    assertExists(iconSet, images[0]?.filename ?? 'an image');
  },

  'iOS rotates, shows saved media in Files and receives the SSO redirect'() {
    assertInfo({
      UISupportedInterfaceOrientations: orientations(
        'Portrait',
        'LandscapeLeft',
        'LandscapeRight',
      ),
      'UISupportedInterfaceOrientations~ipad': orientations(
        'LandscapeLeft',
        'LandscapeRight',
        'Portrait',
        'PortraitUpsideDown',
      ),
      UIViewControllerBasedStatusBarAppearance: true,
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
      CFBundleURLTypes: [
        {CFBundleURLName: 'SSO redirect', CFBundleURLSchemes: [appId]},
      ],
    });
  },

  'iOS asks only for the permissions that the app needs, and says why'() {
    const reasons = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    assertSameItems(
      reasons.map(([key]) => key),
      [
        'NSLocalNetworkUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
      ],
    );
    for (const [key, text] of reasons) {
      assert.ok(text, `${key} is empty`);
    }
    assertInfo({UIBackgroundModes: undefined});
  },

  'iOS allows cleartext to loopback only, and to Metro in Debug'() {
    assertInfo({
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: false,
        NSExceptionDomains: Object.fromEntries(
          loopbackHosts.map(host => [
            host,
            {NSExceptionAllowsInsecureHTTPLoads: true},
          ]),
        ),
      },
    });
    assert.match(
      readXcodeProject().scripts.join('\n'),
      /CONFIGURATION\\" = Debug.+NSAllowsLocalNetworking/,
    );
  },

  'the privacy manifest declares location and free space, and no tracking'() {
    const privacy = readPlist('PrivacyInfo.xcprivacy');
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.match(
      JSON.stringify(privacy.NSPrivacyCollectedDataTypes),
      /PreciseLocation/,
    );
    assert.match(
      JSON.stringify(privacy.NSPrivacyAccessedAPITypes),
      /DiskSpace/,
    );
  },

  'AppDelegate launches under react-native-navigation and serves AppAuth'() {
    assertCode(`${iosApp}/AppDelegate.swift`, {
      has: [
        /class AppDelegate: RNNAppDelegate, RNAppAuthAuthorizationFlowManager/,
        /weak var authorizationFlowManagerDelegate/,
        /reactNativeDelegate = ReactNativeDelegate\(\)\s+let launched = super\.application/,
        /resumeExternalUserAgentFlow[\s\S]+super\.application\(application, open:/,
      ],
      lacks: [/var window/, /startReactNative/],
    });
    assertCode(`${iosApp}/Bridging-Header.h`, {
      has: [/RNAppAuthAuthorizationFlowManager\.h/, /RCTHTTPRequestHandler\.h/],
    });
  },

  'the tabs stay at the bottom on an iPad'() {
    assertCode(`${iosApp}/AppDelegate.swift`, {
      has: [
        /launchOptions\)\s+keepTabsAtTheBottom\(\)/,
        /traitOverrides\.horizontalSizeClass = \.compact/,
      ],
    });
  },

  'iOS builds React Native from its source'() {
    assertCode('ios/Podfile', {
      has: [
        /ENV\['RCT_USE_PREBUILT_RNCORE'\] \|\|= '0'[\s\S]+use_react_native!/,
      ],
    });
    assertCode('node_modules/react-native/scripts/react_native_pods.rb', {
      has: [/ENV\['RCT_USE_PREBUILT_RNCORE'\] == '0'/],
    });
  },

  'the iOS HTTP session has spare connections, no cache and no cookies'() {
    assertCode(`${iosApp}/AppDelegate.swift`, {
      has: [
        /configureHTTP\(\)\s+reactNativeDelegate =/,
        /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\)/,
        /cookieAcceptPolicy = \.never/,
        /RCTSetCustomNSURLSessionConfigurationProvider/,
        /urlCache = nil/,
        /httpCookieStorage = nil/,
        /httpMaximumConnectionsPerHost = 32/,
      ],
    });
  },

  'the Podfile links the packages and the foreground location handler only'() {
    assertCode('ios/Podfile', {
      has: [
        /react-native-permissions\/scripts\/setup\.rb/,
        /setup_permissions\(\['LocationWhenInUse'\]\)/,
        new RegExp(`target '${projectName}'`),
        /use_native_modules!/,
      ],
    });
  },
};
