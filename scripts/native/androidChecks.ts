import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {assertCode, assertExists, assertSameItems, type Checks} from './checks';
import {nativePackages} from './packages';
import {
  androidMain,
  appId,
  displayName,
  filesUnder,
  iconFont,
  inProject,
  loopbackHosts,
  readText,
} from './project';
import {attributeOf, readElements, readXml} from './xml';

const manifest = `${androidMain}/AndroidManifest.xml`;
const resources = `${androidMain}/res`;
const kotlin = `${androidMain}/java/${appId.replaceAll('.', '/')}`;
const securityConfig = 'res/xml/network_security_config.xml';
const gradle = 'android/app/build.gradle';

const neededPermissions = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE up to 29',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE up to 29',
];

const manifestValue = (tag: string, name: string) =>
  attributeOf(readElements(manifest, tag), `android:${name}`).join();

/** What is left once Gradle has merged the packages' manifests into ours. */
function mergedPermissions() {
  const packageManifests = nativePackages()
    .flatMap(({folder}) => filesUnder(`${folder}/android/src/main`))
    .filter(file => /AndroidManifest\w*\.xml$/.test(file));
  const byName = new Map(
    [...packageManifests, manifest]
      .flatMap(file => readElements(file, 'uses-permission'))
      .map(element => [element.getAttribute('android:name'), element]),
  );
  return [...byName].flatMap(([name, element]) => {
    const rule = element.getAttribute('tools:node');
    const limit =
      rule === 'replace' && element.getAttribute('android:maxSdkVersion');
    const short = name?.replace('android.permission.', '');
    return rule === 'remove' ? [] : [limit ? `${short} up to ${limit}` : short];
  });
}

/** Every resource as `type/name`. */
const definedResources = () =>
  filesUnder(resources).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? readElements(file, '*').map(
          element => `${element.tagName}/${element.getAttribute('name')}`,
        )
      : [`${type}/${path.parse(file).name}`];
  });

