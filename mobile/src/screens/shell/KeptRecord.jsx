import { useKeptRecord, useKeptThread, useResumeIfExtended } from '../../api/shell/savedRecord';

function KeptThread({ id }) {
  useKeptThread(id);
  return null;
}

/** Draws nothing. Keeps the guest's saved record whole, whichever screens they open. */
export function KeptRecord() {
  useResumeIfExtended();
  return useKeptRecord().map(({ id }) => <KeptThread key={id} id={id} />);
}
