import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage';
import './panel.css';

export function startPanel() {
  createRoot(document.getElementById('root')).render(<PreviewPage />);
}
