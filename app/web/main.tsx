import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { handleWidgetKeys } from './widget-keys';

// The page's content security policy forbids eval, and would report zod's attempt at it.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

document.addEventListener('keydown', handleWidgetKeys, true);

const root = document.getElementById('root');
if (root) createRoot(root).render(<App />);
