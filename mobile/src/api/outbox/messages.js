import { newId } from '../../services/ids';
import { dropPhoto, keepPhoto, keptPhotoUri } from '../../services/photoFiles';
import { outbox } from '../../stores/outbox';
import { currentPerson } from '../../stores/session';
import { api } from '../client';
import { receiveMessage } from '../messages';
import { uploadPhoto } from '../photos';

/** Queues a `message` or a `request`. Its photo's bytes wait outside the queue, under its id. */
export async function queue(kind, { photo, ...fields }) {
  const id = newId();
  if (!photo) return outbox.add(kind, fields, id);

  await keepPhoto(id, photo.uri);
  return outbox.add(kind, { ...fields, hasPhoto: true }, id);
}

async function uploadKeptPhoto(id) {
  const uri = await keptPhotoUri(id);
  if (!uri) throw Object.assign(new Error(), { error: 'photo_lost' });
  return uploadPhoto({ uri, mimeType: 'image/jpeg' });
}

export const postedTo = (path) => ({
  lane: 'messages',
  // A photo that won't upload stands aside for the rest, and until it has, nothing has been posted.
  standsAside: ({ payload }) => Boolean(payload.uploadFailed),
  isSurelyUnsent: ({ payload }) => Boolean(payload.hasPhoto) && !payload.photoId,
  async send({ id, payload: { hasPhoto, uploadFailed, ...fields } }, { remember }) {
    if (hasPhoto && !fields.photoId) {
      fields.photoId = await uploadKeptPhoto(id).catch(async (error) => {
        await remember({ uploadFailed: true });
        throw error;
      });
      await remember({ photoId: fields.photoId });
    }
    return (await api.post(path, { ...fields, clientId: id })).data;
  },
  onRemoved: ({ id, payload }) => payload.hasPhoto && dropPhoto(id),
});

export const messagesKinds = {
  message: { ...postedTo('/messages'), onSent: (sent) => receiveMessage(sent, currentPerson()) },
};
