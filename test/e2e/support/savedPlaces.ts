import type { AppDriver } from './app';

export const DEATH_VALLEY = 'us-deva';

/** Opens "Add a place" from Saved, and submits `text` as coordinates. */
export async function typeCoordinates({ page }: AppDriver, text: string): Promise<void> {
  await page.getByRole('button', { name: /^Add( a place)?$/ }).click();
  await page.getByRole('textbox', { name: 'Latitude and longitude' }).fill(text);
  await page.getByRole('button', { name: 'Preview this spot' }).click();
}

/** Names and saves the previewed place, and waits for the screen to close. */
export async function savePreview({ page }: AppDriver, name: string): Promise<void> {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill(name);
  await page.getByRole('button', { name: 'Save place' }).click();
  await nameField.waitFor({ state: 'detached' });
}

export async function openOptions({ page }: AppDriver, name: string): Promise<void> {
  await page.getByRole('button', { name: `Options for ${name}` }).click();
}

/** Saves a spot without the form. Its id is its name. */
export async function saveSpot(
  { page }: AppDriver,
  spot: { name: string; lat: number; lon: number; remindersOn?: boolean },
): Promise<void> {
  await page.evaluate(async ({ name, lat, lon, remindersOn = false }) => {
    const { catalog, saved } = await duskline.loadRuntime();
    const town = await catalog.findNearestTown({ lat, lon });
    if (!town) throw new Error(`The catalog has no town near ${lat}, ${lon}`);
    await saved.save({ ...town, id: name, kind: 'userSpot', lat, lon }, { name, remindersOn });
  }, spot);
}
