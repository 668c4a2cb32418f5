import { DefectPage, HomePage, PrestartPage, QueuePage } from '../pages';
import { expect, test } from './support/phones';

test('a defect takes six photos and a location, and keeps its draft', async ({
  phone,
  fitter,
  company,
}) => {
  const home = await phone.signIn(fitter);
  const form = await home.defectOn('DT-012');
  await form.describe({
    description: '<b>Rim</b> cracked 🛞 & “leaking”',
    severity: 'high',
    component: 'Brakes (4250)',
  });
  await form.takePhoto();
  await form.pickPhotos(Array(7).fill(await phone.jpeg(400, 300)));
  await expect(form.text('6 of 6 photos')).toBeVisible();
  await expect(form.button('Add photo')).toBeHidden();
  await (await form.tap('Photo 6')).reply('Remove photo');
  await form.tap('Add my location');
  await expect(form.button('Remove location')).toBeVisible();

  await form.back(HomePage);
  await (await phone.restart()).open('Defect on DT-012', DefectPage);
  await expect(form.text('5 of 6')).toBeVisible();
  await (await (await form.tap('Save defect')).as(HomePage)).synced();

  expect(await company.all('defects')).toMatchObject([
    {
      description: '<b>Rim</b> cracked 🛞 & “leaking”',
      severity: 'high',
      componentId: 'brk',
      lat: expect.any(Number),
    },
  ]);
  const sizes = (await company.all('photos')).map(
    ({ width, height }) => `${width}x${height}`,
  );
  expect(sizes.sort()).toEqual(['1200x1600', ...Array(4).fill('400x300')]);
});

test('a denied camera, a file that is no image, a huge paste and a full disk lose nothing', async ({
  phone,
  operator,
  company,
}) => {
  const form = await (await phone.signIn(operator)).defectOn('DT-012');
  await form.describe({ description: 'Ladder rung is bent' });

  await phone.set({ cameraDenied: true });
  await (await form.tap('Add photo')).reply('Use camera');
  await expect(form.button('Open Settings')).toBeVisible();
  await expect(form.button('Choose from gallery')).toBeVisible();
  await form.reply('Close');

  await form.pickPhotos({
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a picture'),
  });
  await expect(form.dialog.getByRole('alert')).toContainText(/photo/);
  await form.reply('Cancel');

  await form.field('Description').fill('x'.repeat(1_000_000));
  await expect(
    form.text('That is too long to add. The limit is 500 characters.'),
  ).toBeVisible();
  await expect(form.field('Description')).toHaveValue('Ladder rung is bent');

  await phone.set({ diskFull: true });
  await form.field('Description').fill('Ladder rung is bent badly');
  await expect(form.text('Your last changes are not saved')).toBeVisible();
  await form.tap('Save defect');
  await expect(form.text('This could not be saved')).toBeVisible();

  await phone.set({ diskFull: false });
  const home = await (
    await (await form.tap('Save defect')).as(HomePage)
  ).synced();
  await expect(home.text('not saved')).toBeHidden();
  expect(await company.all('defects')).toMatchObject([
    { description: 'Ladder rung is bent badly', photoIds: [] },
  ]);
});

test('a rejected photo shows its error and Retry, and lets its defect go', async ({
  phone,
  operator,
  company,
}) => {
  const home = await phone.signIn(operator);
  await phone.set({ photoStore: 'rejecting' });
  const form = await (await home.defectOn('DT-012')).takePhoto();
  const queue = await (
    await form.save({ description: 'Tray is cracked' }, HomePage)
  ).queue();
  await expect(queue.card('Photo for a defect')).toContainText(
    'The photo store refused this photo.',
  );
  await expect.poll(() => company.all('defects')).toHaveLength(1);

  await phone.set({ photoStore: 'normal' });
  await queue.tap('Retry');
  await expect(queue.text('The office has everything')).toBeVisible();
  expect(await company.all('photos')).toHaveLength(1);
});

test('unsent records can be edited and deleted, but not a critical one', async ({
  phone,
  operator,
  company,
}) => {
  await phone.page.setViewportSize({ width: 390, height: 1400 });
  const home = await phone.signIn(operator);
  await phone.goOffline();
  await (await (await home.shiftOn('DT-014')).end()).finishAt('5000', HomePage);
  await (await home.shiftOn('DT-012')).back(HomePage);
  await (
    await home.defectOn('DT-012')
  ).save({ description: 'Seat is tron across' }, HomePage);
  const critical = await home.defectOn('WC-001');
  await (
    await critical.describe({
      description: 'No brakes at all',
      severity: 'critical',
    })
  ).tap('Save defect');
  await (await critical.reply('Save and stand it down')).tap('Understood');

  const queue = await home.queue();
  await expect(queue.card('Defect on WC-001').getByRole('button')).toHaveCount(
    0,
  );
  await queue.tap('Delete', queue.card('Prestart on DT-014'));
  await expect(queue.dialog).toContainText(
    'Deleted with it: its shift, 1 shift reading.',
  );
  await queue.reply('Delete');

  await queue.tap('Edit', queue.card('Defect on DT-012'));
  await (
    await queue.as(DefectPage)
  ).save({ description: 'Seat is torn across' }, QueuePage);
  await queue.tap('Edit', queue.card('Prestart on DT-012'));
  const prestart = await queue.as(PrestartPage);
  await (
    await (await prestart.fail('Hoses', 'Chafed')).attempt('5003')
  ).as(QueuePage);

  await phone.goOnline();
  await expect(queue.text('The office has everything')).toBeVisible();
  expect(await company.all('shifts')).toMatchObject([
    { assetId: 'dt12', startSmu: 5003 },
  ]);
  const descriptions = (await company.all('defects')).map(
    each => each.description,
  );
  expect(descriptions.sort()).toEqual([
    'Hoses: Chafed',
    'No brakes at all',
    'Seat is torn across',
  ]);
});
