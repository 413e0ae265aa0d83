import {type ReactNode, useState} from 'react';
import type {Root} from 'react-dom/client';
import type {PhotoPicker, SourcePhoto} from '../../src/services/imaging';
import {createTemporaryFile} from './browserFileStorage';
import {SAMPLE_PHOTO_URLS} from './samplePhotos';

/** The URL of a sample photo, or a file of the user's. */
type Choice = string | File;

interface PickerDialogProps {
  maxCount: number;
  onDone: (choices: Choice[]) => void;
}

function PickerDialog({maxCount, onDone}: PickerDialogProps): ReactNode {
  const [choices, setChoices] = useState<Choice[]>([]);

  function addChoices(added: Choice[]): void {
    const nextChoices = [...choices, ...added].slice(0, maxCount);
    setChoices(nextChoices);
    if (maxCount === 1) {
      onDone(nextChoices);
    }
  }

  return (
    <section role="dialog" aria-label="Photo library">
      <header>
        <button onClick={() => onDone([])}>Cancel</button>
        <h2>Sample photos</h2>
        {choices.length > 0 && (
          <button onClick={() => onDone(choices)}>Add {choices.length}</button>
        )}
      </header>
      <div className="samples">
        {Object.entries(SAMPLE_PHOTO_URLS).map(([name, url]) => (
          <button
            key={name}
            aria-pressed={choices.includes(url)}
            onClick={() =>
              choices.includes(url)
                ? setChoices(choices.filter(choice => choice !== url))
                : addChoices([url])
            }
          >
            <img src={url} alt="" />
            {name}
          </button>
        ))}
      </div>
      <label>
        Choose your own files
        <input
          type="file"
          multiple={maxCount > 1}
          onChange={event => addChoices([...(event.target.files ?? [])])}
        />
      </label>
    </section>
  );
}

async function createSourcePhoto(choice: Choice): Promise<SourcePhoto> {
  const blob = typeof choice === 'string' ? await (await fetch(choice)).blob() : choice;
  const image = Object.assign(new Image(), {src: createTemporaryFile(blob)});
  await new Promise(resolve => Object.assign(image, {onload: resolve, onerror: resolve}));
  return {
    uri: image.src,
    width: image.naturalWidth,
    height: image.naturalHeight,
    byteCount: blob.size,
  };
}

export function createSamplePhotoPicker(root: Root): PhotoPicker {
  return {
    async pickPhotos(maxCount) {
      const choices = await new Promise<Choice[]>(resolve =>
        root.render(<PickerDialog maxCount={maxCount} onDone={resolve} />),
      );
      root.render(null);
      return Promise.all(choices.map(createSourcePhoto));
    },
  };
}
