import sharp from 'sharp';

/** A plain picture, as a sharp pipeline to finish with a format. */
export const picture = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

export const postPhoto = (client, bytes, path = '/photos') =>
  client.post(path).attach('photo', bytes, 'photo.jpg');

/** Uploads a small photo, and returns its id. */
export async function uploadSample(client) {
  const { body } = await postPhoto(client, await picture(40, 30).jpeg().toBuffer()).expect(201);
  return body.id;
}
