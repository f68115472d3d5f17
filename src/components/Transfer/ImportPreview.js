import { useTranslation } from 'react-i18next';

import { useOperation } from '../../hooks/data/useOperation';
import { useImportChoices } from '../../hooks/transfer/useImportChoices';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ColumnsSection } from './ColumnsSection';
import { DateOrderQuestion } from './DateOrderQuestion';
import { FileSummary } from './FileSummary';
import { ImportProgress } from './ImportProgress';
import { PeopleSection } from './PeopleSection';
import { PreviewMatrix } from './PreviewMatrix';
import { PrioritiesSection } from './PrioritiesSection';
import { TransferScreen } from './TransferScreen';
import { WarningsSection } from './WarningsSection';

/** `file` is the result of `useImportPreview`. */
export function ImportPreview({ file, onImported }) {
  const { t } = useTranslation('transfer');
  const { upload, preview, isReading, chooseFile, changeReadOptions } = file;
  const choices = useImportChoices(preview);
  const { mutate, isPending, error } = useOperation('transfer.importFile', {
    gcTime: 0,
    inlineReasons: ['network'],
    onSuccess: ({ projects }) => onImported(projects),
  });
  const { dateOrder } = upload.readOptions;
  const needsDateOrder = Boolean(preview.ambiguousDate) && !dateOrder;
  const isBusy = isReading || isPending;

  function startImport() {
    const { teamId, priorities, people } = choices;
    mutate({ ...upload, teamId, priorities, people });
  }

  const footer = isPending ? (
    <ImportProgress importId={preview.importId} taskCount={preview.taskCount} />
  ) : (
    <>
      {error?.reason === 'network' && <Notice tone="danger" message={t('preview.interrupted')} />}
      <Button
        label={
          needsDateOrder
            ? t('dateOrder.required')
            : t('preview.submit', { count: preview.taskCount })
        }
        disabled={needsDateOrder}
        isLoading={isReading}
        onPress={startImport}
      />
    </>
  );

  return (
    <TransferScreen title={t('title')} footer={footer}>
      <FileSummary
        fileName={upload.fileName}
        preview={preview}
        disabled={isBusy}
        onChooseFile={chooseFile}
      />
      {preview.isRepeated && <Notice message={t('preview.repeated')} />}
      {preview.ambiguousDate && (
        <DateOrderQuestion
          ambiguousDate={preview.ambiguousDate}
          dateOrder={dateOrder}
          disabled={isBusy}
          onChange={changeReadOptions}
        />
      )}
      <PreviewMatrix priorities={choices.priorities} />
      <PrioritiesSection choices={choices} disabled={isBusy} />
      <PeopleSection choices={choices} disabled={isBusy} />
      <WarningsSection warnings={preview.warnings} />
      <ColumnsSection preview={preview} disabled={isBusy} onChange={changeReadOptions} />
    </TransferScreen>
  );
}
