import {expect, test} from './support';

test.use({viewport: {width: 1280, height: 900}});

test('shows the app at phone size in a desktop window', async ({page}) => {
  await page.goto('/');

  const phone = page.getByTitle('Octavo');
  await phone.contentFrame().getByRole('textbox').waitFor();

  expect(await phone.boundingBox()).toMatchObject({width: 390, height: 844});
});
