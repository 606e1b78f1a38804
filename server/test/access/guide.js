import { EVERYONE, GUESTS, STAFF } from '../support/callers.js';
import { picture, postPhoto } from '../support/pictures.js';

const section = { topic: 'wifi', title: 'Wi-Fi', text: 'Join Senja Guest.' };

async function withSection(resort) {
  const { body } = await (await resort.as('admin')).post('/staff/guide-sections', section);
  return { id: body.id, title: 'Internet' };
}

async function withLogo(resort) {
  const admin = await resort.as('admin');
  const { body } = await postPhoto(admin, await picture(40, 30).png().toBuffer(), '/staff/photos');
  await admin.patch('/staff/resort', { logoPhotoId: body.id });
}

export const rows = [
  { route: 'GET /guide', allowed: [...GUESTS, ...STAFF] },
  { route: 'GET /staff/guide-sections', allowed: ['admin'] },
  { route: 'POST /staff/guide-sections', allowed: ['admin'], input: section },
  { route: 'PATCH /staff/guide-sections/:id', allowed: ['admin'], input: withSection },
  { route: 'GET /resort/manifest', allowed: EVERYONE },
  { route: 'GET /resort/icon', allowed: EVERYONE, input: withLogo },
];
