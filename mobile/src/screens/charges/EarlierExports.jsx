import { useTranslation } from 'react-i18next';
import { downloadPosting, usePostings } from '../../api/roomCharges';
import { Button, IconButton, Row, RowGroup, SectionHeading, toastError } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function EarlierExports() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: postings, hasNextPage, isFetchingNextPage, fetchNextPage } = usePostings();
  if (!postings?.length) return null;

  return (
    <>
      <SectionHeading title={t('admin.charges.earlier')} />
      <RowGroup>
        {postings.map((posting) => (
          <Row
            key={posting.id}
            title={`${t('admin.charges.exportNumber', { number: posting.number })} · ${format.money(posting.totalIdr)}`}
            subtitle={`${t('admin.charges.count', { count: posting.chargeCount })} · ${format.dateTime(posting.createdAt)} · ${posting.staffName}`}
            trailing={
              <IconButton
                variant="tint"
                icon="download-outline"
                label={t('admin.charges.downloadAgain', { number: posting.number })}
                onPress={() => downloadPosting(posting).catch(toastError)}
              />
            }
          />
        ))}
      </RowGroup>
      {hasNextPage && (
        <Button
          variant="link"
          label={t('admin.charges.older')}
          loading={isFetchingNextPage}
          onPress={() => fetchNextPage()}
        />
      )}
    </>
  );
}
