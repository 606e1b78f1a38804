import { date, timeOfDay } from '@concierge/rules/fields';
import { announcementSchema } from '@concierge/rules/notices';
import { resortMoment, toInstant } from '@concierge/rules/resortTime';
import { useTranslation } from 'react-i18next';
import { useEndAnnouncement, usePostAnnouncement } from '../../api/notices';
import { useResort } from '../../api/resort';
import { Button, Notice, StaffScreen, toastError } from '../../components';
import {
  FormError,
  showServerError,
  TextField,
  TimeField,
  useLeaveGuard,
  useZodForm,
} from '../../components/form';
import { DateField } from '../../components/form/DateField';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentAnnouncement } from './Announcement';

// Here `endsAt` is the time of day, so that a refusal of the end shows beside it.
const formSchema = announcementSchema.extend({ day: date, endsAt: timeOfDay });

function Showing({ announcement: { id, text, endsAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const end = useEndAnnouncement();
  return (
    <Notice
      icon="bullhorn-outline"
      title={text}
      message={t('notices.announcement.showing', { when: format.dateTime(endsAt) })}
      action={{
        label: t('notices.announcement.end'),
        loading: end.isPending,
        onPress: () => end.mutateAsync(id).catch(toastError),
      }}
    />
  );
}

export function AnnouncementScreen() {
  const { t } = useTranslation();
  const { utcOffset } = useResort();
  const current = useCurrentAnnouncement();
  const post = usePostAnnouncement();
  const form = useZodForm(formSchema, { text: '', day: useFormat().today(), endsAt: '' });
  const { control } = form;
  useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(({ text, day, endsAt }) =>
    post.mutateAsync({ text, endsAt: toInstant(resortMoment(day, endsAt, utcOffset)) }).then(
      () => form.reset(),
      (error) => showServerError(form, error),
    ),
  );

  return (
    <StaffScreen
      title={t('common.staff.tools.announcement')}
      footer={
        <Button
          label={t(`notices.announcement.${current ? 'replace' : 'post'}`)}
          loading={post.isPending}
          onPress={submit}
        />
      }
    >
      {current && <Showing announcement={current} />}
      <TextField
        control={control}
        name="text"
        label={t('notices.announcement.text')}
        placeholder={t('notices.announcement.placeholder')}
        hint={t('notices.announcement.hint')}
      />
      <DateField control={control} name="day" label={t('notices.announcement.date')} />
      <TimeField control={control} name="endsAt" label={t('notices.announcement.time')} />
      <FormError form={form} />
    </StaffScreen>
  );
}
