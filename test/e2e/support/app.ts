import { expect, type Locator, type Page, test as base } from '@playwright/test';

import type { Settings } from '@/data/user/settings';
import type { Coordinates } from '@/domain/place';
import type { SavedPlaceChanges } from '@/state/savedPlaces';

import type { DevControls, SampleWeather } from '../../../dev/controls';
import { createSampleResponse } from '../../../dev/sampleResponses';

export const LAS_VEGAS = { lat: 36.17, lon: -115.14 };
export const TROMSO = { lat: 69.649, lon: 18.955 };
/** 14:00 in Nevada on Friday 9 April 2027, three days after a new Moon. */
const DEFAULT_NOW = '2027-04-09T21:00:00Z';

/** React Navigation keeps an inactive tab visible, behind the active one with a negative z-index. */
const VISIBLE_SELECTOR = ':visible:not([style*="z-index: -1"] *)';
const API_PATH_PATTERN = /^\/(forecasts?|alerts|aurora|parks\/\w+)$/;

export interface OpenOptions {
  /** A deep link's path, such as `/place/us-deva`. */
  path?: string;
  now?: string;
  /** The device position that Tonight starts from. Null opens the first-run screen. */
  origin?: Coordinates | null;
  /** The weather in every forecast, or `server` to call the real server. */
  weather?: SampleWeather | 'server';
  settings?: Partial<Settings>;
  controls?: Partial<DevControls>;
}

/** Drives the app's dev entry. API requests get sample responses at the browser's network layer. */
export class AppDriver {
  /** Every HTTP request that the app sent to its server. */
  readonly apiRequests: URL[] = [];
  weather: SampleWeather | 'server' = 'varied';
  private controls: Partial<DevControls> = {};

  constructor(readonly page: Page) {}

  async open(options: OpenOptions = {}): Promise<void> {
    const {
      path = '/',
      now = DEFAULT_NOW,
      origin = LAS_VEGAS,
      weather = 'varied',
      settings,
      controls,
    } = options;
    this.weather = weather;
    this.controls = { clockOffsetMs: Date.parse(now) - Date.now(), isMarkerVisible: false, ...controls };
    await this.routeRequests();
    await this.loadPage(path, {
      units: 'metric',
      origin: origin && { placeId: null, ...origin },
      ...settings,
    });
  }

  /** Starts the app again at `path`, keeping its stored data and the controls. */
  async restart(path = '/'): Promise<void> {
    await this.waitForWrites();
    await this.loadPage(path);
  }

  private async loadPage(path: string, settings?: Partial<Settings>): Promise<void> {
    await this.page.addInitScript(
      (initial) => {
        globalThis.initialDevControls = initial.controls;
        globalThis.initialSettings = initial.settings;
      },
      { controls: this.controls, settings },
    );
    await this.page.goto(path);
    await expect(this.page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
  }

  async setControls(changes: Partial<DevControls>): Promise<void> {
    Object.assign(this.controls, changes);
    await this.page.evaluate((controls) => duskline.controls.setState(controls), changes);
  }

  async setNow(now: string): Promise<void> {
    await this.setControls({ clockOffsetMs: Date.parse(now) - Date.now() });
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.page.evaluate(
      async (settings) => (await duskline.loadRuntime()).settings.update(settings),
      changes,
    );
  }

  /** Resolves once every write that the app has started is committed. */
  private async waitForWrites(): Promise<void> {
    // Each database runs its operations in order, so a read resolves after the earlier writes.
    await this.page.evaluate(async () => {
      const { database, feeds } = await duskline.loadRuntime();
      await Promise.all([database.getAllAsync('SELECT 1', []), feeds.cache.readLatest('forecasts')]);
    });
  }

  /** Saves a catalog place, as the bookmark button would. */
  async savePlace(placeId: string, changes?: SavedPlaceChanges): Promise<void> {
    await this.page.evaluate(
      async ([id, savedChanges]) => {
        const { catalog, saved } = await duskline.loadRuntime();
        const place = await catalog.getPlace(id);
        if (!place) throw new Error(`The catalog has no place with id ${id}`);
        await saved.save(place, savedChanges);
      },
      [placeId, changes] as const,
    );
  }

  /** Finds text on the screen in front. Covered screens stay mounted, but hidden. */
  getByText(text: string | RegExp, options?: { exact: boolean }): Locator {
    return this.page.getByText(text, options).and(this.page.locator(VISIBLE_SELECTOR));
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).and(this.page.locator(VISIBLE_SELECTOR));
  }

  /** Drags sideways from the centre of `target` by `distance` points. */
  async dragSideways(target: Locator, distance: number): Promise<void> {
    const box = await target.boundingBox();
    if (!box) throw new Error('The drag target is not visible');
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + distance, y, { steps: 20 });
    await this.page.mouse.up();
  }

  private async routeRequests(): Promise<void> {
    // Silences Metro's reload sockets, so that a file saved during a run does not restart the page.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await this.page.route(
      (url) => API_PATH_PATTERN.test(url.pathname),
      async (route) => {
        const url = new URL(route.request().url());
        this.apiRequests.push(url);
        if (this.weather === 'server') return route.continue();
        const nowMs = Date.now() + (this.controls.clockOffsetMs ?? 0);
        const json = createSampleResponse(url, { nowMs, weather: this.weather });
        return route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
      },
    );
  }
}

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
