import { useEffect } from 'react';
import { useResort } from '../../api/resort';
import { useLanguage } from '../../stores/language';

/** On the web, fonts come from public/index.html and sheets need no provider. */
export function PlatformRoot({ children }) {
  const language = useLanguage();
  const { name } = useResort();

  useEffect(() => {
    document.documentElement.lang = language;
    if (name) document.title = name;
  }, [language, name]);

  return children;
}
