import { useState } from 'react';

import { ImportPreview } from '../components/Transfer/ImportPreview';
import { ImportResult } from '../components/Transfer/ImportResult';
import { ImportStart } from '../components/Transfer/ImportStart';
import { useImportPreview } from '../hooks/transfer/useImportPreview';

export function ImportScreen() {
  const file = useImportPreview();
  const [importedProjects, setImportedProjects] = useState(null);

  function showResult(projects) {
    setImportedProjects(projects);
    file.clear();
  }

  if (importedProjects) {
    return <ImportResult projects={importedProjects} onUndone={() => setImportedProjects(null)} />;
  }
  if (file.preview)
    return <ImportPreview key={file.preview.importId} file={file} onImported={showResult} />;
  return (
    <ImportStart error={file.error} isReading={file.isReading} onChooseFile={file.chooseFile} />
  );
}
