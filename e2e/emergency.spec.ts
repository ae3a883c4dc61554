import { shown } from './support/onScreen';
import { expect, test } from './support/test';

const isOneWholeLine = (text) =>
  text.scrollWidth <= text.clientWidth &&
  text.clientHeight < 1.5 * parseFloat(getComputedStyle(text).lineHeight);

test('the emergency card dials and keeps its coordinates whole at 320 dp in the largest German text', async ({
  phone,
}) => {
  const page = await phone.install({ language: 'de', width: 320, height: 568 });
  await phone.open('/emergency');
  const dial = page.getByRole('button', { name: /^112 anrufen/ });
  const coordinates = shown(page, /^\d[\d.°'\s]+[NE]$/);
  await expect(coordinates).toHaveCount(4);

  for (const textScale of [2, 3.1]) {
    await phone.setControls({ textScale });
    for (const part of [dial, ...(await coordinates.all())]) {
      await part.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
    for (const part of await coordinates.all()) {
      expect(await part.evaluate(isOneWholeLine)).toBe(true);
    }
  }
  await dial.click();
  await expect(shown(page, 'tel:112')).toBeVisible();
});
