import { asFormPart } from '../services/photoFiles';
import { api } from './client';

// On a weak signal a photo needs longer than a call, or it would start over for ever.
const UPLOAD_TIMEOUT_MS = 60_000;

const uploadTo = (path) => async (photo) => {
  const form = new FormData();
  form.append('photo', await asFormPart(photo));
  const options = {
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
  };
  return (await api.post(path, form, options)).data.id;
};

/** Each takes a `{ uri, mimeType }` and resolves with its id. */
export const uploadPhoto = uploadTo('/photos');
export const uploadCataloguePicture = uploadTo('/staff/photos');
