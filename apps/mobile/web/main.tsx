import {createRoot} from 'react-dom/client';
import {App} from '../src/App';

createRoot(document.getElementById('root')!).render(<App serverUrl={window.location.origin} />);
