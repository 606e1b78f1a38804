import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { uploadCataloguePicture } from '../../../api/photos';
import { Button, FieldFrame, IconButton, Inline, Picture, toastError } from '../../../components';
import { useField } from '../../../components/form';
import { pickPhoto } from '../../../services/photos';

/** The form holds Save back while a mutation with this key runs. */
export const UPLOAD_KEY = ['cataloguePicture'];

export function PhotoField({ control, name, label, hint, fit }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(control, name);
  const upload = useMutation({
    mutationKey: UPLOAD_KEY,
    mutationFn: uploadCataloguePicture,
    onSuccess: (photoId) => onChange(photoId),
    onError: toastError,
  });
  const choose = () =>
    pickPhoto({ forCatalogue: true }).then((photo) => photo && upload.mutate(photo), toastError);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Inline gap="md">
        <Picture photoId={value} size={72} fit={fit} label={value ? label : ''} />
        <Button
          compact
          variant="secondary"
          label={t(value ? 'catalogue.photo.change' : 'catalogue.photo.add')}
          loading={upload.isPending}
          onPress={choose}
        />
        {value ? (
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={t('catalogue.remove', { name: label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Inline>
    </FieldFrame>
  );
}
