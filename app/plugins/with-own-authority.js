const { X509Certificate } = require('node:crypto');
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Only the certificate, so that a private key kept in the same file never ships. */
function readCertificate(file) {
  try {
    return new X509Certificate(readFileSync(file)).toString();
  } catch (cause) {
    throw new Error(`APP_CA_FILE: no certificate could be read from ${file}`, { cause });
  }
}

// Android reads this in place of the manifest's usesCleartextTraffic, so it says that again.
const networkRules = (plainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${plainHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/own_authority" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** An Android app ignores authorities that people install, so a plant's own is built in. */
module.exports = function withOwnAuthority(config, { file, plainHttp }) {
  if (!file) return config;
  const resources = {
    'raw/own_authority.pem': readCertificate(file),
    'xml/network_security_config.xml': networkRules(plainHttp),
  };

  function writeResources(mod) {
    for (const [name, content] of Object.entries(resources)) {
      const path = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
    }
    return mod;
  }

  return withAndroidManifest(withDangerousMod(config, ['android', writeResources]), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });
};
