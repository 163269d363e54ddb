import { useEffect, useState, type ReactElement } from 'react';
import { SAMPLE_INDEX_URL, type SampleRecording } from '../publicFiles';
import { getSelectedSampleUrl, setSelectedSampleUrl } from './sampleSelection';

async function fetchSampleRecordings(): Promise<SampleRecording[]> {
  const response = await fetch(SAMPLE_INDEX_URL);
  return (await response.json()) as SampleRecording[];
}

/** Chooses what the app hears: a sample recording or the computer's microphone. */
export function InputPicker({ onSampleSelect }: { readonly onSampleSelect: () => void }): ReactElement {
  const [recordings, setRecordings] = useState<SampleRecording[] | null>(null);
  const [selectedUrl, setSelectedUrl] = useState(getSelectedSampleUrl);

  useEffect(() => {
    fetchSampleRecordings().then(setRecordings, () => setRecordings([]));
  }, []);

  function selectInput(sampleUrl: string | null): void {
    setSelectedSampleUrl(sampleUrl);
    setSelectedUrl(sampleUrl);
    if (sampleUrl !== null) onSampleSelect();
  }

  return (
    <section>
      <h2>What the app hears</h2>
      <div className="preview-inputs">
        {recordings?.map(({ url, title, scientificName, credit, licence }) => (
          <button key={url} type="button" aria-pressed={url === selectedUrl} onClick={() => selectInput(url)}>
            <strong>{title}</strong>
            <i>{scientificName}</i>
            <small>
              {credit}, {licence}
            </small>
          </button>
        ))}
        <button
          type="button"
          className="preview-microphone"
          aria-pressed={selectedUrl === null}
          onClick={() => selectInput(null)}
        >
          <strong>This computer’s microphone</strong>
          <small>Then press the green button in the app.</small>
        </button>
      </div>
      <p className="preview-note">
        {recordings?.length === 0
          ? 'The sample recordings could not be downloaded. Run “npm run dev” again with a connection.'
          : 'Recordings from iNaturalist, by the recordists named.'}
      </p>
    </section>
  );
}
