import { startLookupServices } from '@carb-diary/foods/lookup/test/lookup-services';
import { fakeCamera } from './fake-camera';
import { test as base } from './fixtures';

interface Fixtures {
  /** Open Food Facts and UPCitemdb, as the test's own server reaches them. */
  services: Awaited<ReturnType<typeof startLookupServices>>;
}

/** Tests with a camera, which is allowed and sees nothing until it is shown a barcode. */
export const test = base.extend<Fixtures, { camera: ReturnType<typeof fakeCamera> }>({
  camera: [
    async ({}, use) => {
      const camera = fakeCamera();
      await use(camera);
      camera.dispose();
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ launchOptions, camera }, use) =>
    use({ ...launchOptions, args: [...(launchOptions.args ?? []), ...camera.args] }),
  permissions: ({ camera }, use) => {
    camera.show([]);
    return use(['camera']);
  },
  services: async ({}, use) => {
    const services = await startLookupServices();
    await use(services);
    await services.close();
  },
  ownServer: ({ services: { url } }, use) => use({ CARB_DIARY_OFF_URL: url, CARB_DIARY_UPCITEMDB_URL: url }),
});
