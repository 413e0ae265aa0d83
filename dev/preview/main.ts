import {loadSkia} from './loadSkia';

await loadSkia();
const {renderPreview} = await import('./renderPreview');
await renderPreview();
