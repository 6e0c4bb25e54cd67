import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import withAndroidDataExtractionRules from '../../plugins/withAndroidDataExtractionRules';
import withAndroidOfflineRelease from '../../plugins/withAndroidOfflineRelease';

// Introspection skips the mods that write files, so they run here.
async function generateXml(plugin, relativePath) {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'blotshot-'));
  try {
    const config = plugin({ name: 'Blotshot', slug: 'blotshot' });
    await config.mods.android.dangerous({
      ...config,
      modRequest: { platformProjectRoot },
    });
    return await XML.readXMLAsync({
      path: path.join(platformProjectRoot, 'app/src', relativePath),
    });
  } finally {
    rmSync(platformProjectRoot, { recursive: true });
  }
}

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes draft files and records',
  async (section) => {
    const xml = await generateXml(
      withAndroidDataExtractionRules,
      'main/res/xml/data_extraction_rules.xml',
    );
    expect(xml['data-extraction-rules'][section]).toEqual([
      {
        exclude: expect.arrayContaining(
          ['root', 'file', 'database', 'sharedpref'].map((domain) => ({
            $: { domain, path: '.' },
          })),
        ),
      },
    ]);
  },
);

test('the release manifest removes INTERNET', async () => {
  const xml = await generateXml(
    withAndroidOfflineRelease,
    'release/AndroidManifest.xml',
  );
  expect(xml.manifest['uses-permission']).toEqual([
    {
      $: {
        'android:name': 'android.permission.INTERNET',
        'tools:node': 'remove',
      },
    },
  ]);
});
