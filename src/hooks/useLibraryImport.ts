import {useState} from 'react';
import {importPhoto} from '../workflows/projects/importPhoto';
import {useWorkflow} from './useWorkflow';

interface LibraryImport {
  /** Opens the system picker, and calls `onImported` unless the user cancels or the import fails. */
  pickPhoto: (onImported: (projectId: string) => void) => void;
  isImporting: boolean;
}

export function useLibraryImport(): LibraryImport {
  const [hasPicked, setHasPicked] = useState(false);
  const {mutate, isPending} = useWorkflow(
    async (context, onImported: (projectId: string) => void) => {
      setHasPicked(false);
      const [photo] = await context.services.photoPicker.pickPhotos(1);
      if (photo) {
        setHasPicked(true);
        onImported((await importPhoto(context, photo, 'library')).id);
      }
    },
  );
  return {pickPhoto: mutate, isImporting: isPending && hasPicked};
}
