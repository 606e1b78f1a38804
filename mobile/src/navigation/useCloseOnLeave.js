import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** For a sheet from which another screen can be opened, which it would otherwise cover. */
export function useCloseOnLeave(onClose) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
}
