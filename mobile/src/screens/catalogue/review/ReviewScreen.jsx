import { applyDishEdit, dishReviewSchema } from '@concierge/rules/catalogue/dishEdits';
import { without } from '@concierge/rules/dietary/sync';
import { optionsOf } from '@concierge/rules/menu/pricing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewDish } from '../../../api/dietary/staff';
import { useMenu } from '../../../api/menu';
import {
  Button,
  EmptyState,
  goBack,
  Notice,
  QueryState,
  SectionHeading,
  StaffScreen,
  Text,
  toast,
} from '../../../components';
import { TagsField } from '../../../components/dietary';
import { otherFoodName, tagName } from '../../../components/dietary/words';
import { FormError, showServerError, useLeaveGuard, useZodForm } from '../../../components/form';
import { useParams } from '../../../navigation';
import { OtherIngredientsField } from '../fields/OtherIngredientsField';

const valuesOf = (dish) => ({
  tags: dish.tags,
  otherIngredients: dish.otherIngredients,
  options: optionsOf(dish).map(({ id, tags }) => ({ id, tags })),
});

const marksInWords = (t, dish) => [
  ...dish.tags.map((tag) => tagName(t, tag)),
  ...dish.otherIngredients.map((entry) => otherFoodName(t, entry)),
  ...optionsOf(dish).flatMap(({ name, tags }) => [
    name,
    ...tags.map((tag) => `${tagName(t, tag)} (${name})`),
  ]),
];

function ChangedMeanwhile({ from, to }) {
  const { t } = useTranslation();
  const [before, after] = [from, to].map((dish) => marksInWords(t, dish));
  const lines = [
    ...['name', 'description']
      .filter((field) => from[field] !== to[field])
      .map((field) => `${t(`imports.fields.${field}`)}: ${to[field] ?? t('imports.none')}`),
    ...Object.entries({ lost: without(before, after), gained: without(after, before) })
      .filter(([, list]) => list.length > 0)
      .map(([change, list]) => t(`imports.${change}`, { list: list.join(', ') })),
  ];
  return (
    <Notice
      role="alert"
      tone="warning"
      title={t('dietary.review.changed')}
      message={lines.join('\n')}
    />
  );
}

/** `draft` is a review that was overtaken by a change to the dish, to be carried over. */
function Review({ dish, draft, onOvertaken }) {
  const { t } = useTranslation();
  // A menu that an older release saved on this device has no other ingredients.
  const [seen] = useState({ otherIngredients: [], ...dish });
  const form = useZodForm(dishReviewSchema, valuesOf(draft ? applyDishEdit(seen, draft) : seen));
  const markSaved = useLeaveGuard(form.formState.isDirty || Boolean(draft));
  const review = useReviewDish(dish.id);

  const save = (allergensReviewed) =>
    form.handleSubmit(
      async (values) => {
        // `seen` leaves out whether it was reviewed: that is always this person's own word.
        const { name, description, tags, otherIngredients, modifiers } = seen;
        const edit = {
          ...values,
          allergensReviewed,
          seen: { name, description, tags, otherIngredients, modifiers },
        };
        try {
          await review.mutateAsync(edit);
          toast(t('common.saved'));
          markSaved();
          goBack('/staff/allergens');
        } catch (error) {
          if (error.error === 'record_changed') onOvertaken(edit);
          else showServerError(form, error);
        }
      },
      () => form.setError('root.server', { message: t('dietary.review.contradiction') }),
    );

  const groupOf = (option) => seen.modifiers.find(({ options }) => options.includes(option));
  const footer = (
    <>
      <FormError form={form} />
      {draft && <ChangedMeanwhile from={draft.seen} to={seen} />}
      <Button label={t('dietary.review.save')} loading={review.isPending} onPress={save(true)} />
    </>
  );
  return (
    <StaffScreen
      title={seen.name}
      subtitle={t(dish.allergensReviewed ? 'dietary.review.reviewed' : 'dietary.review.unreviewed')}
      footer={footer}
    >
      {seen.description ? <Text>{seen.description}</Text> : null}
      <Notice icon="information-outline" message={t('dietary.review.promise')} />
      {/* With options, everything starts closed, so that none is out of sight when saving. */}
      <TagsField
        startOpen={seen.modifiers.length === 0}
        control={form.control}
        name="tags"
        label={t('dietary.review.dish')}
      />
      <OtherIngredientsField control={form.control} name="otherIngredients" />
      {seen.modifiers.length > 0 && (
        <>
          <SectionHeading title={t('dietary.review.options')} />
          <Text variant="small">{t('dietary.review.optionClaims')}</Text>
        </>
      )}
      {optionsOf(seen).map((option, index) => (
        <TagsField
          key={option.id}
          control={form.control}
          name={`options.${index}.tags`}
          label={`${groupOf(option).name}: ${option.name}`}
        />
      ))}
      <Button
        variant="link"
        label={t('dietary.review.saveDraft')}
        disabled={review.isPending}
        onPress={save(false)}
      />
    </StaffScreen>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { itemId } = useParams();
  const menu = useMenu();
  const [drafts, setDrafts] = useState([]);
  const dish = menu.data?.items.find(({ id }) => id === itemId);

  if (dish) {
    const carryOver = (draft) => setDrafts([...drafts, draft]);
    return <Review key={drafts.length} dish={dish} draft={drafts.at(-1)} onOvertaken={carryOver} />;
  }
  return (
    <StaffScreen title={t('common.staff.tools.allergens')}>
      <QueryState query={menu}>
        {() => <EmptyState icon="silverware-fork-knife" title={t('dietary.review.gone')} />}
      </QueryState>
    </StaffScreen>
  );
}
