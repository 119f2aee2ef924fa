import type { Scene } from './support/scene';
import type { AppDriver } from '../e2e/support/app';

const waitForText = (text: string | RegExp) => (app: AppDriver) => app.getByText(text).first().waitFor();

function openSheet(rowName: RegExp) {
  return async (app: AppDriver) => {
    await app.savePlace('us-deva');
    await app.page.getByRole('button', { name: rowName }).click();
    await app.page.getByRole('dialog').waitFor();
  };
}

export default [
  {
    name: 'settings-main',
    path: '/settings',
    settings: { nightVision: 'auto', feeds: { forecast: true, smoke: true, alerts: true, aurora: false } },
    prepare: waitForText(/Updated \d+ min ago/),
  },
  { name: 'settings-language', path: '/settings', prepare: openSheet(/^Language/) },
  { name: 'settings-home', path: '/settings', prepare: openSheet(/^Home place/) },
  { name: 'settings-red-screen', path: '/settings/red-screen', prepare: waitForText(/Color Tint/) },
  { name: 'settings-score-guide', path: '/settings/score', prepare: waitForText('What caps a score') },
  { name: 'settings-privacy', path: '/settings/privacy', prepare: waitForText('What our server gets') },
  { name: 'settings-sources', path: '/settings/sources', prepare: waitForText('Sky glow') },
] satisfies Scene[];
