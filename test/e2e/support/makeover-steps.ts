import { readFile } from 'node:fs/promises';
import { getPicturePath } from '../../../dev/server/model/sample-rooms';
import { expect, pickFile } from './fixtures';

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const getSlider = (page) => page.getByRole('slider', { name: 'Before and after' });
export const getWishField = (page) => page.getByRole('textbox', { name: 'What should change?' });
export const getRoomPhoto = (page) => page.getByRole('img', { name: 'Your photo of the room' });

export async function fillMakeoverForm(page, wishText = 'Forest green fronts and an oak island') {
  await pickFile(page, getPicturePath('kitchen', 'before'));
  await expect(getRoomPhoto(page)).toBeVisible();
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await getWishField(page).fill(wishText);
}

/** Generates a makeover of the room's sample photo through the API. */
export async function generateSampleMakeover(user, { roomType = 'bathroom', ...fields } = {}) {
  const sourceImageUrl = await user.uploadPhoto(await readFile(getPicturePath(roomType, 'before')));
  return user.generateMakeover({ roomType, sourceImageUrl, ...fields });
}