export const androidChecks: Checks = {
  'Android XML parses and names only what exists'() {
    const defined = definedResources();
    const files = filesUnder('android/app/src').filter(file =>
      file.endsWith('.xml'),
    );
    for (const file of files) {
      // Resources that start with abc_ are AppCompat's.
      const references = readXml(file)
        .toString()
        .matchAll(/[">]@(\w+\/(?!abc_)[\w.]+)/g);
      for (const [, name = ''] of references) {
        assert.ok(defined.includes(name), `${file} names a missing @${name}`);
      }
    }
    for (const tag of ['application', 'activity']) {
      assertExists(kotlin, `${manifestValue(tag, 'name').slice(1)}.kt`);
    }
  },

  'Android has our id, name, adaptive icon, launch screen and icon font'() {
    assertCode(gradle, {has: [new RegExp(`namespace "${appId}"`)]});
    for (const file of filesUnder(kotlin)) {
      assert.ok(readText(file).startsWith(`package ${appId}\n`), file);
    }
    const value = (file: string, tag: string, name: string) =>
      readElements(`${resources}/values/${file}`, tag).find(
        element => element.getAttribute('name') === name,
      )?.textContent;
    assert.equal(value('strings.xml', 'string', 'app_name'), displayName);
    assert.equal(
      value('styles.xml', 'item', 'android:windowBackground'),
      '@android:color/black',
    );
    assertExists(resources, 'mipmap-anydpi-v26/ic_launcher.xml');
    assert.ok(
      readFileSync(inProject(iconFont)).equals(
        readFileSync(inProject(androidMain, 'assets/fonts/antoutline.ttf')),
      ),
      `assets/fonts/antoutline.ttf differs from ${iconFont}`,
    );
  },

  'Android asks only for the permissions that the app needs'() {
    assertSameItems(mergedPermissions(), neededPermissions);
    assert.equal(manifestValue('application', 'allowBackup'), 'false');
    assert.equal(
      manifestValue('application', 'requestLegacyExternalStorage'),
      'true',
    );
  },

  'Android trusts installed authorities, and cleartext to loopback only'() {
    assert.equal(
      manifestValue('application', 'networkSecurityConfig'),
      '@xml/network_security_config',
    );
    const release = `${androidMain}/${securityConfig}`;
    const debug = `android/app/src/debug/${securityConfig}`;
    const cleartext = (file: string, tag: string) =>
      attributeOf(readElements(file, tag), 'cleartextTrafficPermitted');
    assert.deepEqual(cleartext(release, 'base-config'), ['false']);
    assert.deepEqual(cleartext(release, 'domain-config'), ['true']);
    assert.deepEqual(cleartext(debug, 'base-config'), ['true']);
    assertSameItems(
      readElements(release, 'domain').map(domain => domain.textContent),
      loopbackHosts,
    );
    for (const file of [release, debug]) {
      assertSameItems(attributeOf(readElements(file, 'certificates'), 'src'), [
        'system',
        'user',
      ]);
    }
  },

  'Android rotates without restarting, and resizes for the keyboard'() {
    assert.equal(manifestValue('activity', 'screenOrientation'), '');
    assert.match(
      manifestValue('activity', 'configChanges'),
      /orientation\|screenLayout\|screenSize\|smallestScreenSize/,
    );
    assert.equal(
      manifestValue('activity', 'windowSoftInputMode'),
      'adjustResize',
    );
  },

  'AppAuth alone receives the SSO redirect on Android'() {
    assertCode(gradle, {
      has: [new RegExp(`appAuthRedirectScheme: "${appId}"`)],
    });
    assert.equal(manifestValue('data', 'scheme'), '');
  },

  'Gradle signs from the environment and leaves out the install referrer'() {
    assertCode(gradle, {
      has: [
        /System\.getenv\("ANDROID_KEYSTORE_FILE"\)/,
        /storePassword System\.getenv/,
        /keyPassword System\.getenv/,
        /release\.signingConfig = signingConfigs\.release/,
        /exclude group: "com\.android\.installreferrer"/,
      ],
      lacks: [/signingConfigs\.debug/],
    });
  },

  'MainApplication launches under react-native-navigation'() {
    assertCode(`${kotlin}/MainApplication.kt`, {
      has: [
        /class MainApplication : NavigationApplication\(\)/,
        /override val reactNativeHost[^{]+NavigationReactNativeHost\(this\)/,
        /getJSMainModuleName\(\): String = "index"/,
        /getDefaultReactHost\(applicationContext, reactNativeHost\)/,
        /setOkHttpClientFactory\(HttpClientFactory\)\s+super\.onCreate\(\)/,
      ],
      lacks: [/loadReactNative/, /NavigationPackage/],
    });
  },

  'MainActivity is edge-to-edge and forwards window focus'() {
    assertCode(`${kotlin}/MainActivity.kt`, {
      has: [
        /class MainActivity : NavigationActivity\(\)/,
        /override fun enableEdgeToEdge\(\) = activateEdgeToEdge\(\)/,
        /override fun onWindowFocusChanged[^}]+onWindowFocusChange\(hasFocus\)/,
      ],
      lacks: [/getMainComponentName/],
    });
  },

  'Android sends the token to its own origin only'() {
    assertCode(`${kotlin}/HttpClientFactory.kt`, {
      has: [/\.addNetworkInterceptor\(TokenOriginInterceptor\)/],
    });
    assertCode(`${kotlin}/TokenOriginInterceptor.kt`, {
      has: [
        /HEADER = "X-Token-Origin"/,
        /removeHeader\(HEADER\)/,
        /if \(!isSameOrigin\(.+, request\.url\)\) \{\s+outgoing\.removeHeader\("Authorization"\)/,
        ...['scheme', 'host', 'port'].map(
          part => new RegExp(`&& origin\\.${part} == url\\.${part}`),
        ),
        /proceed\(outgoing\.build\(\)\)/,
      ],
    });
    // The interceptor guards the players only while they use this client.
    assertCode(
      'node_modules/react-native-video/android/src/main/java/com/brentvatne/exoplayer/DataSourceUtil.kt',
      {
        has: [
          /val client = OkHttpClientProvider\.getOkHttpClient\(\)/,
          /OkHttpDataSource\.Factory\(client/,
        ],
      },
    );
  },

  'Android keeps few pictures that are off screen'() {
    assertCode(`${kotlin}/ImageLoaderConfig.kt`, {
      has: [/maxEvictionQueueSize = 16 \* MEGABYTE/],
    });
    assertCode(`${kotlin}/MainApplication.kt`, {
      has: [
        /config = MainPackageConfig\(imageLoaderConfig\(/,
        /PackageList\(this@MainApplication, config\)/,
      ],
    });
  },

  'Android HTTP clients have their own dispatchers, no cache and no cookies'() {
    assertCode(`${kotlin}/HttpClientFactory.kt`, {
      has: [
        /createClientBuilder\(\)/,
        /\.dispatcher\(Dispatcher\(\)\.apply \{ maxRequestsPerHost = 32 \}\)/,
        /\.connectTimeout\([1-9]/,
        /\.cookieJar\(NoCookies\)/,
        /NoCookies : CookieJarContainer/,
      ],
      lacks: [/\.cache\(/, /sslSocketFactory|hostnameVerifier/],
    });
  },
};
