import {createRoot, type Root} from 'react-dom/client';
import {App} from '../../App';
import {createPreviewServices} from './createPreviewServices';
import {DevMenu} from './DevMenu';

function createRootById(elementId: string): Root {
  return createRoot(document.getElementById(elementId)!);
}

export async function renderPreview(): Promise<void> {
  // A phone has its fonts at launch, also when it is offline.
  await Promise.all([...document.fonts].map(font => font.load()));
  const services = await createPreviewServices(createRootById('photo-picker'));
  createRootById('app').render(<App services={services} />);
  createRootById('dev-menu').render(<DevMenu services={services} />);
}
