import { languagesFor } from '@concierge/rules/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceRow, Row, RowGroup, Segmented, Sheet, toastError } from '../../components';
import { setLanguage, useLanguage } from '../../stores/language';
import { usePerson } from '../../stores/session';

const MOST_SIDE_BY_SIDE = 2;

const choose = (code) => setLanguage(code).catch(toastError);

/** Each is named in itself, so that it can be found by someone who can't read the others. */
function LanguageSheet({ languages, children }) {
  const { t } = useTranslation();
  const current = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      {children({
        name: languages.find(({ code }) => code === current)?.name,
        open: () => setOpen(true),
      })}
      <Sheet visible={isOpen} title={t('signIn.language')} onClose={close}>
        <View
          role="radiogroup"
          aria-label={t('signIn.language')}
          dataSet={{ closesOnChoice: true }}
        >
          {languages.map(({ code, name }) => (
            <ChoiceRow
              key={code}
              kind="radio"
              lang={code}
              label={name}
              checked={code === current}
              onPress={() => choose(code).then(close)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

export function LanguageChoice() {
  const { t } = useTranslation();
  const current = useLanguage();
  const languages = languagesFor(usePerson()?.role);
  const label = t('signIn.language');

  if (languages.length <= MOST_SIDE_BY_SIDE) {
    const options = languages.map(({ code, name }) => ({ value: code, label: name }));
    return <Segmented label={label} options={options} value={current} onChange={choose} />;
  }
  return (
    <LanguageSheet languages={languages}>
      {({ name, open }) => (
        <RowGroup>
          <Row icon="web" title={label} subtitle={name} onPress={open} />
        </RowGroup>
      )}
    </LanguageSheet>
  );
}

export function OtherLanguageLink() {
  return (
    <LanguageSheet languages={languagesFor('guest')}>
      {({ name, open }) => <Button variant="link" icon="web" label={name} onPress={open} />}
    </LanguageSheet>
  );
}
