import { useTranslation } from 'react-i18next';
import { downloadPosting, usePostings } from '../../api/charges/staff';
import { Button, IconButton, Row, RowGroup, SectionHeading, toastError } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function EarlierExports() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: postings, hasNextPage, isFetchingNextPage, fetchNextPage } = usePostings();
  if (!postings?.length) return null;

  return (
    <>
      <SectionHeading title={t('charges.staff.earlier')} />
      <RowGroup>
        {postings.map((posting) => (
          <Row
            key={posting.id}
            title={`${t('charges.staff.exportNumber', { number: posting.number })} · ${format.money(posting.totalIdr)}`}
            subtitle={`${t('charges.staff.count', { count: posting.chargeCount })} · ${format.dateTime(posting.createdAt)} · ${posting.staffName}`}
            trailing={
              <IconButton
                variant="tint"
                icon="download-outline"
                label={t('charges.staff.downloadAgain', { number: posting.number })}
                onPress={() => downloadPosting(posting).catch(toastError)}
              />
            }
          />
        ))}
      </RowGroup>
      {hasNextPage && (
        <Button
          variant="link"
          label={t('charges.staff.older')}
          loading={isFetchingNextPage}
          onPress={() => fetchNextPage()}
        />
      )}
    </>
  );
}
