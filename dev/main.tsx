import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {PreviewPanel} from './PreviewPanel';
import {createPreviewServices} from './services/createPreviewServices';

function renderInto(elementId: string, element: ReactElement): void {
  const container = document.getElementById(elementId);
  if (!container) {
    throw new Error(`index.html has no element with id "${elementId}".`);
  }
  createRoot(container).render(element);
}

renderInto('app', <App services={createPreviewServices()} />);
renderInto('panel', <PreviewPanel />);
