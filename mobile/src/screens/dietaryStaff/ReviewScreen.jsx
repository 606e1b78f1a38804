import { allergenReviewSchema } from '@concierge/rules/dietarySchemas';
import { applyDishEdit } from '@concierge/rules/dishEdits';
import { optionsOf } from '@concierge/rules/pricing';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenu } from '../../api/menu';
import { useReviewDish } from '../../api/staffDietary';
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
} from '../../components';
import { TagsField } from '../../components/dietary';
import { FormError, showServerError, useLeaveGuard, useZodForm } from '../../components/form';

const valuesOf = (dish) => ({
  tags: dish.tags,
  options: optionsOf(dish).map(({ id, tags }) => ({ id, tags })),
});

/** `draft` is a review that was overtaken by a change of options, to be carried over. */
function Review({ dish, draft, onOvertaken }) {
  const { t } = useTranslation();
  const [seen] = useState(dish);
  const form = useZodForm(
    allergenReviewSchema,
    valuesOf(draft ? applyDishEdit(seen, draft) : seen),
  );
  const markSaved = useLeaveGuard(form.formState.isDirty || Boolean(draft));
  const review = useReviewDish(dish.id);

  const save = (allergensReviewed) =>
    form.handleSubmit(
      async (values) => {
        // Only the tags are differences from `seen`: the review itself is always this person's word.
        const { tags, modifiers } = seen;
        const edit = { ...values, allergensReviewed, seen: { tags, modifiers } };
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
      {draft && <Notice role="alert" tone="warning" message={t('dietary.review.changed')} />}
      <Button label={t('dietary.review.save')} loading={review.isPending} onPress={save(true)} />
    </>
  );
  return (
    <StaffScreen
      title={dish.name}
      subtitle={t(dish.allergensReviewed ? 'dietary.review.reviewed' : 'dietary.review.unreviewed')}
      footer={footer}
    >
      {dish.description ? <Text>{dish.description}</Text> : null}
      <Notice icon="information-outline" message={t('dietary.review.promise')} />
      {/* With options, everything starts closed, so that none is out of sight when saving. */}
      <TagsField
        startOpen={seen.modifiers.length === 0}
        control={form.control}
        name="tags"
        label={t('dietary.review.dish')}
      />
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
  const { itemId } = useLocalSearchParams();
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
