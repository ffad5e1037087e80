import { createBrowserRouter } from 'react-router';
import { ActivatePage } from './pages/activate/ActivatePage.jsx';
import { NotFoundPage } from './pages/NotFoundPage.jsx';

export const router = createBrowserRouter(
  [
    { path: '/hesap/etkinlestir', element: <ActivatePage /> },
    { path: '*', element: <NotFoundPage /> },
  ],
  { basename: '/panel' },
);
