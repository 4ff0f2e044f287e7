import type { PermissionAnswers } from '../../src/types/devices';

/** Like a phone, it prompts once: a refusal stands until Settings changes it. */
export function fakePermissions() {
  const fake = {
    /** What Settings holds. */
    current: {
      camera: 'unasked',
      location: 'unasked',
      approximate: false,
    } as PermissionAnswers,
    /** What the user will answer to a prompt. */
    replies: {
      camera: 'granted',
      location: 'granted',
      approximate: false,
    } as PermissionAnswers,
    prompts: 0,
    settingsOpened: 0,
    check: async () => ({ ...fake.current }),
    async request() {
      const { camera, location, approximate } = fake.replies;
      if (fake.current.camera === 'unasked') {
        fake.prompts++;
        fake.current = { ...fake.current, camera };
      }
      if (fake.current.location === 'unasked') {
        fake.prompts++;
        fake.current = { ...fake.current, location, approximate };
      }
      return fake.check();
    },
    async openSettings() {
      fake.settingsOpened++;
    },
  };
  return fake;
}
