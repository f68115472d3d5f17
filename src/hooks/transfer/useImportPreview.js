import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { assertImportSize } from '../../../domain/import/limits';
import { readFileAsBase64 } from '../../services/fileContent';
import { pickDocuments } from '../../services/filePickers';
import { useCallOperation } from '../data/useCallOperation';
import { useOperation } from '../data/useOperation';

const OPERATION = 'transfer.previewFile';
// A mutation's variables hold the whole file, so they leave the cache at once.
const NO_CACHING = { gcTime: 0 };

/**
 * Picks a file and has the server read it: Hermes decodes only UTF-8, and no large workbook.
 * `upload` is the input from which `preview` was made. Both are undefined until then.
 */
export function useImportPreview() {
  const callOperation = useCallOperation();
  const [{ upload, preview }, setResult] = useState({});

  const reading = useMutation({
    ...NO_CACHING,
    async mutationFn({ name, uri, sizeBytes }) {
      assertImportSize(sizeBytes);
      const input = { fileName: name, base64: await readFileAsBase64(uri), readOptions: {} };
      return { upload: input, preview: await callOperation(OPERATION, input) };
    },
    onMutate: () => setResult({}),
    onSuccess: (result) => setResult(result),
  });
  const picking = useMutation({
    // Android's file providers disagree on the types of CSV and .ics files, so none is filtered out.
    mutationFn: () => pickDocuments({ multiple: false }),
    onSuccess: ([file]) => file && reading.mutate(file),
  });
  const rereading = useOperation(OPERATION, {
    ...NO_CACHING,
    onSuccess: (result, input) => setResult({ upload: input, preview: result }),
  });

  return {
    upload,
    preview,
    error: picking.error ?? reading.error,
    isReading: reading.isPending || rereading.isPending,
    chooseFile: () => picking.mutate(),
    changeReadOptions: (options) =>
      rereading.mutate({ ...upload, readOptions: { ...upload.readOptions, ...options } }),
    clear: () => setResult({}),
  };
}
