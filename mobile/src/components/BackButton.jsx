import { useTranslation } from 'react-i18next';
import { router } from '../navigation';
import { IconButton } from './IconButton';

/** A screen opened from a link has nothing behind it, so back leads `home`. */
export function goBack(home = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(home);
}

export function BackButton({ home, onPress = () => goBack(home), variant }) {
  const { t } = useTranslation();
  return (
    <IconButton icon="arrow-left" label={t('common.back')} variant={variant} onPress={onPress} />
  );
}
