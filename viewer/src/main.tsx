import '@fontsource/archivo/400.css';
import '@fontsource/archivo/600.css';
import '@fontsource/ibm-plex-mono/500.css';
import '@fontsource/oswald/600.css';
import './typography.css';
import './base.css';

import { createRoot } from 'react-dom/client';

import { App } from './App';
import { applyTheme } from './theme';

const container = document.getElementById('root');
if (container === null) throw new Error('index.html has no element with id=root');
applyTheme();
createRoot(container).render(<App />);
