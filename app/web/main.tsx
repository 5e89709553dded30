import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { handleWidgetKeys } from './widget-keys';

document.addEventListener('keydown', handleWidgetKeys, true);

const root = document.getElementById('root');
if (root) createRoot(root).render(<App />);
