import { launchWithOpenDraft } from '../../support/testApp';

test('opting out erases the counts and stops counting', async () => {
  const app = await launchWithOpenDraft();
  expect(app.device.records.has('analytics')).toBe(true);
  await app.analyticsStore.getState().setOptOut(true);
  await app.importFiles();
  expect(app.device.records.has('analytics')).toBe(false);
  expect(app.analyticsStore.getState().counts.imports).toBe(0);
});
