import type { ReactElement } from 'react';
import { FileStep } from './FileStep';
import { SourceSteps } from './SourceSteps';
import { useRosterFile } from './useRosterFile';
import { FileNameContext } from './WizardStep';

export function RosterImportScreen(): ReactElement {
  const fileState = useRosterFile();
  const { fileName, source, clearSource } = fileState;
  return (
    <FileNameContext value={fileName}>
      {source ? <SourceSteps source={source} onBack={clearSource} /> : <FileStep {...fileState} />}
    </FileNameContext>
  );
}
