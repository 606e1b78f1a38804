import {
  ALLERGENS,
  CLAIMS,
  DISH_TAGS,
  findContradiction,
  foodOf,
  INGREDIENTS,
} from '@concierge/rules/dietary/needs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { useField } from '../form/useField';
import { FieldFrame } from '../Input';
import { Inline, Stack } from '../Layout';
import { Text } from '../Text';
import { foodName, needName, tagName } from './words';

const GROUPS = {
  contains: [...ALLERGENS, 'nuts', ...INGREDIENTS].map((food) => `contains_${food}`),
  mayContain: ALLERGENS.map((allergen) => `may_contain_${allergen}`),
  claims: CLAIMS,
};

export function TagBadges({ tags }) {
  const { t } = useTranslation();
  if (tags.length === 0) return <Text variant="small">{t('dietary.tags.none')}</Text>;
  return (
    <Inline wrap gap="xs">
      {DISH_TAGS.filter((tag) => tags.includes(tag)).map((tag) => (
        <Badge key={tag} tone={CLAIMS.includes(tag) ? 'success' : 'info'} label={tagName(t, tag)} />
      ))}
    </Inline>
  );
}

function TagChips({ tags, onChange }) {
  const { t } = useTranslation();
  // A food is either contained or a trace, so choosing one drops the other.
  const toggle = (tag) => {
    const others = tags.filter((each) => foodOf(each) !== foodOf(tag));
    onChange(tags.includes(tag) ? tags.filter((each) => each !== tag) : [...others, tag]);
  };
  return Object.entries(GROUPS).map(([group, choices]) => (
    <Stack key={group} gap="sm">
      <Text variant="eyebrow">{t(`dietary.tags.${group}`)}</Text>
      <Inline wrap>
        {choices.map((tag) => (
          <Chip
            key={tag}
            label={group === 'claims' ? needName(t, tag) : foodName(t, tag)}
            aria-label={tagName(t, tag)}
            selected={tags.includes(tag)}
            onPress={() => toggle(tag)}
          />
        ))}
      </Inline>
    </Stack>
  ));
}

/** A dish's or an option's tags. It shows a summary until opened, and a contradiction at once. */
export function TagsField({ control, name, label, startOpen = false }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(control, name);
  const [open, setOpen] = useState(startOpen);
  const tags = value ?? [];
  const found = findContradiction(tags);
  const contradiction =
    found &&
    t('dietary.tags.contradiction', { claim: tagName(t, found.claim), tag: tagName(t, found.tag) });
  const action = t(open ? 'dietary.tags.done' : 'dietary.tags.edit');

  return (
    <FieldFrame error={contradiction ?? error}>
      <Card role="group" aria-label={label} tone={found && 'danger'}>
        <Stack gap="lg">
          <Inline>
            <Stack gap="xs" grow>
              <Text variant="strong">{label}</Text>
              {!open && <TagBadges tags={tags} />}
            </Stack>
            <Button
              variant="link"
              label={action}
              aria-label={`${action}: ${label}`}
              aria-expanded={open}
              onPress={() => setOpen(!open)}
            />
          </Inline>
          {open && <TagChips tags={tags} onChange={onChange} />}
        </Stack>
      </Card>
    </FieldFrame>
  );
}
